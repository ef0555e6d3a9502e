import type { LatLon } from '../../shared/geo/sphere';

/** A point that the sky is seen from. */
export interface Spot extends LatLon {
  /** Metres above sea level. */
  readonly altM: number;
}

export interface Observer extends Spot {
  readonly source: 'gps' | 'manual';
  readonly isAltEstimated: boolean;
  readonly isApproximate: boolean;
  readonly updatedAt: string;
}
