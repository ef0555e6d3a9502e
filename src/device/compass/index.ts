export { phoneCompass as compass } from './real';
