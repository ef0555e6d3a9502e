import fc from 'fast-check';
import { expect, test } from 'vitest';
import { travel } from '../../src/shared/geo/sphere';
import { M_PER_NM } from '../../src/shared/units';
import { cutterOf } from './cutter';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('an area ends within a metre of its radius, anywhere on Earth', () => {
  const areas = fc.record({
    lat: between(-90, 90),
    lon: between(-180, 180),
    radiusNm: between(0.1, 250),
  });
  fc.assert(
    fc.property(areas, between(0, 360), (area, courseDeg) => {
      const aircraft = [-1, 1].map((pastM) => ({
        pastM,
        ...travel(area, courseDeg, area.radiusNm * M_PER_NM + pastM),
      }));
      expect(JSON.parse(cutterOf(aircraft)(area))).toMatchObject([
        { pastM: -1 },
      ]);
    }),
  );
});
