export { realNetwork as network } from './real';
