import { create } from 'zustand';
import { storedRecord } from '../../shared/storage/storedRecord';
import { type AlertRecord, alertRecordsSchema } from './alertRecords';

interface AlertRecords {
  readonly records: readonly AlertRecord[];
}

export const useAlertRecords = storedRecord<AlertRecords>(
  'alerts',
  alertRecordsSchema,
);

const useDemoRecords = create<AlertRecords>(() => ({ records: [] }));

/** A scripted aircraft must not hold back the alert for a real one. */
export function alertRecordsFor(isDemo: boolean): typeof useDemoRecords {
  return isDemo ? useDemoRecords : useAlertRecords;
}
