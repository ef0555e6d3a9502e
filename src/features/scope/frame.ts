import { signedDeg } from '../../shared/geo/angles';
import { type Layout, nextLayout } from './labels/layout';
import { restMs } from './pace';
import { nextPlot, type Plot } from './plot';
import type { ScopeInput } from './types';

export interface Frame {
  readonly plot: Plot;
  readonly layout: Layout;
  /** When the plot is next due; Infinity while nothing moves. */
  readonly dueMs: number;
}

/** The labels' margins absorb a smaller turn of the dial. */
const RELAYOUT_DEG = 3;

/** A routine tick may wait this long for the draw that is due anyway. */
const PATIENCE_MS = 350;
const VIEW_KEYS = ['viewpoint', 'dial', 'centre', 'units', 'zoom'] as const;

export function isUpToDate(
  { plot, dueMs }: Frame,
  input: ScopeInput,
  nowMs: number,
): boolean {
  if (nowMs < plot.atMs || nowMs >= dueMs) return false;
  if (plot.input === input) return true;
  const was = plot.input;
  return (
    dueMs - nowMs < PATIENCE_MS &&
    was.focused?.icao24 === input.focused?.icao24 &&
    VIEW_KEYS.every((key) => was[key] === input[key])
  );
}

function isSameSeating(a: Layout, b: Layout): boolean {
  const seats = new Map(a.labels.map(({ key, seatIndex }) => [key, seatIndex]));
  return (
    a.labels.length === b.labels.length &&
    b.labels.every(({ key, seatIndex }) => seats.get(key) === seatIndex)
  );
}

/** The dial's own turn carries the labels, so only a change of seat shows. */
export function looksSame(a: Frame, b: Frame): boolean {
  return a.plot === b.plot && isSameSeating(a.layout, b.layout);
}

/**
 * `upDeg` is the bearing at the top of the screen. A turn alone lays out the
 * labels again and keeps the plot; with nothing due, `last` itself returns.
 */
export function nextFrame(
  last: Frame | null,
  input: ScopeInput,
  upDeg: number,
  nowMs: number,
): Frame {
  if (last && isUpToDate(last, input, nowMs)) {
    const turnDeg = Math.abs(signedDeg(upDeg - last.layout.upDeg));
    if (turnDeg < RELAYOUT_DEG / 2) return last;
    return {
      ...last,
      layout: nextLayout(last.layout, last.plot, upDeg, nowMs),
    };
  }
  const plot = nextPlot(last?.plot ?? null, input, nowMs);
  return {
    plot,
    layout: nextLayout(last?.layout ?? null, plot, upDeg, nowMs),
    dueMs: nowMs + restMs(plot),
  };
}
