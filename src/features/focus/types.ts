import type { Aircraft } from '../../shared/api/aircraft';
import type { Reach } from '../settings/preferences';
import type { Crossing, Sighting } from '../visibility/types';

export type EmergencyCause = Exclude<Aircraft['emergency'], 'none'>;

/** What an aircraft is broadcasting, and nothing that is guessed from it. */
export type Emergency =
  | {
      readonly kind: 'squawk';
      readonly code: string;
      readonly cause: EmergencyCause;
    }
  | { readonly kind: 'status'; readonly cause: EmergencyCause };

export interface EmergencySighting {
  readonly sighting: Sighting;
  readonly emergency: Emergency;
}

/** One aircraft's emergency, remembered across a flickering code. */
interface Episode {
  readonly causes: readonly EmergencyCause[];
  readonly lastAtMs: number;
  /** The user has seen it and chosen where to look. */
  readonly isAcknowledged: boolean;
}

/** A new object, with a higher serial, for each emergency that is news. */
export interface Alarm {
  readonly serial: number;
  readonly icao24: string;
}

export type FocusReason =
  | { readonly kind: 'highest' }
  | { readonly kind: 'pick'; readonly leftS: number }
  | { readonly kind: 'emergency' };

/** The rule's memory. Its times are the device's monotonic time. */
export interface Focus {
  readonly icao24: string | null;
  /** Set while the user's pick holds the focus. */
  readonly pickEndsAtMs: number | null;
  /** Set while a sheet is open. */
  readonly pausedAtMs: number | null;
  /** The focus is there for being highest, so it wins a tie. */
  readonly isDefending: boolean;
  readonly challengedAtMs: number | null;
  readonly frozenOrder: {
    readonly icao24s: readonly string[];
    readonly endsAtMs: number;
  } | null;
  readonly episodes: ReadonlyMap<string, Episode>;
  /** Emergencies that have had the focus, and so stay in view. */
  readonly followed: readonly string[];
  readonly alarm: Alarm | null;
  /** The last aircraft to have the focus, and when. */
  readonly last: { readonly aircraft: Aircraft; readonly atMs: number } | null;
}

/** Why nothing is in view. */
export type EmptySky =
  | ({ readonly kind: 'arrival' } & Crossing)
  | { readonly kind: 'blocked'; readonly count: number }
  | {
      readonly kind: 'low' | 'far';
      readonly count: number;
      /** The narrowest preset that would show one of them. */
      readonly widerReach: Reach | null;
    }
  /** The feed has aircraft here, but none is flying at a known height. */
  | { readonly kind: 'quiet' }
  | { readonly kind: 'nothing' };
