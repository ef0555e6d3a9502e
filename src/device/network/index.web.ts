import { pickDevice } from '../pickDevice';
import { makeLocalNetwork } from './local';
import { realNetwork } from './real';

export const network = pickDevice('network', realNetwork, makeLocalNetwork);
