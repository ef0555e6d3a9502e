/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import type { Label } from '../labels/seating';
import type { Point } from '../types';
import { Caption, type CaptionProps, readsSame } from './Caption';
import { Pin } from './Pin';

/** Text between two pixels blurs. */
function pixelOf({ seat: { anchor } }: Label): Point {
  return {
    x: PixelRatio.roundToNearestPixel(anchor.x),
    y: PixelRatio.roundToNearestPixel(anchor.y),
  };
}

function isSame(a: CaptionProps, b: CaptionProps): boolean {
  const [was, now] = [pixelOf(a.label), pixelOf(b.label)];
  return was.x === now.x && was.y === now.y && readsSame(a, b);
}

export const Tag = memo(function Tag(caption: CaptionProps): ReactElement {
  return (
    <Pin at={pixelOf(caption.label)}>
      <Caption {...caption} />
    </Pin>
  );
}, isSame);
