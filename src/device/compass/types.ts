import type { LatLon } from '../../shared/geo/sphere';
import type { Unwatch } from '../types';

export type CompassLack = 'permission' | 'sensor';

export type CompassReport =
  /** Where the top of the screen points, clockwise from true north. */
  | { readonly kind: 'heading'; readonly deg: number }
  | { readonly kind: 'unavailable'; readonly lack: CompassLack };

export interface Compass {
  /** `place` gives the declination. A device may also just stay silent. */
  readonly watch: (
    place: LatLon,
    listener: (report: CompassReport) => void,
  ) => Unwatch;
}
