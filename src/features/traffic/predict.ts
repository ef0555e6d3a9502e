import { RAD_PER_DEG, wrapDeg } from '../../shared/geo/angles';
import { type LatLon, travel } from '../../shared/geo/sphere';
import type { Height, Motion, Position, Track } from './types';

export const PREDICTS_FOR_S = 20;

const ACCEL_FADE_S = 8;
/** The path is summed in slices until the turn is over, then in one piece. */
const SETTLED_AFTER_S = 60;
const SLICE_S = 4;

/** A climb or descent holds its rate for a minute, then levels off. */
const CLIMB_HOLD_S = 60;
const CLIMB_FADE_S = 150;
const CEILING_FT = 45_000;

/** How many seconds' worth of a decaying rate have acted after `forS`. */
function faded(forS: number, fadeS: number): number {
  return forS > 0 ? fadeS * (1 - Math.exp(-forS / fadeS)) : 0;
}

function turnedDeg(motion: Motion, forS: number): number {
  return motion.turnDegPerS * faded(forS, motion.turnFadeS);
}

/** Where a motion leads. Backwards in time, the way is straight. */
function flyOn(motion: Motion, forS: number): LatLon {
  const { speedMps, courseDeg, turnDegPerS, accelMps2 } = motion;
  if (forS <= 0 || (turnDegPerS === 0 && accelMps2 === 0)) {
    return travel(motion, courseDeg, speedMps * forS);
  }
  let aheadM = 0;
  let rightM = 0;
  for (let fromS = 0; fromS < forS; ) {
    const toS =
      fromS < SETTLED_AFTER_S ? Math.min(forS, fromS + SLICE_S) : forS;
    const midS = (fromS + toS) / 2;
    const turned = turnedDeg(motion, midS) * RAD_PER_DEG;
    const speed = speedMps + accelMps2 * faded(midS, ACCEL_FADE_S);
    const sliceM = Math.max(0, speed) * (toS - fromS);
    aheadM += sliceM * Math.cos(turned);
    rightM += sliceM * Math.sin(turned);
    fromS = toS;
  }
  return travel(
    motion,
    courseDeg + Math.atan2(rightM, aheadM) / RAD_PER_DEG,
    Math.sqrt(aheadM * aheadM + rightM * rightM),
  );
}

function climbedFt({ baroFt, geomFt, rateFpm }: Height, forS: number): number {
  if (rateFpm === 0) return 0;
  const climbS =
    Math.min(forS, CLIMB_HOLD_S) + faded(forS - CLIMB_HOLD_S, CLIMB_FADE_S);
  const roomFt = Math.max(0, CEILING_FT - (baroFt ?? geomFt ?? 0));
  const byFt = (rateFpm * climbS) / 60;
  return forS > PREDICTS_FOR_S ? Math.min(byFt, roomFt) : byFt;
}

function ageS(atMs: number, skyMs: number): number {
  return Math.min(PREDICTS_FOR_S, Math.max(0, (skyMs - atMs) / 1000));
}

/** The path from the present position on; a negative `aheadS` looks back. */
export function forecastAt(
  track: Track,
  skyMs: number,
  aheadS: number,
): Position {
  const { motion, height, pointingDeg } = track;
  const flownS = ageS(motion.atMs, skyMs) + aheadS;
  const { lat, lon } = flyOn(motion, flownS);
  const upFt = climbedFt(height, ageS(height.atMs, skyMs) + aheadS);
  return {
    lat,
    lon,
    altBaroFt: height.baroFt === null ? null : height.baroFt + upFt,
    altGeomFt: height.geomFt === null ? null : height.geomFt + upFt,
    trackDeg:
      pointingDeg === null || motion.turnDegPerS === 0
        ? pointingDeg
        : wrapDeg(pointingDeg + turnedDeg(motion, flownS)),
  };
}

/** The best estimate for `skyMs`. It stops moving 20 s after the last fix. */
export function positionAt(track: Track, skyMs: number): Position {
  return forecastAt(track, skyMs, 0);
}
