import { clamp } from '../../shared/clamp';

export interface Dial {
  /** The diameter, bezel included. */
  readonly sizePt: number;
  /** The radius inside the bezel. */
  readonly facePt: number;
  /** The radius at which the rim of the sky is plotted. */
  readonly plotPt: number;
  readonly markScale: number;
  readonly textScale: number;
}

const PHONE_PT = 350;
const BEZEL_PT = 15;
const RIM_GAP_PT = 7;
/** Past this, a few labels would fill the dial. The card has the same facts. */
const LARGEST_FONT_SCALE = 1.5;

export function dialOf(sizePt: number, fontScale: number): Dial {
  const markScale = clamp((sizePt / PHONE_PT) ** 0.7, 0.85, 2);
  const facePt = sizePt / 2 - BEZEL_PT * markScale;
  return {
    sizePt,
    facePt,
    plotPt: facePt - RIM_GAP_PT * markScale,
    markScale,
    textScale:
      Math.max(0.95, markScale) * clamp(fontScale, 1, LARGEST_FONT_SCALE),
  };
}

export const FOCUS_RING_PT = 18;
export const OBSERVER_DOT_PT = 6;

interface Box {
  readonly width: number;
  readonly height: number;
}

const SMALLEST_PT = 260;
const NOTE_PT = 18;

/** The largest dial for a box, and the frame round it whose corners hold the knobs. */
export function fitDial(
  box: Box,
  hasNote: boolean,
): { sizePt: number; frame: Box & { left: number; top: number } } {
  const notePt = hasNote ? NOTE_PT : 0;
  const tallestPt = Math.max(SMALLEST_PT, box.height - notePt);
  const sizePt = 2 * Math.floor(Math.min(box.width, box.height, tallestPt) / 2);
  const width = Math.min(box.width, sizePt + 96);
  const height = Math.min(box.height, sizePt + Math.max(notePt, 16));
  const left = Math.round((box.width - width) / 2);
  const top = Math.round((box.height - height) / 2);
  return { sizePt, frame: { width, height, left, top } };
}
