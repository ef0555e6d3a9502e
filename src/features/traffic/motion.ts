import { RAD_PER_DEG, signedDeg } from '../../shared/geo/angles';
import { bearingDeg, distanceM, travel } from '../../shared/geo/sphere';
import type { Fix, Motion } from './types';

/** Across a longer gap, the last fix says nothing about this one. */
const LONGEST_GAP_S = 25;

/** A broadcast velocity is older than the position that comes with it. */
const COURSE_LAG_S = 1.7;
const SPEED_LAG_S = 1;

/** Sideways: below the first a turn is mostly noise, past the second a glitch. */
const WANDER_MPS2 = 0.25;
const HARD_TURN_MPS2 = 18;
/** A turn seen twice running lasts longer, up to a standard-rate one. */
const TURN_FADE = { baseS: 3.5, sPerDegS: 3.5, standardDegS: 3 };
const ACCEL = { keptShare: 0.8, mostMps2: 1 };

/** Timestamps cut to whole seconds; a source's real figure is then learned. */
const JITTER = { firstS2: 0.06, leastS2: 0.001, mostS2: 4, growth: 1.1 };
/** The median squared miss of a well-tuned filter, in variances. */
const USUAL_MISS2 = 0.25;
const LOST_MISS2 = 100;
const FIX_VAR_M2 = 200;
/** How dead reckoning errs: with time, in turns and with changes of speed. */
const DRIFT = { m2PerS3: 0.25, turnShare: 0.16, accelShare: 0.6 };

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** A wrong timestamp puts a fix ahead or behind, by more the faster it flies. */
function fixVarM2(fix: Fix, jitterVarS2: number): number {
  return FIX_VAR_M2 + jitterVarS2 * fix.speedMps ** 2;
}

export function startMotion(fix: Fix, jitterVarS2 = JITTER.firstS2): Motion {
  return {
    ...fix,
    fix,
    turnDegPerS: 0,
    turnFadeS: TURN_FADE.baseS,
    accelMps2: 0,
    alongVarM2: fixVarM2(fix, jitterVarS2),
    jitterVarS2,
  };
}

function turnOf(
  before: Motion,
  seenDegS: number,
  speedMps: number,
): Pick<Motion, 'turnDegPerS' | 'turnFadeS'> {
  const sideways2 = (seenDegS * RAD_PER_DEG * speedMps) ** 2;
  const belief =
    sideways2 /
    (sideways2 + WANDER_MPS2 ** 2) /
    (1 + sideways2 / HARD_TURN_MPS2 ** 2);
  const turnDegPerS = seenDegS * belief;
  const earlierDegS = before.turnDegPerS * Math.sign(turnDegPerS);
  const sustainedDegS = Math.min(Math.abs(turnDegPerS), earlierDegS);
  const lastingDegS = clamp(sustainedDegS, 0, TURN_FADE.standardDegS);
  return {
    turnDegPerS,
    turnFadeS: TURN_FADE.baseS + TURN_FADE.sPerDegS * lastingDegS,
  };
}

/**
 * A Kalman filter on the distance along the course, where timestamps put the
 * noise. Across the course a fix is good to a few metres, and is taken as is.
 */
export function blendMotion(before: Motion, fix: Fix): Motion {
  const last = before.fix;
  const gapS = (fix.atMs - last.atMs) / 1000;
  if (gapS > LONGEST_GAP_S || last.speedMps === 0 || fix.speedMps === 0) {
    return startMotion(fix, before.jitterVarS2);
  }

  // Dead reckoning along the arc between the two reported velocities.
  const turnedDeg = signedDeg(fix.courseDeg - last.courseDeg);
  const halfTurn = (turnedDeg * RAD_PER_DEG) / 2;
  const gainedMps = fix.speedMps - last.speedMps;
  const arcM = (last.speedMps + gainedMps / 2) * gapS + gainedMps * SPEED_LAG_S;
  const chordM = halfTurn ? (arcM * Math.sin(halfTurn)) / halfTurn : arcM;
  const reckoned = travel(before, last.courseDeg + turnedDeg / 2, chordM);
  const reckonedVarM2 =
    before.alongVarM2 +
    DRIFT.m2PerS3 * gapS ** 3 +
    (DRIFT.turnShare * chordM * halfTurn) ** 2 +
    (DRIFT.accelShare * gainedMps * gapS) ** 2;

  const off = (bearingDeg(fix, reckoned) - fix.courseDeg) * RAD_PER_DEG;
  const aheadM = distanceM(fix, reckoned) * Math.cos(off);
  const missVarM2 = reckonedVarM2 + fixVarM2(fix, before.jitterVarS2);
  const miss2 = aheadM ** 2 / missVarM2;
  const growth = miss2 > USUAL_MISS2 ? JITTER.growth : 1 / JITTER.growth;
  const { leastS2, mostS2 } = JITTER;
  const jitterVarS2 = clamp(before.jitterVarS2 * growth, leastS2, mostS2);
  if (miss2 > LOST_MISS2) return startMotion(fix, jitterVarS2);
  const reckonedShare = 1 - reckonedVarM2 / missVarM2;

  const turn = turnOf(before, turnedDeg / gapS, fix.speedMps);
  const { keptShare, mostMps2 } = ACCEL;
  const accelMps2 = clamp((keptShare * gainedMps) / gapS, -mostMps2, mostMps2);
  return {
    ...travel(fix, fix.courseDeg, reckonedShare * aheadM),
    atMs: fix.atMs,
    speedMps: Math.max(0, fix.speedMps + accelMps2 * SPEED_LAG_S),
    courseDeg: fix.courseDeg + turn.turnDegPerS * COURSE_LAG_S,
    fix,
    ...turn,
    accelMps2,
    alongVarM2: reckonedShare * reckonedVarM2,
    jitterVarS2,
  };
}
