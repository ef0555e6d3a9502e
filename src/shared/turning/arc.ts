import { wrapDeg } from '../geo/angles';

/**
 * The timing that plays one arc of an animation of a whole clockwise turn.
 * Retiming costs a fifth of the script that new keyframes do.
 */
export function arcTiming(
  fromDeg: number,
  toDeg: number,
  forMs: number,
): Required<
  Pick<EffectTiming, 'direction' | 'iterationStart' | 'iterations'>
> & { duration: number } {
  const isBack = toDeg < fromDeg;
  const iterations = Math.abs(toDeg - fromDeg) / 360;
  return {
    direction: isBack ? 'reverse' : 'normal',
    iterationStart: wrapDeg(isBack ? -fromDeg : fromDeg) / 360,
    iterations,
    duration: iterations > 0 ? forMs / iterations : forMs,
  };
}
