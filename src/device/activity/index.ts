export { realActivity as activity } from './real';
