import { pickDevice } from '../pickDevice';
import { browserCompass } from './browser';
import { makeLocalCompass } from './local';

export const compass = pickDevice('compass', browserCompass, makeLocalCompass);
