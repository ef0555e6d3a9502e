import { storedRecord } from '../../shared/storage/storedRecord';
import { type AlertRecord, alertRecordsSchema } from './alertRecords';

export const useAlertRecords = storedRecord<{
  readonly records: readonly AlertRecord[];
}>('alerts', alertRecordsSchema);
