import { clamp } from '../../shared/clamp';
import { RAD_PER_DEG, signedDeg } from '../../shared/geo/angles';
import { bearingDeg, distanceM, travel } from '../../shared/geo/sphere';
import { filterAcross, filterAlong, START_ACROSS, startAlong } from './filters';
import { TURN_FADE_S, turnOf } from './turn';
import type { Estimate, Fix } from './types';

/** Across a longer gap, the last fix says nothing about this one. */
const LONGEST_GAP_S = 25;

/** A broadcast velocity is older than the position that comes with it. */
const COURSE_LAG_S = 1.5;
const SPEED_LAG_S = 1;

const ACCEL = { keptShare: 0.8, mostMps2: 1 };
/** How dead reckoning errs: with time, in turns and with changes of speed. */
const DRIFT = { m2PerS3: 0.22, turnShare: 0.16, accelShare: 0.55 };
/** From this rate on, the reported turn explains a sideways miss. */
const TURNING_DEG_S = 1.4;
const MOST_VEER_DEG = 60;

function within(value: number, most: number): number {
  return clamp(value, -most, most);
}

/** A track that starts again keeps what it has learned of its source. */
export function startEstimate(fix: Fix, before?: Estimate): Estimate {
  return {
    lat: fix.lat,
    lon: fix.lon,
    atMs: fix.atMs,
    speedMps: fix.speedMps,
    courseDeg: fix.courseDeg,
    fix,
    turnDegPerS: 0,
    turnFadeS: TURN_FADE_S,
    accelMps2: 0,
    along: startAlong(fix.speedMps, before?.along.jitterVarS2),
    across: { ...START_ACROSS, scatterVarM2: before?.across.scatterVarM2 ?? 0 },
  };
}

/** Flies the last estimate up to a new fix, and weighs one against the other. */
export function blendEstimate(before: Estimate, fix: Fix): Estimate {
  const last = before.fix;
  const gapS = (fix.atMs - last.atMs) / 1000;
  if (gapS > LONGEST_GAP_S || last.speedMps === 0 || fix.speedMps === 0) {
    return startEstimate(fix, before);
  }

  // Dead reckoning along the arc between the two reported velocities.
  const turnedDeg = signedDeg(fix.courseDeg - last.courseDeg);
  const halfTurn = (turnedDeg * RAD_PER_DEG) / 2;
  const gainedMps = fix.speedMps - last.speedMps;
  const arcM = (last.speedMps + gainedMps / 2) * gapS + gainedMps * SPEED_LAG_S;
  const chordM = halfTurn ? (arcM * Math.sin(halfTurn)) / halfTurn : arcM;
  const reckoned = travel(before, last.courseDeg + turnedDeg / 2, chordM);
  const driftVarM2 =
    DRIFT.m2PerS3 * gapS ** 3 +
    (DRIFT.turnShare * chordM * halfTurn) ** 2 +
    (DRIFT.accelShare * gainedMps * gapS) ** 2;

  const missM = distanceM(fix, reckoned);
  const off = (bearingDeg(fix, reckoned) - fix.courseDeg) * RAD_PER_DEG;
  const { along, shiftM } = filterAlong(
    before.along,
    missM * Math.cos(off),
    driftVarM2,
    fix.speedMps,
  );
  const { across, veerM } = filterAcross(before.across, -missM * Math.sin(off));

  // A stale course hides a turn, which ends at twice the angle of its chord.
  const veerDeg =
    (2 * Math.atan2(veerM, Math.abs(chordM))) /
    RAD_PER_DEG /
    (1 + Math.abs(turnedDeg) / gapS / TURNING_DEG_S);
  const turn = turnOf(before, turnedDeg / gapS, fix.speedMps);
  const accelMps2 = within(
    (ACCEL.keptShare * gainedMps) / gapS,
    ACCEL.mostMps2,
  );
  const { lat, lon } = travel(
    fix,
    fix.courseDeg + Math.atan2(across.shiftM, shiftM) / RAD_PER_DEG,
    Math.hypot(across.shiftM, shiftM),
  );
  // No spreads: one shape for every estimate keeps prediction fast without a JIT.
  return {
    lat,
    lon,
    atMs: fix.atMs,
    speedMps: Math.max(0, fix.speedMps + accelMps2 * SPEED_LAG_S),
    courseDeg:
      fix.courseDeg +
      within(veerDeg, MOST_VEER_DEG) +
      turn.turnDegPerS * COURSE_LAG_S,
    fix,
    turnDegPerS: turn.turnDegPerS,
    turnFadeS: turn.turnFadeS,
    accelMps2,
    along,
    across,
  };
}
