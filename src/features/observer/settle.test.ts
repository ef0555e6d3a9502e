import { expect, test } from 'vitest';
import { travel } from '../../shared/geo/sphere';
import { observerAt, settle } from './settle';

const FIX = {
  lat: 51.47,
  lon: -0.45,
  altM: 30,
  accuracyM: 5,
  isApproximate: false,
};
const HELD = settle(null, FIX, 0);
const moved = (byM, changes) => ({
  ...FIX,
  ...travel(FIX, 70, byM),
  ...changes,
});

test.each([
  ['jitter', moved(20, { altM: 48 })],
  ['a lost height', moved(3, { altM: null })],
  ['a jump within its own error', moved(400, { accuracyM: 600 })],
])('%s leaves the very same observer', (_name, fix) => {
  expect(settle(HELD, fix, 1000)).toBe(HELD);
});

test.each([
  ['a walk', HELD, moved(30)],
  ['a climb', HELD, moved(0, { altM: 90 })],
  ['a first height', settle(null, moved(0, { altM: null }), 0), FIX],
  ['a first precise fix', { ...HELD, isApproximate: true }, FIX],
  ['leaving a typed place', observerAt(FIX, 'manual', 0), FIX],
])('%s is followed', (_name, held, fix) => {
  expect(settle(held, fix, 1000)).toEqual({
    lat: fix.lat,
    lon: fix.lon,
    altM: fix.altM,
    source: 'gps',
    isAltEstimated: false,
    isApproximate: false,
    updatedAt: '1970-01-01T00:00:01.000Z',
  });
});

test('case 8: with no height, the ground at Salt Lake City is estimated', () => {
  const place = { lat: 40.79, lon: -111.98, altM: null };
  const typed = observerAt(place, 'manual', 0);
  for (const observer of [typed, settle(null, { ...FIX, ...place }, 0)]) {
    expect(Math.abs(observer.altM - 1290)).toBeLessThan(10);
    expect(observer.isAltEstimated).toBe(true);
  }
});
