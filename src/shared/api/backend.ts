import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { DEMO_PREFIX } from './aircraft';

const TIMEOUT_MS = 8000;
const DEFAULT_PORT = 8787;

function backendAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web') return '';
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!devHost) throw new Error('This build needs EXPO_PUBLIC_API_URL.');
  return `http://${devHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_PORT}`;
}

/** Whether the user asked for the demo sky. It lasts until the app closes. */
export const useDemoChoice = create(() => ({ isChosen: false }));

export const backend = axios.create({ timeout: TIMEOUT_MS });

backend.interceptors.request.use((request) => {
  const prefix = useDemoChoice.getState().isChosen ? DEMO_PREFIX : '';
  request.baseURL = backendAddress().replace(/\/+$/, '') + prefix;
  return request;
});
