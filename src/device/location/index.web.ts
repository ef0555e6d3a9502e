import { pickDevice } from '../pickDevice';
import { browserLocator } from './browser';
import { makeLocalLocator } from './local';

export const locator = pickDevice(
  'location',
  browserLocator(),
  makeLocalLocator,
);
