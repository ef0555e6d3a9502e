export { realPower as power } from './real';
