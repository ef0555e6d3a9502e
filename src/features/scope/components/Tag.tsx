/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { pixelOf } from '../drawing/caption';
import type { Point } from '../types';
import { Caption, type CaptionProps, readsSame } from './Caption';
import { Pin } from './Pin';

function placeOf({ label }: CaptionProps): Point {
  return pixelOf(label.seat.middle);
}

function isSame(a: CaptionProps, b: CaptionProps): boolean {
  const [was, now] = [placeOf(a), placeOf(b)];
  return was.x === now.x && was.y === now.y && readsSame(a, b);
}

export const Tag = memo(function Tag(caption: CaptionProps): ReactElement {
  return (
    <Pin at={placeOf(caption)}>
      <Caption {...caption} />
    </Pin>
  );
}, isSame);
