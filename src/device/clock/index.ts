export { realClock as clock } from './real';
