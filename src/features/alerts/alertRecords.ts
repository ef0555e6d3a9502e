import { z } from 'zod';

export const REPEAT_AFTER_MS = 30 * 60_000;

const alertRecord = z.object({
  icao24: z.string(),
  firedAt: z.iso.datetime(),
});

export type AlertRecord = Readonly<z.infer<typeof alertRecord>>;

export const alertRecordsSchema = z.object({
  records: z
    .array(alertRecord.nullable().catch(null))
    .transform((records) => records.filter((record) => record !== null))
    .catch([]),
});

/** Those that still hold back a repeat. One from the far future is a fault. */
export function recentRecords(
  records: readonly AlertRecord[],
  nowMs: number,
): AlertRecord[] {
  return records.filter(
    ({ firedAt }) => Math.abs(nowMs - Date.parse(firedAt)) < REPEAT_AFTER_MS,
  );
}
