import { PixelRatio, type TextStyle, type ViewStyle } from 'react-native';
import {
  type Hue,
  type Palette,
  TYPEFACES,
} from '../../../shared/design/tokens';
import type { Dial } from '../dial';
import type { Voice } from '../labels/requests';
import type { Label } from '../labels/seating';
import { DETAIL_PT, INSET_PT, LINE_PT, TITLE_PT } from '../labels/text';
import type { Point } from '../types';

export const VOICE_HUES: Readonly<Record<Voice, Hue>> = {
  ordinary: 'print',
  observer: 'print',
  focus: 'beacon-print',
  operator: 'operator',
  military: 'military',
  special: 'special',
  emergency: 'amber-print',
  stale: 'pencil',
  ring: 'pencil',
};

/** Clear enough to read over, thin enough to show a blip beneath. */
const PLATE_ALPHA = 'bf';

const ALIGNMENTS = { [-1]: 'flex-end', 0: 'center', 1: 'flex-start' } as const;

/** So that a change of rank moves no view. */
export function inSteadyOrder(labels: readonly Label[]): Label[] {
  return [...labels].sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** Text between two pixels blurs. */
export function pixelOf({ x, y }: Point): Point {
  return {
    x: PixelRatio.roundToNearestPixel(x),
    y: PixelRatio.roundToNearestPixel(y),
  };
}

export function hasSamePlate(a: Label, b: Label): boolean {
  return (
    a.request.widthPt === b.request.widthPt &&
    a.request.heightPt === b.request.heightPt &&
    a.seat.lean === b.seat.lean
  );
}

export function plateStyle({ request, seat }: Label): ViewStyle {
  return {
    position: 'absolute',
    left: -request.widthPt / 2,
    top: -request.heightPt / 2,
    width: request.widthPt,
    height: request.heightPt,
    alignItems: ALIGNMENTS[seat.lean],
  };
}

export function lineStyles(
  voice: Voice,
  { textScale }: Dial,
  palette: Palette,
): Record<'title' | 'detail', TextStyle> {
  const line = {
    lineHeight: LINE_PT * textScale,
    paddingLeft: INSET_PT * textScale,
    paddingRight: INSET_PT * textScale,
    borderRadius: 4 * textScale,
    backgroundColor: palette.panel + PLATE_ALPHA,
  };
  return {
    title: {
      ...line,
      color: palette[VOICE_HUES[voice]],
      fontFamily: TYPEFACES.firm,
      fontSize: TITLE_PT * textScale,
    },
    detail: {
      ...line,
      color: palette.pencil,
      fontFamily: TYPEFACES.plain,
      fontSize: DETAIL_PT * textScale,
      fontVariant: ['tabular-nums'],
    },
  };
}
