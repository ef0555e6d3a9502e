import type { Density } from '../layout';
import { SIZES } from './density';

export interface ReadoutFit {
  /** Of each column, in per cent. */
  readonly widths: readonly number[];
  /** Of the figures: the user's text size, as far as the longest one fits. */
  readonly scale: number;
}

/** The vertical rate has the longest unit, so its column is the widest. */
const THREE_COLUMNS = [33, 39, 28];
const TWO_COLUMNS = [45, 55];
const LARGE_FONT_SCALE = 1.2;
/** "↓2,400" and " ft/min", and a gap after them. */
const LONGEST = { figureEm: 3.7, unitEm: 3.3, gapPt: 4 };

export function readoutFit(
  density: Density,
  widthPt: number,
  fontScale: number,
): ReadoutFit {
  const { figurePt, unitPt } = SIZES[density];
  const isLarge = density === 'grand' || fontScale > LARGE_FONT_SCALE;
  const widths = isLarge ? TWO_COLUMNS : THREE_COLUMNS;
  const roomPt = (widthPt * Math.max(...widths)) / 100 - LONGEST.gapPt;
  const longestPt = LONGEST.figureEm * figurePt + LONGEST.unitEm * unitPt;
  return { widths, scale: Math.min(fontScale, roomPt / longestPt) };
}
