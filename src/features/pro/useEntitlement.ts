import { storedRecord } from '../../shared/storage/storedRecord';
import { type Entitlement, entitlementSchema } from './entitlement';

export const useEntitlement = storedRecord<Entitlement>(
  'entitlement',
  entitlementSchema,
);
