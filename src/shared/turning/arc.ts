import { wrapDeg } from '../geo/angles';

export interface ArcTiming {
  readonly direction: 'normal' | 'reverse';
  readonly delay: number;
  readonly iterations: number;
  readonly duration: number;
}

/**
 * The timing that plays one arc of an animation of a whole clockwise turn.
 * Retiming costs a fifth of the script that new keyframes do. The arc starts
 * by a negative delay, because Safari's compositor ignores `iterationStart`.
 */
export function arcTiming(
  fromDeg: number,
  toDeg: number,
  forMs: number,
): ArcTiming {
  const isBack = toDeg < fromDeg;
  const startTurns = wrapDeg(isBack ? -fromDeg : fromDeg) / 360;
  const turns = Math.abs(toDeg - fromDeg) / 360;
  const duration = turns > 0 ? forMs / turns : forMs;
  return {
    direction: isBack ? 'reverse' : 'normal',
    delay: -startTurns * duration,
    iterations: startTurns + turns,
    duration,
  };
}
