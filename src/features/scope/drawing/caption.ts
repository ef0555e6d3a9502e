import type { TextStyle, ViewStyle } from 'react-native';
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

const HUES: Readonly<Record<Voice, Hue>> = {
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
const PLATE_ALPHA = '99';

function alignment(offsetPt: number): 'flex-start' | 'center' | 'flex-end' {
  if (Math.abs(offsetPt) < 1) return 'center';
  return offsetPt > 0 ? 'flex-start' : 'flex-end';
}

/** So that a change of rank moves no view. */
export function inSteadyOrder(labels: readonly Label[]): Label[] {
  return [...labels].sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** Text between two pixels blurs. */
export function pixelOf({ seat: { anchor } }: Label, ratio: number): Point {
  return {
    x: Math.round(anchor.x * ratio) / ratio,
    y: Math.round(anchor.y * ratio) / ratio,
  };
}

/** Whether the two hang from their anchors in the same way. */
export function hangsSame(a: Label, b: Label): boolean {
  return (
    a.request.voice === b.request.voice &&
    a.request.widthPt === b.request.widthPt &&
    a.seat.offset.x === b.seat.offset.x &&
    a.seat.offset.y === b.seat.offset.y
  );
}

export function leaderStyle(
  { request: { voice }, seat: { leader } }: Label,
  { markScale }: Dial,
  palette: Palette,
): ViewStyle {
  if (!leader) return { display: 'none' };
  const { bearingDeg, fromPt, toPt } = leader;
  return {
    display: 'flex',
    position: 'absolute',
    left: -markScale / 2,
    top: (fromPt - toPt) / 2,
    width: markScale,
    height: toPt - fromPt,
    backgroundColor: palette[voice === 'ordinary' ? 'pencil' : HUES[voice]],
    transform: `rotate(${bearingDeg}deg) translateY(${-(fromPt + toPt) / 2}px)`,
  };
}

export function plateStyle({ request, seat: { offset } }: Label): ViewStyle {
  return {
    position: 'absolute',
    left: offset.x - request.widthPt / 2,
    top: offset.y - request.heightPt / 2,
    width: request.widthPt,
    alignItems: alignment(offset.x),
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
      color: palette[HUES[voice]],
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
