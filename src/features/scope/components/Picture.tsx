/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Palette } from '../../../shared/design/tokens';
import type { Layer } from '../drawing/layer';
import { layersOf } from '../drawing/layers';
import { pathProps } from '../drawing/pathProps';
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
  readonly palette: Palette;
}

export const Picture = memo(function Picture({
  plot,
  palette,
}: PictureProps): ReactElement {
  const radiusPt = plot.input.dial.sizePt / 2;
  return (
    <View style={squareAround(radiusPt)}>
      <Canvas radiusPt={radiusPt}>
        {layersOf(plot).map((layer) => (
          <Paint key={layer.id} {...layer} palette={palette} />
        ))}
      </Canvas>
    </View>
  );
});
