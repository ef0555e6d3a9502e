import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Frame, looksSame, nextFrame } from './frame';
import type { ScopeInput } from './types';

export interface DrawLoop {
  /** Changes only when there is something new to see. */
  readonly frames: StoreApi<Frame | null>;
  readonly lastFrame: () => Frame | null;
  /** Draws whenever a frame is due, until the returned function is called. */
  readonly run: (input: ScopeInput, skyNowMs: () => number) => () => void;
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

  const run: DrawLoop['run'] = (input, skyNowMs) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wakeMs = Number.POSITIVE_INFINITY;
    function wakeAt(atMs: number): void {
      if (atMs >= wakeMs) return;
      clearTimeout(timer);
      wakeMs = atMs;
      timer = setTimeout(draw, Math.ceil(atMs - skyNowMs()));
    }
    function draw(): void {
      wakeMs = Number.POSITIVE_INFINITY;
      const frame = nextFrame(last, input, upDeg, skyNowMs());
      if (!last || !looksSame(last, frame)) frames.setState(frame, true);
      last = frame;
      wakeAt(frame.dueMs);
    }
    onTurn = () => wakeAt(skyNowMs() + RELAYOUT_MS);
    const isNewFocus =
      last && last.plot.input.focused?.icao24 !== input.focused?.icao24;
    if (isNewFocus) wakeAt(skyNowMs() + CARD_FIRST_MS);
    else draw();
    return () => {
      onTurn = null;
      clearTimeout(timer);
    };
  };

  const turnTo = (deg: number): void => {
    upDeg = deg;
    onTurn?.();
  };
  return { frames, lastFrame: () => last, run, turnTo };
}
