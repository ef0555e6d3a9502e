import type { Sighting } from '../visibility/types';
import { emergenciesAmong } from './emergency';
import { acknowledge } from './episodes';
import type { Focus } from './types';

const PICK_MS = 60_000;
const FROZEN_ORDER_MS = 10_000;

/** The pick's clock stands still while a sheet is open. */
function pickClockMs(focus: Focus, nowMs: number): number {
  return focus.pausedAtMs ?? nowMs;
}

export function pickLeftMs(focus: Focus, nowMs: number): number {
  if (focus.pickEndsAtMs === null) return 0;
  return Math.max(0, focus.pickEndsAtMs - pickClockMs(focus, nowMs));
}

export function pickAircraft(
  focus: Focus,
  inView: readonly Sighting[],
  icao24: string,
  nowMs: number,
): Focus {
  return {
    ...acknowledge(focus, emergenciesAmong(inView)),
    icao24,
    pickEndsAtMs: pickClockMs(focus, nowMs) + PICK_MS,
  };
}

export function renewPick(focus: Focus, nowMs: number): Focus {
  if (focus.pickEndsAtMs === null) return focus;
  return { ...focus, pickEndsAtMs: pickClockMs(focus, nowMs) + PICK_MS };
}

export function pausePick(
  focus: Focus,
  isPaused: boolean,
  nowMs: number,
): Focus {
  if (isPaused === (focus.pausedAtMs !== null)) return focus;
  return {
    ...focus,
    pausedAtMs: isPaused ? nowMs : null,
    pickEndsAtMs:
      focus.pickEndsAtMs === null ? null : nowMs + pickLeftMs(focus, nowMs),
  };
}

/** Nearest first. While frozen, leavers drop out and newcomers go last. */
export function swipeOrder(
  { frozenOrder }: Focus,
  inView: readonly Sighting[],
  nowMs: number,
): string[] {
  const byDistance = inView.map(({ icao24 }) => icao24);
  if (!frozenOrder || nowMs >= frozenOrder.endsAtMs) return byDistance;
  const present = new Set(byDistance);
  const kept = frozenOrder.icao24s.filter((icao24) => present.has(icao24));
  return [...new Set([...kept, ...byDistance])];
}

export function swipeFocus(
  focus: Focus,
  inView: readonly Sighting[],
  toward: 'farther' | 'nearer',
  nowMs: number,
): Focus {
  const icao24s = swipeOrder(focus, inView, nowMs);
  const from = icao24s.indexOf(focus.icao24 ?? '');
  const by = toward === 'farther' ? 1 : icao24s.length - 1;
  const next = icao24s[(from + by) % icao24s.length];
  if (!next || next === focus.icao24) return renewPick(focus, nowMs);
  return {
    ...pickAircraft(focus, inView, next, nowMs),
    frozenOrder: { icao24s, endsAtMs: nowMs + FROZEN_ORDER_MS },
  };
}
