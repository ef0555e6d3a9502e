/** @jsxImportSource react */
import {
  type ReactElement,
  startTransition,
  useLayoutEffect,
  useState,
} from 'react';
import { usePalette } from '../../../shared/design/usePalette';
import type { Angle } from '../../../shared/turning/types';
import type { DrawLoop } from '../drawLoop';
import { Facing } from './Facing';
import { Picture } from './Picture';
import { Pin } from './Pin';
import { Tag } from './Tag';

interface FaceProps {
  readonly frames: DrawLoop['frames'];
  readonly hasCompass: boolean;
  readonly up: Angle;
}

const FACING_PT = 48;

/**
 * The only part that renders for a draw. Its files use no classes, and their
 * first line keeps NativeWind's wrapper off every view.
 */
export function Face({
  frames,
  hasCompass,
  up,
}: FaceProps): ReactElement | null {
  const palette = usePalette();
  const [frame, setFrame] = useState(frames.getState);
  // A transition renders in slices, and gives way to a tap or a swipe.
  useLayoutEffect(
    () => frames.subscribe((next) => startTransition(() => setFrame(next))),
    [frames],
  );
  if (!frame) return null;
  const { plot, layout } = frame;
  const { dial } = plot.input;
  // A steady order, so that a change of rank moves no view.
  const labels = [...layout.labels].sort((a, b) => (a.key < b.key ? -1 : 1));
  return (
    <>
      {hasCompass && (
        <Pin at={plot.observer}>
          <Facing radiusPt={FACING_PT * dial.markScale} />
        </Pin>
      )}
      <Picture plot={plot} palette={palette} />
      {labels.map((label) => (
        <Tag
          key={label.key}
          label={label}
          dial={dial}
          palette={palette}
          up={up}
        />
      ))}
    </>
  );
}
