/**
 * A bundled table: one `key|cell|cell` string a row, sorted. Rows are found by
 * binary search and split when asked for, so nothing is indexed at start-up.
 */
export type Rows = readonly string[];

export const SEPARATOR = '|';

/** The first index below `length` that is not before the place sought. */
export function bisect(
  length: number,
  isBefore: (index: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The cells of the row with this key, the key first. */
export function findRow(rows: Rows, key: string): string[] | null {
  const start = key + SEPARATOR;
  const row = rows[bisect(rows.length, (at) => (rows[at] ?? '') < start)];
  const cells = row?.split(SEPARATOR);
  return cells?.[0] === key ? cells : null;
}
