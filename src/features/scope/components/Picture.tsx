/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Palette } from '../../../shared/design/tokens';
import type { Layer } from '../drawing/layer';
import { layersOf } from '../drawing/layers';
import type { Plot } from '../plot';
import { Canvas } from './Canvas';
import { squareAround } from './pivot';

/** The library's web path costs far more than the element that it ends in. */
const [Shape, ID] =
  Platform.OS === 'web'
    ? (['path', 'data-testid'] as const)
    : ([Path, 'testID'] as const);

const Paint = memo(function Paint(
  layer: Layer & { readonly palette: Palette },
): ReactElement {
  const { d, fill, stroke, widthPt, dashPt, opacity = 1, palette } = layer;
  // A path's own `opacity` would make Android draw it through a spare bitmap.
  return (
    <Shape
      {...{ [ID]: `scope-${layer.id}` }}
      d={d}
      fill={fill ? palette[fill] : 'none'}
      fillOpacity={opacity * (layer.fillOpacity ?? 1)}
      stroke={stroke && palette[stroke]}
      strokeOpacity={opacity}
      strokeWidth={widthPt}
      strokeLinejoin="round"
      strokeLinecap={dashPt ? 'round' : 'butt'}
      strokeDasharray={dashPt ? `0.01 ${dashPt}` : undefined}
    />
  );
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
