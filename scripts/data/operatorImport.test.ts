import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { IMPORT_PATH, importOperators, requireImport } from './operatorImport';

const folder = mkdtempSync(join(tmpdir(), 'operators-'));
const [list, imported] = [join(folder, 'list.csv'), join(folder, 'out.json')];
afterAll(() => rmSync(folder, { recursive: true }));

function importList(rows, header = '$ICAO,$Operator,Category') {
  writeFileSync(list, [header, ...rows].join('\n'));
  importOperators(list, imported);
  return JSON.parse(readFileSync(imported, 'utf8'));
}

test('keeps public services under our own labels, and no private owner', () => {
  expect(
    importList([
      'ABC003,"Sheriff, Any County",Police Forces',
      'ABC001,NASA,Distinctive',
      'ABC002,ADAC Luftrettung,Dogs with Jobs',
      'ABC004,A Private Person,Distinctive',
      'ABC05,Short Address,Police Forces',
    ]),
  ).toEqual(['abc001|Space agency', 'abc002|Medevac', 'abc003|Police']);
});

test('a wrong file is refused by name, and the last import is kept', () => {
  const before = importList(['ABC001,NASA,Distinctive']);
  expect(() => importList(['1,2'], 'a,b')).toThrow(
    /list\.csv.*not plane-alert-db/,
  );
  expect(() => importList([])).toThrow(/list\.csv lists no public service/);
  expect(JSON.parse(readFileSync(imported, 'utf8'))).toEqual(before);
});

test('a release is refused without the import, or with only a sample', () => {
  expect(() => requireImport(join(folder, 'absent'))).toThrow(/--operators/);
  importList(['ABC001,NASA,Distinctive']);
  expect(() => requireImport(imported)).toThrow(/has 1\./);
  importList(
    Array.from({ length: 2000 }, (_, at) => `${100_000 + at},Any,Coastguard`),
  );
  expect(() => requireImport(imported)).not.toThrow();
});

test('git ignores the import', () => {
  const ignored = readFileSync('.gitignore', 'utf8').split('\n');
  expect(ignored).toContain(`/${IMPORT_PATH}`);
});
