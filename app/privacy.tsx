export { Privacy as default } from '../src/features/pro/components/Privacy';
