import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { DEMO_PREFIX } from './aircraft';

const TIMEOUT_MS = 8000;
const DEFAULT_PORT = 8787;

/** Null in a release build for a phone that was given none. */
export function backendAddress(): string | null {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web') return '';
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!devHost) return null;
  return `http://${devHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT || DEFAULT_PORT}`;
}

/** Whether the user asked for the demo sky. It lasts until the app closes. */
export const useDemoChoice = create(() => ({ isChosen: false }));

export const backend = axios.create({ timeout: TIMEOUT_MS });

backend.interceptors.request.use((request) => {
  const prefix = useDemoChoice.getState().isChosen ? DEMO_PREFIX : '';
  const address = backendAddress();
  if (address === null) throw new Error('The backend has no address.');
  request.baseURL = address.replace(/\/+$/, '') + prefix;
  return request;
});
