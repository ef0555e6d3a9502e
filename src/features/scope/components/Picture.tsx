/** @jsxImportSource react */
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Palette } from '../../../shared/design/tokens';
import type { Layer } from '../drawing/layer';
import { layersOf } from '../drawing/layers';
import { leaderLayers } from '../drawing/leaderLayers';
import { pathProps } from '../drawing/pathProps';
import type { Label } from '../labels/seating';
import type { Plot } from '../plot';
import { Canvas } from './Canvas';
import { squareAround } from './pivot';

const Paint = memo(function Paint(
  layer: Layer & { readonly palette: Palette },
): ReactElement {
  const { id, d, palette } = layer;
  return <Path testID={`scope-${id}`} d={d} {...pathProps(layer, palette)} />;
});

interface PictureProps {
  readonly plot: Plot;
  readonly labels: readonly Label[];
  readonly palette: Palette;
}

export const Picture = memo(function Picture({
  plot,
  labels,
  palette,
}: PictureProps): ReactElement {
  const { dial } = plot.input;
  const radiusPt = dial.sizePt / 2;
  const layers = useMemo(() => layersOf(plot), [plot]);
  return (
    <View style={squareAround(radiusPt)}>
      <Canvas radiusPt={radiusPt}>
        {[...layers, ...leaderLayers(labels, dial)].map((layer) => (
          <Paint key={layer.id} {...layer} palette={palette} />
        ))}
      </Canvas>
    </View>
  );
});
