import { pickDevice } from '../pickDevice';
import { makeLocalSpeaker } from './local';
import { realSpeaker } from './real';

export const speaker = pickDevice('speaker', realSpeaker, makeLocalSpeaker);
