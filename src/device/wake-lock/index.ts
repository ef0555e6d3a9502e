export { realWakeLock as wakeLock } from './real';
