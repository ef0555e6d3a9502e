import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Frame, isUpToDate, nextFrame } from './frame';
import type { ScopeInput, ScopeSky, ScopeView, SkyFeed } from './types';

export interface DrawLoop {
  /** Changes only when there is something new to see. */
  readonly frames: StoreApi<Frame | null>;
  /** Draws whenever a frame is due, until the returned function is called. */
  readonly run: (
    sky: SkyFeed,
    view: ScopeView,
    skyNowMs: () => number,
  ) => () => void;
  /** Tells the labels which bearing is at the top of the screen. */
  readonly turnTo: (upDeg: number) => void;
}

/** Labels are laid out again this long after a turn, or at once after a wide one. */
const RELAYOUT_MS = 400;
const WIDE_TURN_DEG = { open: 4, packed: 15 };
/** A new focus reaches the card two frames before the scope starts to glide. */
const CARD_FIRST_MS = 32;

/** No timer runs while nothing moves. */
export function createDrawLoop(): DrawLoop {
  const frames = createStore<Frame | null>(() => null);
  let upDeg = 0;
  let onTurn: ((fromDeg: number) => void) | null = null;

  const run: DrawLoop['run'] = (sky, view, skyNowMs) => {
    const inputOf = (now: ScopeSky | null): ScopeInput | null =>
      now && { ...now, ...view };
    let input = inputOf(sky.getState());
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wakeMs = Number.POSITIVE_INFINITY;
    function wakeAt(atMs: number, nowMs: number): void {
      if (atMs >= wakeMs) return;
      clearTimeout(timer);
      wakeMs = atMs;
      timer = setTimeout(draw, Math.ceil(atMs - nowMs));
    }
    function draw(): void {
      wakeMs = Number.POSITIVE_INFINITY;
      if (!input) return;
      const nowMs = skyNowMs();
      const frame = nextFrame(frames.getState(), input, upDeg, nowMs);
      frames.setState(frame, true);
      wakeAt(frame.dueMs, nowMs);
    }
    const unwatch = sky.subscribe((now, before) => {
      input = inputOf(now);
      const nowMs = skyNowMs();
      const last = frames.getState();
      if (last && input && isUpToDate(last, input, nowMs)) return;
      const isNewFocus = now?.focused?.icao24 !== before?.focused?.icao24;
      // The timer was set by a sky clock that an answer may since have corrected.
      wakeMs = Number.POSITIVE_INFINITY;
      wakeAt(nowMs + (isNewFocus ? CARD_FIRST_MS : 0), nowMs);
    });
    onTurn = (fromDeg) => {
      const last = frames.getState();
      if (!last) return;
      const laidDeg = last.layout.upDeg;
      const fill = last.plot.isPacked ? 'packed' : 'open';
      const isWide = Math.abs(upDeg - laidDeg) >= WIDE_TURN_DEG[fill];
      if (!isWide && fromDeg !== laidDeg) return;
      const nowMs = skyNowMs();
      wakeAt(nowMs + (isWide ? 0 : RELAYOUT_MS), nowMs);
    };
    draw();
    return () => {
      onTurn = null;
      unwatch();
      clearTimeout(timer);
    };
  };

  const turnTo = (deg: number): void => {
    const fromDeg = upDeg;
    upDeg = deg;
    onTurn?.(fromDeg);
  };
  return { frames, run, turnTo };
}
