import { expect, test } from 'vitest';
import { codeOf, shortName } from './wording';

const AIRPORT = { icao: 'KJFK', iata: null, city: null, name: '' };

test.each([
  ['John F Kennedy International Airport', 'John F Kennedy'],
  ['London Heathrow Airport', 'London Heathrow'],
  ['Amsterdam Airport Schiphol', 'Amsterdam Airport Schiphol'],
])('%s is written as %s', (name, written) => {
  expect(shortName({ ...AIRPORT, name })).toBe(written);
});

test('an airport with no IATA code shows its ICAO code', () => {
  expect(codeOf(AIRPORT)).toBe('KJFK');
});
