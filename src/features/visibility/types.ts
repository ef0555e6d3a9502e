import type { Spot } from '../observer/types';
import type { Obstruction, Reach } from '../settings/preferences';
import type { Position, Track } from '../traffic/types';

export interface Viewpoint {
  readonly spot: Spot;
  readonly reach: Reach;
  /** My view, clockwise from north; null when all is open or it has lapsed. */
  readonly sectors: readonly Obstruction[] | null;
}

export type Sight =
  'visible' | 'low' | 'far' | 'blocked' | 'ground' | 'no-height';

/** One aircraft as seen from the viewpoint at one moment. */
export interface Sighting {
  readonly icao24: string;
  readonly track: Track;
  readonly position: Position;
  readonly distanceM: number;
  readonly bearingDeg: number;
  /** Null when the height is unknown. */
  readonly elevationDeg: number | null;
  readonly sight: Sight;
}
