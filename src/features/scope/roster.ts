import type { Aircraft } from '../../shared/api/aircraft';
import { emergencyOf } from '../focus/emergency';
import { identify } from '../identity/identify';
import type { Identity } from '../identity/types';
import type { Sighting } from '../visibility/types';
import { type EasedTrack, easeInto } from './easing';
import type { ScopeSky } from './types';

export type Standing =
  'emergency' | 'military' | 'special' | 'operator' | 'ordinary';

/** An aircraft on the scope, whatever the lens. */
export interface Member {
  readonly sighting: Sighting;
  readonly eased: EasedTrack;
  readonly identity: Identity;
  readonly standing: Standing;
  readonly isOutOfView: boolean;
  readonly isLeaving: boolean;
  readonly opacity: number;
}

export type Roster = ReadonlyMap<string, Member>;

const FADE_MS = 450;
/** A newcomer shows from its first draw. */
const FIRST_OPACITY = 0.2;

export function standingOf(aircraft: Aircraft, identity: Identity): Standing {
  if (emergencyOf(aircraft)) return 'emergency';
  if (identity.isMilitary) return 'military';
  if (identity.isSpecial) return 'special';
  return identity.operator ? 'operator' : 'ordinary';
}

export function nextRoster(
  last: Roster,
  { inView, marks }: ScopeSky,
  nowMs: number,
  elapsedMs: number,
): Roster {
  const fade = elapsedMs / FADE_MS;
  const roster = new Map<string, Member>();
  const enrol = (sighting: Sighting, isOutOfView: boolean): void => {
    const { icao24, track } = sighting;
    const was = last.get(icao24);
    if (
      was?.sighting === sighting &&
      was.opacity === 1 &&
      was.isOutOfView === isOutOfView &&
      !was.isLeaving
    ) {
      roster.set(icao24, was);
      return;
    }
    const isSameFix = was?.eased.track === track;
    const identity = isSameFix ? was.identity : identify(track.aircraft);
    roster.set(icao24, {
      sighting,
      eased: easeInto(track, was?.eased, nowMs),
      identity,
      standing: isSameFix ? was.standing : standingOf(track.aircraft, identity),
      isOutOfView,
      isLeaving: false,
      opacity: was ? Math.min(1, was.opacity + fade) : FIRST_OPACITY,
    });
  };
  for (const sighting of marks) enrol(sighting, true);
  for (const sighting of inView) enrol(sighting, false);
  for (const [icao24, was] of last) {
    if (roster.has(icao24)) continue;
    const opacity = was.isLeaving ? was.opacity - fade : was.opacity;
    if (opacity > 0) roster.set(icao24, { ...was, isLeaving: true, opacity });
  }
  return roster;
}
