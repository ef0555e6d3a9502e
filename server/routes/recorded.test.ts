import { beforeAll, describe, expect, test } from 'vitest';
import { hasSharedData } from '../../scripts/sharedData';
import { pickLeg } from '../../src/features/routes/leg';
import { codesOf } from '../../src/features/routes/testing/stops';
import { recordedFlights } from './testing/recordedFlights';

describe.skipIf(!hasSharedData)('JFK and O’Hare (needs the recordings)', () => {
  let flights: {
    callsign: string | null;
    isStale: boolean;
    leg: string | null;
  }[];
  beforeAll(() => {
    flights = recordedFlights().map(({ aircraft, stops, isStale }) => ({
      callsign: aircraft.callsign,
      isStale,
      leg: codesOf(pickLeg(stops, aircraft)),
    }));
  }, 60_000);

  test('every stale route is withheld', () => {
    const stale = flights.filter(({ isStale }) => isStale);
    expect(stale.map(({ leg }) => leg)).toEqual(Array(6).fill(null));
  });

  test('at least 90% of the others are shown', () => {
    const others = flights.filter(({ isStale }) => !isStale);
    const shown = others.filter(({ leg }) => leg);
    expect(shown.length / others.length).toBeGreaterThanOrEqual(0.9);
  });

  test.each([
    ['AAL3162', 'KMIA-KLGA'],
    ['DAL305', 'KFLL-KJFK'],
    ['ENY3906', 'KXNA-KORD'],
    ['ENY3613', 'KORD-KGRB'],
    ['DAL1728', 'KMDW-KATL'],
    ['UAL841', 'KORD-PANC'],
    ['RPA5644', 'KBOS-KBWI'],
  ])('%s is on its %s leg', (callsign, leg) => {
    expect(flights).toContainEqual({ callsign, leg, isStale: false });
  });
});
