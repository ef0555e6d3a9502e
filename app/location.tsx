export { LocationSheet as default } from '../src/features/observer/components/LocationSheet';
