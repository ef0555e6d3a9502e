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
export const RELAYOUT_DEG = 3;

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
  if (
    last?.plot.input === input &&
    nowMs >= last.plot.atMs &&
    nowMs < last.dueMs
  ) {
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
