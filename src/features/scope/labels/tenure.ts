import type { Floor } from './floor';
import type { Request } from './requests';
import { bestSeat, coverCost, fits, type Label, labelAt } from './seating';

/** What a label remembers between frames, shown or not. */
export interface Tenure {
  readonly seatIndex: number | null;
  readonly isShown: boolean;
  /** Until then it stays as it is, unless something runs into it. */
  readonly reviewAtMs: number;
}

export interface Terms {
  readonly nowMs: number;
  readonly isGliding: boolean;
  /** Others can carry the labels, so this one neither moves nor squeezes in. */
  readonly isSpare: boolean;
}

const AFTER_MOVE_MS = 12_000;
const REVIEW_MS = 2000;
/** More than one blip's worth. */
const SMOTHERED_COST = 2.5;
const GOOD_SEAT_COST = 4;

function choose(
  request: Request,
  was: Tenure | undefined,
  floor: Floor,
  { nowMs, isGliding, isSpare }: Terms,
): Label | null {
  const old =
    was && was.seatIndex !== null
      ? labelAt(request, was.seatIndex, floor)
      : null;
  const held = old && fits(old, floor, !was?.isShown) ? old : null;
  const shown = was?.isShown ? held : null;
  if (isGliding) return shown;
  const isSettled = was !== undefined && nowMs < was.reviewAtMs;
  if (isSettled && (shown || isSpare)) return shown;
  if (held && (floor.isPacked || coverCost(held, floor) < 1)) return held;
  if (!isSpare) return bestSeat(request, held, floor, Number.POSITIVE_INFINITY);
  if (old)
    return shown && coverCost(shown, floor) < SMOTHERED_COST ? shown : null;
  return bestSeat(request, null, floor, GOOD_SEAT_COST);
}

/** In a glide a label rides along or hides, and all are reviewed at its end. */
export function renew(
  request: Request,
  was: Tenure | undefined,
  floor: Floor,
  terms: Terms,
): { label: Label | null; tenure: Tenure } {
  const { nowMs, isGliding } = terms;
  const label = choose(request, was, floor, terms);
  const seatIndex = label?.seatIndex ?? was?.seatIndex ?? null;
  const hasMoved = seatIndex !== (was?.seatIndex ?? seatIndex);
  const isShown = label !== null;
  let reviewAtMs = was?.reviewAtMs ?? 0;
  if (isGliding) reviewAtMs = 0;
  else if (hasMoved) reviewAtMs = nowMs + AFTER_MOVE_MS;
  else if (nowMs >= reviewAtMs || isShown !== was?.isShown) {
    reviewAtMs = nowMs + REVIEW_MS;
  }
  return { label, tenure: { seatIndex, isShown, reviewAtMs } };
}
