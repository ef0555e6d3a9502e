import type { Reach } from '../settings/preferences';

export interface Limits {
  readonly minElevationDeg: number;
  readonly maxDistanceM: number;
}

export const REACHES: Readonly<Record<Reach, Limits>> = {
  overhead: { minElevationDeg: 45, maxDistanceM: 10_000 },
  near: { minElevationDeg: 20, maxDistanceM: 30_000 },
  normal: { minElevationDeg: 8, maxDistanceM: 60_000 },
  far: { minElevationDeg: 2, maxDistanceM: 150_000 },
};
