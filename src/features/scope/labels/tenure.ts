import type { Point } from '../types';
import { bestSeat, coverCost } from './bestSeat';
import { type Floor, HIDING_COST } from './floor';
import type { Request } from './requests';
import { STILL } from './room';
import { fits, type Label, labelAt } from './seating';
import { yielding } from './yielding';

/** What a label remembers between frames, shown or not. */
export interface Tenure {
  readonly seatIndex: number | null;
  readonly shift: Point;
  readonly isShown: boolean;
  /** When it was last up. */
  readonly shownAtMs: number;
  /** Until then it stays as it is, unless something runs into it. */
  readonly reviewAtMs: number;
}

/**
 * How badly a label is wanted. A `spare` one neither changes side nor squeezes
 * in, a `wanted` one may change side, a `pressed` one may hide two blips, and a
 * `needed` one takes any seat.
 */
export type Need = 'spare' | 'wanted' | 'pressed' | 'needed';

export interface Moment {
  readonly nowMs: number;
  readonly isGliding: boolean;
}

const COST_LIMITS: Readonly<Record<Need, number>> = {
  spare: 4,
  wanted: HIDING_COST,
  pressed: 2.4 * HIDING_COST,
  needed: Number.POSITIVE_INFINITY,
};
const AFTER_MOVE_MS = 6000;
const REVIEW_MS = 2000;
/** A label that has been away this long may come back on any side. */
const FORGOTTEN_MS = 20_000;

function choose(
  request: Request,
  need: Need,
  was: Tenure | undefined,
  floor: Floor,
  { nowMs, isGliding }: Moment,
): Label | null {
  const limit = COST_LIMITS[need];
  if (!was) return isGliding ? null : bestSeat(request, null, floor, limit);
  let old =
    was.seatIndex === null
      ? null
      : labelAt(request, was.seatIndex, floor, was.shift);
  if (old && was.isShown && !isGliding) old = yielding(old, floor);
  const held = old && fits(old, floor, !was.isShown) ? old : null;
  const shown = was.isShown ? held : null;
  const isSettled = nowMs < was.reviewAtMs && (shown || need === 'spare');
  if (isGliding || isSettled) return shown;
  if (
    held &&
    (floor.isPacked || coverCost(held, floor, HIDING_COST) < HIDING_COST)
  ) {
    return held;
  }
  const isRemembered = old && nowMs - was.shownAtMs < FORGOTTEN_MS;
  if (need === 'spare' && isRemembered) return null;
  if (limit <= HIDING_COST) return bestSeat(request, null, floor, limit);
  const clear = held && bestSeat(request, null, floor, COST_LIMITS.wanted);
  return clear ?? bestSeat(request, held, floor, limit);
}

/** In a glide a label rides along or hides, and all are reviewed at its end. */
export function renew(
  request: Request,
  need: Need,
  was: Tenure | undefined,
  floor: Floor,
  moment: Moment,
): { label: Label | null; tenure: Tenure } {
  const { nowMs, isGliding } = moment;
  const label = choose(request, need, was, floor, moment);
  const seatIndex = label?.seatIndex ?? was?.seatIndex ?? null;
  const isSameSeat = was !== undefined && seatIndex === was.seatIndex;
  const hasMoved = !isSameSeat && (was?.seatIndex ?? null) !== null;
  const isShown = label !== null;
  let reviewAtMs = was?.reviewAtMs ?? 0;
  if (isGliding) reviewAtMs = 0;
  else if (hasMoved) reviewAtMs = nowMs + AFTER_MOVE_MS;
  else if (nowMs >= reviewAtMs || isShown !== was?.isShown) {
    reviewAtMs = nowMs + REVIEW_MS;
  }
  return {
    label,
    tenure: {
      seatIndex,
      shift: label?.shift ?? was?.shift ?? STILL,
      isShown,
      shownAtMs: isShown ? nowMs : (was?.shownAtMs ?? 0),
      reviewAtMs,
    },
  };
}
