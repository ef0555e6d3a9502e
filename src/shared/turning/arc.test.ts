import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signedDeg } from '../geo/angles';
import { arcTiming } from './arc';

/** The angle that a browser shows at a time into the step, or after it. */
function shownDeg({ direction, delay, iterations, duration }, atMs) {
  const progress = Math.min(iterations, (atMs - delay) / duration) % 1;
  return 360 * (direction === 'reverse' ? 1 - progress : progress);
}

const angle = fc.integer({ min: -200_000, max: 200_000 }).map((n) => n / 100);

test('an arc runs straight from one angle to the other, and stays there', () => {
  fc.assert(
    fc.property(
      angle,
      angle,
      fc.constantFrom(0, 30, 100, 500),
      (from, to, atMs) => {
        const wanted = from + (to - from) * Math.min(1, atMs / 100);
        const shown = shownDeg(arcTiming(from, to, 100), atMs);
        expect(signedDeg(shown - wanted)).toBeCloseTo(0);
      },
    ),
  );
});

test.each([0, 90, -450])('an arc of nothing stands at %d°', (deg) => {
  const shown = shownDeg(arcTiming(deg, deg, 100), 0);
  expect(signedDeg(shown - deg)).toBeCloseTo(0);
});
