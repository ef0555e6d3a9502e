/** @jsxImportSource react */
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePalette } from '../../../shared/design/usePalette';
import type { DrawLoop } from '../drawLoop';
import type { TurnStyle } from '../useTurn';
import { Caption } from './Caption';
import { Facing } from './Facing';
import { Picture } from './Picture';
import { Pin } from './Pin';

interface FaceProps {
  readonly frames: DrawLoop['frames'];
  readonly hasCompass: boolean;
  readonly upright: TurnStyle;
}

const FACING_PT = 48;

/**
 * The only part that renders for a draw. Its files use no classes, and their
 * first line keeps NativeWind's wrapper off every view.
 */
export function Face({
  frames,
  hasCompass,
  upright,
}: FaceProps): ReactElement | null {
  const palette = usePalette();
  const frame = useStore(frames);
  if (!frame) return null;
  const { plot, layout } = frame;
  const { dial } = plot.input;
  return (
    <>
      {hasCompass && (
        <Pin at={plot.observer}>
          <Facing radiusPt={FACING_PT * dial.markScale} />
        </Pin>
      )}
      <Picture plot={plot} palette={palette} />
      {layout.labels.map((label) => (
        <Pin key={label.key} at={label.seat.anchor}>
          <Caption
            label={label}
            dial={dial}
            palette={palette}
            upright={upright}
          />
        </Pin>
      ))}
    </>
  );
}
