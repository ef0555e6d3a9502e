import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRow } from './rows';

test('finds exactly the keys that are there, even keys that start others', () => {
  const key = fc.stringMatching(/^[AB1]{1,4}$/);
  fc.assert(
    fc.property(fc.uniqueArray(key), key, (keys, sought) => {
      const rows = keys.map((each) => `${each}|of ${each}`).sort();
      expect(findRow(rows, sought)).toEqual(
        keys.includes(sought) ? [sought, `of ${sought}`] : null,
      );
    }),
  );
});

test('a key that holds the separator or nothing finds no row', () => {
  expect(findRow(['A|B|C'], 'A|B')).toBeNull();
  expect(findRow(['A|B|C'], '')).toBeNull();
});
