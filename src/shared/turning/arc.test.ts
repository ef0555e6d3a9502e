import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signedDeg } from '../geo/angles';
import { arcTiming } from './arc';

/** The angle that a browser shows after a share of the step. */
function shownDeg({ direction, iterationStart, iterations }, share) {
  const progress = (iterationStart + iterations * share) % 1;
  return 360 * (direction === 'reverse' ? 1 - progress : progress);
}

const angle = fc.integer({ min: -200_000, max: 200_000 }).map((n) => n / 100);

test('an arc runs straight from one angle to the other, either way round', () => {
  fc.assert(
    fc.property(angle, angle, fc.constantFrom(0, 0.3, 1), (from, to, share) => {
      const timing = arcTiming(from, to, 100);
      const wanted = from + (to - from) * share;
      expect(signedDeg(shownDeg(timing, share) - wanted)).toBeCloseTo(0);
      expect(timing.iterationStart).toBeGreaterThanOrEqual(0);
      expect(timing.duration * timing.iterations).toBeCloseTo(
        from === to ? 0 : 100,
      );
    }),
  );
});

test('no turn has a finite duration', () => {
  expect(arcTiming(90, 90, 100)).toMatchObject({
    iterations: 0,
    duration: 100,
  });
});
