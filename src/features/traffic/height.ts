import type { Aircraft } from '../../shared/api/aircraft';
import type { Height } from './types';

/** How far a height may stray from where the reported rates lead. */
const SLACK_FT = 400;
const SLACK_FPM = 6000;
const STEEPEST_FPM = 20_000;
/** Heights come in steps of up to 100 ft, so a rate from them is averaged. */
const RATE_AVERAGE_S = 10;

export function heightOf(aircraft: Aircraft, atMs: number): Height {
  const rateFpm = aircraft.onGround ? 0 : (aircraft.vertRateFpm ?? 0);
  return {
    atMs,
    baroFt: aircraft.altBaroFt,
    geomFt: aircraft.altGeomFt,
    rateFpm: Math.abs(rateFpm) > STEEPEST_FPM ? 0 : rateFpm,
    isOnGround: aircraft.onGround,
  };
}

export function couldClimb(from: Height, to: Height): boolean {
  const gapMin = (to.atMs - from.atMs) / 60_000;
  const rateFpm = Math.max(Math.abs(from.rateFpm), Math.abs(to.rateFpm));
  const reachFt = SLACK_FT + (rateFpm + SLACK_FPM) * gapMin;
  const isInReach = (a: number | null, b: number | null): boolean =>
    a === null || b === null || Math.abs(b - a) <= reachFt;
  // With no height on the ground, a take-off from high ground waits one fix.
  const fromFt = from.baroFt ?? (from.isOnGround ? (from.geomFt ?? 0) : null);
  return isInReach(fromFt, to.baroFt) && isInReach(from.geomFt, to.geomFt);
}

/** Where no vertical rate is broadcast, successive heights give one. */
export function withRate(from: Height, to: Height): Height {
  const key = from.baroFt !== null && to.baroFt !== null ? 'baroFt' : 'geomFt';
  const [fromFt, toFt] = [from[key], to[key]];
  if (fromFt === null || toFt === null) return to;
  const spanS = RATE_AVERAGE_S + (to.atMs - from.atMs) / 1000;
  const rateFpm =
    (from.rateFpm * RATE_AVERAGE_S + (toFt - fromFt) * 60) / spanS;
  return { ...to, rateFpm };
}
