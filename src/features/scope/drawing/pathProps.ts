import type { Palette } from '../../../shared/design/tokens';
import type { Layer } from './layer';

export interface PathProps {
  readonly fill: string;
  readonly fillOpacity: number;
  readonly stroke: string | undefined;
  readonly strokeOpacity: number;
  readonly strokeWidth: number | undefined;
  readonly strokeLinejoin: 'round';
  readonly strokeLinecap: 'round' | 'butt';
  readonly strokeDasharray: string | undefined;
}

/** A path's own `opacity` would make Android draw it through a spare bitmap. */
export function pathProps(layer: Layer, palette: Palette): PathProps {
  const { fill, stroke, widthPt, dashPt, opacity = 1 } = layer;
  return {
    fill: fill ? palette[fill] : 'none',
    fillOpacity: opacity * (layer.fillOpacity ?? 1),
    stroke: stroke && palette[stroke],
    strokeOpacity: opacity,
    strokeWidth: widthPt,
    strokeLinejoin: 'round',
    strokeLinecap: dashPt ? 'round' : 'butt',
    strokeDasharray: dashPt ? `0.01 ${dashPt}` : undefined,
  };
}

export function paintsSame(a: Layer, b: Layer): boolean {
  return (
    a.fill === b.fill &&
    a.stroke === b.stroke &&
    a.widthPt === b.widthPt &&
    a.dashPt === b.dashPt &&
    a.opacity === b.opacity &&
    a.fillOpacity === b.fillOpacity
  );
}
