import type { Aircraft } from '../../shared/api/aircraft';
import type { LatLon } from '../../shared/geo/sphere';

/** Where an aircraft is, and how it moves, at one moment. */
export interface Position extends LatLon {
  readonly altBaroFt: number | null;
  readonly altGeomFt: number | null;
  readonly trackDeg: number | null;
}

export interface TrailPoint extends LatLon {
  readonly atMs: number;
}

/** Times in a track are sky time: Unix milliseconds on the feed's clock. */
export interface Track {
  /** The newest record. Read its position through `positionAt` only. */
  readonly aircraft: Aircraft;
  readonly fixAtMs: number;
  /** The last track that was broadcast, kept while none is. */
  readonly pointingDeg: number | null;
  /** Accepted fixes, oldest first. */
  readonly trail: readonly TrailPoint[];
}

/** `feed` means that the backend answered but had nothing fresh to serve. */
export type FeedFault = 'connection' | 'feed';

export interface Traffic {
  readonly tracks: ReadonlyMap<string, Track>;
  /** Sky time minus the device's monotonic time. */
  readonly clockOffsetMs: number;
  /** Sky time of the newest picture; null until the first. */
  readonly feedAtMs: number | null;
  readonly fault: FeedFault | null;
  readonly isDemo: boolean;
}

export type FeedHealth =
  | { readonly kind: 'starting' }
  | { readonly kind: 'live' }
  /** Nothing to show: there was never an answer, or the last is too old. */
  | { readonly kind: 'down'; readonly fault: FeedFault }
  /** The last picture stays up. */
  | {
      readonly kind: 'holding';
      readonly fault: FeedFault;
      readonly ageS: number;
      readonly isGrey: boolean;
    };
