import type { Aircraft } from '../../shared/api/aircraft';
import { RAD_PER_DEG, signedDeg } from '../../shared/geo/angles';
import { bearingDeg, distanceM, travel } from '../../shared/geo/sphere';
import { MPS_PER_KT } from '../../shared/units';
import { flyOn } from './predict';
import type { Motion } from './types';

const JITTER_VAR_S2 = 0.1;

/** What one report says, taken alone. */
export function motionOf(aircraft: Aircraft, atMs: number): Motion {
  const { lat, lon, groundSpeedKt, trackDeg } = aircraft;
  const speedMps = trackDeg === null ? 0 : (groundSpeedKt ?? 0) * MPS_PER_KT;
  return {
    lat,
    lon,
    atMs,
    speedMps,
    courseDeg: trackDeg ?? 0,
    turnDegPerS: 0,
    accelMps2: 0,
    alongVarM2: JITTER_VAR_S2 * speedMps ** 2,
    jitterVarS2: JITTER_VAR_S2,
  };
}

export function couldFly(from: Motion, to: Motion): boolean {
  const gapS = (to.atMs - from.atMs) / 1000;
  const speedMps = Math.max(from.speedMps, to.speedMps) || 350;
  return distanceM(from, to) <= 500 + 1.5 * speedMps * (gapS + 5);
}

export function blendMotion(before: Motion, fix: Motion): Motion {
  const gapS = (fix.atMs - before.atMs) / 1000;
  if (gapS > 15 || before.speedMps === 0 || fix.speedMps === 0) return fix;
  const turn = signedDeg(fix.courseDeg - before.courseDeg) / gapS;
  const turnDegPerS = Math.max(-4, Math.min(4, turn));
  const expected = flyOn({ ...before, turnDegPerS }, gapS);
  const off = (bearingDeg(fix, expected) - fix.courseDeg) * RAD_PER_DEG;
  const alongM = distanceM(fix, expected) * Math.cos(off);
  return { ...fix, ...travel(fix, fix.courseDeg, alongM / 2), turnDegPerS };
}
