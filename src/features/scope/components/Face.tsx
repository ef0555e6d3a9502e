/** @jsxImportSource react */
import {
  type ReactElement,
  startTransition,
  useLayoutEffect,
  useState,
} from 'react';
import { usePalette } from '../../../shared/design/usePalette';
import type { Angle } from '../../../shared/turning/types';
import type { Dial } from '../dial';
import { inSteadyOrder } from '../drawing/caption';
import type { DrawLoop } from '../drawLoop';
import { Facing } from './Facing';
import { Picture } from './Picture';
import { Pin } from './Pin';
import { Tag } from './Tag';

export interface FaceProps {
  readonly dial: Dial;
  readonly frames: DrawLoop['frames'];
  readonly hasCompass: boolean;
  readonly up: Angle;
}

/**
 * The only part that renders for a draw. Its files use no classes, and their
 * first line keeps NativeWind's wrapper off every view.
 */
export function Face({
  frames,
  dial,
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
  return (
    <>
      {hasCompass && (
        <Pin at={plot.observer}>
          <Facing dial={dial} />
        </Pin>
      )}
      <Picture plot={plot} labels={layout.labels} palette={palette} />
      {inSteadyOrder(layout.labels).map((label) => (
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
