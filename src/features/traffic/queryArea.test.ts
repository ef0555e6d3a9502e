import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '../../shared/geo/sphere';
import { queryArea } from './queryArea';

test('the radius is 1.5 times the range, or twice while an alert could fire', () => {
  const heathrow = { lat: 51.4712, lon: -0.4613 };
  expect(queryArea(heathrow, 60_000, false)).toEqual({
    lat: 51.5,
    lon: -0.5,
    radiusNm: 53,
  });
  expect(queryArea(heathrow, 150_000, true).radiusNm).toBe(167);
});

test('anywhere, the area covers the wanted circle and holds one decimal', () => {
  const within = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(within(90), within(180), (lat, lon) => {
      const area = queryArea({ lat, lon }, 10_000, false);
      const spareM = area.radiusNm * 1852 - distanceM(area, { lat, lon });
      expect(spareM).toBeGreaterThanOrEqual(15_000);
      expect(`${area.lat} ${area.lon}`).toMatch(/^-?\d+(\.\d)? -?\d+(\.\d)?$/);
    }),
  );
});
