export { realSpeaker as speaker } from './real';
