import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanCallsign, normaliseAirlineCallsign } from './callsign';

test.each([
  ['baw117  ', 'BAW117'],
  ['WLD 63', 'WLD63'],
  ['.EC-KOH', 'ECKOH'],
  ['1234', null],
  ['XXXXXXXX', null],
  ['TEST1234', null],
  ['BA@117', null],
  [null, null],
])('cleans %j to %j', (sent, callsign) => {
  expect(cleanCallsign(sent)).toBe(callsign);
});

test.each([
  ['BAW0117', 'BAW117'],
  ['baw117 ', 'BAW117'],
  ['EZY07TR', 'EZY7TR'],
  ['DLH0A', 'DLH0A'],
  ['KLM000', 'KLM0'],
  ['BAW11789', null],
  ['BAWABC', null],
  ['N2345X', null],
  ['../BAW1', null],
])('the route of %j is filed under %j', (sent, key) => {
  expect(normaliseAirlineCallsign(sent)).toBe(key);
});

test('whatever is sent, a route key is safe in an address and is stable', () => {
  const sent = fc.oneof(fc.string(), fc.stringMatching(/^\w{3}\d\w{0,3}$/));
  fc.assert(
    fc.property(sent, (text) => {
      const key = normaliseAirlineCallsign(text) ?? 'BAW1';
      expect(key).toMatch(/^[A-Z\d]{4,7}$/);
      expect(normaliseAirlineCallsign(key)).toBe(key);
    }),
  );
});
