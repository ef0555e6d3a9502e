import { pickDevice } from '../pickDevice';
import { makeLocalActivity } from './local';
import { realActivity } from './real';

export const activity = pickDevice('activity', realActivity, makeLocalActivity);
