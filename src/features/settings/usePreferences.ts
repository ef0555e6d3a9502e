import { storedRecord } from '../../shared/storage/storedRecord';
import { type Preferences, preferencesSchema } from './preferences';

export const usePreferences = storedRecord<Preferences>(
  'settings',
  preferencesSchema,
);
