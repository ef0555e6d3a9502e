import type { Stop } from '../../shared/api/route';
import { hasLeft, type Leg, type Progress, pickLeg } from './leg';

/** A brief climb or descent is not a change of leg. */
const SWITCH_AFTER_MS = 30_000;
/** Shorter than any turnaround, after which the same callsign flies the next leg. */
const FORGET_AFTER_MS = 5 * 60_000;

export interface ShownLeg {
  readonly leg: Leg;
  readonly seenAtMs: number;
  /** Since when another leg has been the better fit. */
  readonly doubtedSinceMs: number | null;
}

function isSameLeg(a: Leg, b: Leg): boolean {
  return (
    a.origin.icao === b.origin.icao && a.destination.icao === b.destination.icao
  );
}

/** Keeps the leg on show through turns, holds and level-offs. */
export function steadyLeg(
  shown: ShownLeg | null,
  stops: readonly Stop[],
  flight: Progress,
  nowMs: number,
): ShownLeg | null {
  const picked = pickLeg(stops, flight);
  const fresh = picked && {
    leg: picked,
    seenAtMs: nowMs,
    doubtedSinceMs: null,
  };
  if (
    !shown ||
    nowMs - shown.seenAtMs > FORGET_AFTER_MS ||
    hasLeft(shown.leg, flight)
  ) {
    return fresh;
  }
  if (!picked || isSameLeg(picked, shown.leg)) {
    return { leg: shown.leg, seenAtMs: nowMs, doubtedSinceMs: null };
  }
  const doubtedSinceMs = shown.doubtedSinceMs ?? nowMs;
  if (nowMs - doubtedSinceMs >= SWITCH_AFTER_MS) return fresh;
  return { leg: shown.leg, seenAtMs: nowMs, doubtedSinceMs };
}
