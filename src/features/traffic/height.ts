import type { Aircraft } from '../../shared/api/aircraft';
import type { Height } from './types';

/** How far a height may stray from where the reported rates lead. */
const SLACK_FT = 400;
const SLACK_FPM = 6000;

export function heightOf(aircraft: Aircraft, atMs: number): Height {
  return {
    atMs,
    baroFt: aircraft.altBaroFt,
    geomFt: aircraft.altGeomFt,
    rateFpm: aircraft.onGround ? 0 : (aircraft.vertRateFpm ?? 0),
  };
}

export function couldClimb(from: Height, to: Height): boolean {
  const gapMin = (to.atMs - from.atMs) / 60_000;
  const rateFpm = Math.max(Math.abs(from.rateFpm), Math.abs(to.rateFpm));
  const reachFt = SLACK_FT + (rateFpm + SLACK_FPM) * gapMin;
  const isInReach = (a: number | null, b: number | null): boolean =>
    a === null || b === null || Math.abs(b - a) <= reachFt;
  return isInReach(from.baroFt, to.baroFt) && isInReach(from.geomFt, to.geomFt);
}
