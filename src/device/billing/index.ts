import { isRunningInExpoGo } from 'expo';
import { makeLocalBilling } from './local';
import { realBilling } from './real';

/** Expo Go has no store module. A release build always has the real store. */
export const billing =
  __DEV__ && isRunningInExpoGo() ? makeLocalBilling() : realBilling;
