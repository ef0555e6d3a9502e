export { Paywall as default } from '../src/features/pro/components/Paywall';
