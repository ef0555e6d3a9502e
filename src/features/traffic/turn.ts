import { RAD_PER_DEG } from '../../shared/geo/angles';
import type { Estimate } from './types';

type Turn = Pick<Estimate, 'turnDegPerS' | 'turnFadeS'>;

/** Sideways: under the first a turn is mostly noise, past the second a glitch. */
const WANDER_MPS2 = 0.25;
const HARD_TURN_MPS2 = 17;

export const TURN_FADE_S = 2.5;
const FADE_S_PER_DEG_S = 3;
const STANDARD_RATE_DEG_S = 3;

/** A turn seen once is soon over. One seen twice running tends to go on. */
export function turnOf(before: Turn, seenDegS: number, speedMps: number): Turn {
  const sideways2 = (seenDegS * RAD_PER_DEG * speedMps) ** 2;
  const belief =
    sideways2 /
    (sideways2 + WANDER_MPS2 ** 2) /
    (1 + sideways2 / HARD_TURN_MPS2 ** 2);
  const turnDegPerS = seenDegS * belief;
  const sustainedDegS = Math.min(
    Math.abs(turnDegPerS),
    Math.max(0, before.turnDegPerS * Math.sign(turnDegPerS)),
    STANDARD_RATE_DEG_S,
  );
  return {
    turnDegPerS,
    turnFadeS: TURN_FADE_S + FADE_S_PER_DEG_S * sustainedDegS,
  };
}
