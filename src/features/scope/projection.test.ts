import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signedDeg } from '../../shared/geo/angles';
import { travel } from '../../shared/geo/sphere';
import { between, projector, shareOf } from './projection';

const range = (min, max) => fc.double({ min, max, noNaN: true });
const centres = fc.record({ lat: range(-89.9, 89.9), lon: range(-180, 180) });
const lensAt = (centre) => ({ centre, rimM: 60_000, kneeM: 2100 });

test('bearings from the centre are true and distances meet their rings, anywhere on Earth', () => {
  fc.assert(
    fc.property(
      centres,
      range(0, 360),
      range(50, 60_000),
      (centre, bearingDeg, distanceM) => {
        const lens = lensAt(centre);
        const { x, y } = projector(
          lens,
          150,
        )(travel(centre, bearingDeg, distanceM));
        const drawnDeg = (Math.atan2(x, -y) * 180) / Math.PI;
        expect(signedDeg(drawnDeg - bearingDeg)).toBeCloseTo(0, 3);
        expect(Math.hypot(x, y)).toBeCloseTo(150 * shareOf(distanceM, lens), 3);
      },
    ),
  );
});

test('the rim holds whatever is beyond it', () => {
  fc.assert(
    fc.property(centres, range(60_000, 19_000_000), (centre, distanceM) => {
      const { x, y } = projector(
        lensAt(centre),
        150,
      )(travel(centre, 77, distanceM));
      expect(Math.hypot(x, y)).toBeCloseTo(150, 3);
    }),
  );
});

test('a glide crosses the date line the short way', () => {
  const middle = between({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 }, 0.5);
  expect(middle.lon).toBeCloseTo(180);
});
