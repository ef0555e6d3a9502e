import { pickDevice } from '../pickDevice';
import { makeLocalWakeLock } from './local';
import { realWakeLock } from './real';

export const wakeLock = pickDevice('wakeLock', realWakeLock, makeLocalWakeLock);
