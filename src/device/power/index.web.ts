import { pickDevice } from '../pickDevice';
import { makeLocalPower } from './local';
import { realPower } from './real';

export const power = pickDevice('power', realPower, makeLocalPower);
