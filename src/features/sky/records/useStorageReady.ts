import { useEffect, useState } from 'react';
import { useAlertRecords } from '../../alerts/useAlertRecords';
import { useEntitlement } from '../../pro/useEntitlement';
import { useFreebies } from '../../pro/useFreebies';
import { usePreferences } from '../../settings/usePreferences';

const RECORDS = [usePreferences, useEntitlement, useFreebies, useAlertRecords];

/** A read that hangs must not hold the app; it is merged when it ends. */
const LONGEST_WAIT_MS = 3000;

export function useStorageReady(): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const finish = (): void => setReady(true);
    const timer = setTimeout(finish, LONGEST_WAIT_MS);
    void Promise.all(RECORDS.map((record) => record.opened)).then(finish);
    return () => clearTimeout(timer);
  }, []);
  return isReady;
}
