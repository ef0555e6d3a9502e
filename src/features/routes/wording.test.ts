import { expect, test } from 'vitest';
import { codeOf, shortName } from './wording';

const AIRPORT = { icao: 'KJFK', iata: null, city: null, name: '' };

test.each([
  ['Hamad International Airport', 'Doha', 'Doha Hamad'],
  ['Zürich Airport', 'Zurich', 'Zürich'],
  ['John F Kennedy International Airport', 'New York', 'John F Kennedy'],
  ['London Heathrow Airport', 'London', 'London Heathrow'],
  ['Amsterdam Airport Schiphol', null, 'Amsterdam Airport Schiphol'],
])('%s in %s is written as %s', (name, city, written) => {
  expect(shortName({ ...AIRPORT, name, city })).toBe(written);
});

test('an airport with no IATA code shows its ICAO code', () => {
  expect(codeOf(AIRPORT)).toBe('KJFK');
});
