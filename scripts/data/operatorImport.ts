import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import type { Operator } from '../../src/features/identity/types';
import { DATA_FOLDER, toJson } from './bundle';
import { readCsv, toRows } from './sources';

/** Ignored by git, and picked up by the app whenever it exists. */
export const IMPORT_PATH = `${DATA_FOLDER}/operatorAddresses.json`;

/** The real list tags about 2,800 aircraft; far fewer means a sample. */
const FEWEST_FOR_RELEASE = 2000;

const CATEGORIES = new Map<string, Operator>([
  ['Police Forces', 'Police'],
  ['UK National Police Air Service', 'Police'],
  ['Flying Doctors', 'Medevac'],
  ['Coastguard', 'Coast guard'],
  ['Aerial Firefighter', 'Fire'],
]);

/** For public services that the list files under a joke or a catch-all. */
const OWNERS: readonly [RegExp, Operator][] = [
  [/^(NASA|DLR|European Space Agency|JAXA)\b/, 'Space agency'],
  [/\bLuftrettung\b/, 'Medevac'],
  [/\bCoast ?[Gg]uard$/, 'Coast guard'],
  [/\bNational Police$/, 'Police'],
  [/\bFire Service$/, 'Fire'],
];

const listRow = z.object({
  $ICAO: z.string('this is not plane-alert-db, which has that column'),
  $Operator: z.string(),
  Category: z.string(),
});

/** Keeps the address and our own label. No owner's name is kept. */
export function readOperatorList(file: string): string[] {
  const tagged = new Map<string, Operator>();
  for (const { $ICAO, $Operator, Category } of readCsv(file, listRow)) {
    const address = $ICAO.trim().toLowerCase();
    const operator =
      CATEGORIES.get(Category) ??
      OWNERS.find(([owner]) => owner.test($Operator))?.[1];
    if (operator && /^[\da-f]{6}$/.test(address)) tagged.set(address, operator);
  }
  if (tagged.size === 0) throw new Error(`${file} lists no public service`);
  return toRows([...tagged]);
}

export function importOperators(file: string, to: string): number {
  const rows = readOperatorList(file);
  writeFileSync(to, toJson(rows));
  return rows.length;
}

export function requireImport(path: string): void {
  const count = existsSync(path)
    ? JSON.parse(readFileSync(path, 'utf8')).length
    : 0;
  if (count >= FEWEST_FOR_RELEASE) return;
  throw new Error(
    `A release needs at least ${FEWEST_FOR_RELEASE} imported operator tags, and has ${count}. ` +
      'Run: npm run data -- --operators plane-alert-db.csv',
  );
}
