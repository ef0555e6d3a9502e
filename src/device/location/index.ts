import { phoneLocator } from './real';

export const locator = phoneLocator();
