/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { Palette } from '../../../shared/design/tokens';
import { Turning } from '../../../shared/turning';
import type { Angle } from '../../../shared/turning/types';
import type { Dial } from '../dial';
import { hasSamePlate, lineStyles, plateStyle } from '../drawing/caption';
import type { Label } from '../labels/seating';

export interface CaptionProps {
  readonly label: Label;
  readonly dial: Dial;
  readonly palette: Palette;
  readonly up: Angle;
}

const LINES = ['title', 'detail'] as const;

/** Moving is the pin's work, so a caption renders only when it reads anew. */
export function readsSame(a: CaptionProps, b: CaptionProps): boolean {
  return (
    a.dial === b.dial &&
    a.palette === b.palette &&
    a.label.request.voice === b.label.request.voice &&
    LINES.every((line) => a.label.request[line] === b.label.request[line]) &&
    hasSamePlate(a.label, b.label)
  );
}

export const Caption = memo(function Caption({
  label,
  dial,
  palette,
  up,
}: CaptionProps): ReactElement {
  const { key, request } = label;
  const styles = lineStyles(request.voice, dial, palette);
  return (
    <Turning
      by={up}
      fadesIn
      style={plateStyle(label)}
      testID={`scope-label-${key}`}
    >
      {LINES.filter((line) => request[line] !== '').map((line) => (
        <Text
          key={line}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles[line]}
        >
          {request[line]}
        </Text>
      ))}
    </Turning>
  );
}, readsSame);
