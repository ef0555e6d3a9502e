import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Frame, isUpToDate, looksSame, nextFrame } from './frame';
import type { ScopeInput, ScopeSky, ScopeView, SkyFeed } from './types';

export interface DrawLoop {
  /** Changes only when there is something new to see. */
  readonly frames: StoreApi<Frame | null>;
  readonly lastFrame: () => Frame | null;
  /** Draws whenever a frame is due, until the returned function is called. */
  readonly run: (
    sky: SkyFeed,
    view: ScopeView,
    skyNowMs: () => number,
  ) => () => void;
  /** Tells the labels which bearing is at the top of the screen. */
  readonly turnTo: (upDeg: number) => void;
}

/** A turning dial lays out its labels no more often than this. */
const RELAYOUT_MS = 120;
/** A new focus reaches the card two frames before the scope starts to glide. */
const CARD_FIRST_MS = 32;

/** No timer runs while nothing moves. */
export function createDrawLoop(): DrawLoop {
  const frames = createStore<Frame | null>(() => null);
  let last: Frame | null = null;
  let upDeg = 0;
  let onTurn: (() => void) | null = null;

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
      const frame = nextFrame(last, input, upDeg, nowMs);
      if (!last || !looksSame(last, frame)) frames.setState(frame, true);
      last = frame;
      wakeAt(frame.dueMs, nowMs);
    }
    const unwatch = sky.subscribe((now, before) => {
      input = inputOf(now);
      const nowMs = skyNowMs();
      if (last && input && isUpToDate(last, input, nowMs)) return;
      const isNewFocus = now?.focused?.icao24 !== before?.focused?.icao24;
      // The timer was set by a sky clock that an answer may since have corrected.
      wakeMs = Number.POSITIVE_INFINITY;
      wakeAt(nowMs + (isNewFocus ? CARD_FIRST_MS : 0), nowMs);
    });
    onTurn = () => {
      const nowMs = skyNowMs();
      wakeAt(nowMs + RELAYOUT_MS, nowMs);
    };
    draw();
    return () => {
      onTurn = null;
      unwatch();
      clearTimeout(timer);
    };
  };

  const turnTo = (deg: number): void => {
    upDeg = deg;
    onTurn?.();
  };
  return { frames, lastFrame: () => last, run, turnTo };
}
