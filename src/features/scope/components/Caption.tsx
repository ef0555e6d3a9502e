/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { Text, type TextStyle, View } from 'react-native';
import {
  type Hue,
  type Palette,
  TYPEFACES,
} from '../../../shared/design/tokens';
import { Turning } from '../../../shared/turning';
import type { Angle } from '../../../shared/turning/types';
import type { Dial } from '../dial';
import type { Voice } from '../labels/requests';
import type { Label } from '../labels/seating';
import { DETAIL_PT, INSET_PT, LINE_PT, TITLE_PT } from '../labels/text';
import { PIVOT } from './pivot';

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

export interface CaptionProps {
  readonly label: Label;
  readonly dial: Dial;
  readonly palette: Palette;
  readonly up: Angle;
}

function alignment(offsetPt: number): 'flex-start' | 'center' | 'flex-end' {
  if (Math.abs(offsetPt) < 1) return 'center';
  return offsetPt > 0 ? 'flex-start' : 'flex-end';
}

/** Moving is the pin's work, so a caption renders only when it reads anew. */
export function readsSame(a: CaptionProps, b: CaptionProps): boolean {
  const [was, now] = [a.label, b.label];
  return (
    a.dial === b.dial &&
    a.palette === b.palette &&
    was.request.title === now.request.title &&
    was.request.detail === now.request.detail &&
    was.request.voice === now.request.voice &&
    was.seat.offset.x === now.seat.offset.x &&
    was.seat.offset.y === now.seat.offset.y
  );
}

export const Caption = memo(function Caption({
  label: { request, seat },
  dial: { textScale, markScale },
  palette,
  up,
}: CaptionProps): ReactElement {
  const { title, detail, voice, widthPt, heightPt } = request;
  const { offset, leader } = seat;
  const line: TextStyle = {
    lineHeight: LINE_PT * textScale,
    paddingHorizontal: INSET_PT * textScale,
    borderRadius: 4 * textScale,
    backgroundColor: palette.panel + PLATE_ALPHA,
  };
  return (
    <Turning by={up} fadesIn style={PIVOT}>
      {leader && (
        <View
          style={{
            position: 'absolute',
            left: -markScale / 2,
            top: (leader.fromPt - leader.toPt) / 2,
            width: markScale,
            height: leader.toPt - leader.fromPt,
            backgroundColor:
              palette[voice === 'ordinary' ? 'pencil' : HUES[voice]],
            transform: [
              { rotate: `${leader.bearingDeg}deg` },
              { translateY: -(leader.fromPt + leader.toPt) / 2 },
            ],
          }}
        />
      )}
      <View
        testID={`scope-label-${request.key}`}
        style={{
          position: 'absolute',
          left: offset.x - widthPt / 2,
          top: offset.y - heightPt / 2,
          width: widthPt,
          alignItems: alignment(offset.x),
        }}
      >
        {title !== '' && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              ...line,
              color: palette[HUES[voice]],
              fontFamily: TYPEFACES.firm,
              fontSize: TITLE_PT * textScale,
            }}
          >
            {title}
          </Text>
        )}
        {detail !== '' && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              ...line,
              color: palette.pencil,
              fontFamily: TYPEFACES.plain,
              fontSize: DETAIL_PT * textScale,
              fontVariant: ['tabular-nums'],
            }}
          >
            {detail}
          </Text>
        )}
      </View>
    </Turning>
  );
}, readsSame);
