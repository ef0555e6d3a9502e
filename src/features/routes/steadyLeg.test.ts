import { expect, test } from 'vitest';
import type { Progress } from './leg';
import { type ShownLeg, steadyLeg } from './steadyLeg';
import { codesOf, stopsOf } from './testing/stops';

const ARRIVING = {
  lat: 47.45,
  lon: -122,
  altBaroFt: 5000,
  trackDeg: 100,
  vertRateFpm: -800,
};
const ROUND_TRIP = 'KSEA-KMCI-KSEA';
const [IN, OUT] = ['KMCI-KSEA', 'KSEA-KMCI'];

function legsOver(codes: string, moments: [number, Partial<Progress>][]) {
  let shown: ShownLeg | null = null;
  return moments.map(([atS, change]) => {
    const flight = { ...ARRIVING, ...change };
    shown = steadyLeg(shown, stopsOf(codes), flight, atS * 1000);
    return codesOf(shown?.leg);
  });
}

test('the leg stays through a level-off and a brief climb', () => {
  expect(
    legsOver(ROUND_TRIP, [
      [0, {}],
      [60, { vertRateFpm: 0 }],
      [120, { vertRateFpm: 500 }],
      [140, {}],
      [160, { vertRateFpm: 500 }],
    ]),
  ).toEqual([IN, IN, IN, IN, IN]);
});

test('another leg takes over when it has fitted better for 30 s', () => {
  const climb = { vertRateFpm: 2000 };
  expect(
    legsOver(ROUND_TRIP, [
      [0, {}],
      [5, climb],
      [34, climb],
      [35, climb],
    ]),
  ).toEqual([IN, IN, IN, OUT]);
});

test('after a turnaround the next leg shows at once', () => {
  expect(
    legsOver(ROUND_TRIP, [
      [0, {}],
      [2400, { vertRateFpm: 2000 }],
    ]),
  ).toEqual([IN, OUT]);
});

test('a distant hold keeps the leg, and leaving the corridor ends it', () => {
  const holding = { lat: 52, lon: 9.4, altBaroFt: 30_000 };
  expect(
    legsOver('EDDF-ESGG', [
      [0, { ...holding, trackDeg: 15 }],
      [90, { ...holding, trackDeg: 195 }],
      [180, { ...holding, lon: 1 }],
    ]),
  ).toEqual(['EDDF-ESGG', 'EDDF-ESGG', null]);
});
