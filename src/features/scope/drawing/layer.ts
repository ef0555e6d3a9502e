import type { Hue } from '../../../shared/design/tokens';

/** One SVG path. Everything that shares a paint shares a layer. */
export interface Layer {
  readonly id: string;
  readonly d: string;
  readonly fill?: Hue;
  readonly stroke?: Hue;
  readonly widthPt?: number;
  readonly dashPt?: number;
  readonly opacity?: number;
  readonly fillOpacity?: number;
}
