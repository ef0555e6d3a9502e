import { type Layout, mayBeLabelled, nextLayout } from './labels/layout';
import { quotaOf } from './labels/quota';
import { restMs } from './pace';
import { nextPlot, type Plot } from './plot';
import type { ScopeInput } from './types';

export interface Frame {
  readonly plot: Plot;
  readonly layout: Layout;
  /** When the plot is next due; Infinity while nothing moves. */
  readonly dueMs: number;
}

/** A routine tick may wait this long for the draw that is due anyway. */
const PATIENCE_MS = 400;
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
    if (upDeg === last.layout.upDeg) return last;
    return {
      ...last,
      layout: nextLayout(last.layout, last.plot, upDeg, nowMs),
    };
  }
  const staysActive = mayBeLabelled(
    last?.layout ?? null,
    quotaOf(input.dial, true),
  );
  const plot = nextPlot(last?.plot ?? null, input, nowMs, staysActive);
  return {
    plot,
    layout: nextLayout(last?.layout ?? null, plot, upDeg, nowMs),
    dueMs: nowMs + restMs(plot),
  };
}
