import { clamp } from '../../shared/clamp';
import type { AcrossFilter, AlongFilter } from './types';

const FIX_VAR_M2 = 200;
/** Starts at timestamps cut to whole seconds, then follows the source. */
const JITTER = { firstS2: 0.06, leastS2: 0.001, mostS2: 4, growth: 1.1 };
/** The median squared miss of a filter in tune, in variances. */
const USUAL_MISS2 = 0.3;
/** Ten standard deviations: the reckoning is what is wrong. */
const LOST_MISS2 = 100;

const SCATTER = { learnedShare: 0.15, halfM: 60, smoothedShare: 0.6 };
/** A sideways miss is a change of course once it stands out from both. */
const VEER = { leastM: 25, scatters2: 60 };

/** A wrong timestamp puts a fix ahead or behind, by more the faster it flies. */
function fixVarM2(speedMps: number, jitterVarS2: number): number {
  return FIX_VAR_M2 + jitterVarS2 * speedMps ** 2;
}

export function startAlong(
  speedMps: number,
  jitterVarS2 = JITTER.firstS2,
): AlongFilter {
  return { varM2: fixVarM2(speedMps, jitterVarS2), jitterVarS2 };
}

/** One Kalman update. `shiftM` is how far ahead of the fix the aircraft is. */
export function filterAlong(
  before: AlongFilter,
  aheadM: number,
  driftVarM2: number,
  speedMps: number,
): { readonly along: AlongFilter; readonly shiftM: number } {
  const reckonedVarM2 = before.varM2 + driftVarM2;
  const missVarM2 = reckonedVarM2 + fixVarM2(speedMps, before.jitterVarS2);
  const miss2 = aheadM ** 2 / missVarM2;
  // Following the median, not the mean, makes one wild fix count for little.
  const growth = miss2 > USUAL_MISS2 ? JITTER.growth : 1 / JITTER.growth;
  const jitterVarS2 = clamp(
    before.jitterVarS2 * growth,
    JITTER.leastS2,
    JITTER.mostS2,
  );
  if (miss2 > LOST_MISS2) {
    return { along: startAlong(speedMps, jitterVarS2), shiftM: 0 };
  }
  const kept = 1 - reckonedVarM2 / missVarM2;
  const along = { varM2: kept * reckonedVarM2, jitterVarS2 };
  return { along, shiftM: kept * aheadM };
}

export const START_ACROSS: AcrossFilter = {
  stepM: 0,
  shiftM: 0,
  scatterVarM2: 0,
};

/**
 * A fix that is `rightM` beside the reckoning is either scatter, as from
 * multilateration, or a change of course. Scatter zigzags; a change does not.
 * `veerM` is the part of the miss that is taken for a change.
 */
export function filterAcross(
  before: AcrossFilter,
  rightM: number,
): { readonly across: AcrossFilter; readonly veerM: number } {
  const stepM = rightM + before.shiftM;
  const zigzagM2 = Math.max(0, -stepM * before.stepM);
  const scatterVarM2 =
    before.scatterVarM2 +
    SCATTER.learnedShare * (zigzagM2 - before.scatterVarM2);
  const noisiness = scatterVarM2 / (scatterVarM2 + SCATTER.halfM ** 2);
  const shiftM = -rightM * SCATTER.smoothedShare * noisiness;
  const doubtM2 = VEER.leastM ** 2 + VEER.scatters2 * scatterVarM2;
  return {
    across: { stepM, shiftM, scatterVarM2 },
    veerM: rightM ** 3 / (rightM ** 2 + doubtM2),
  };
}
