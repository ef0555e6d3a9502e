import type { Aircraft } from '../../shared/api/aircraft';
import { emergencyOf } from '../focus/emergency';
import { identify } from '../identity/identify';
import type { Identity } from '../identity/types';
import type { Sighting } from '../visibility/types';
import { type EasedTrack, easeInto } from './easing';
import { importanceOf } from './importance';
import type { ScopeSky, Standing } from './types';

/** An aircraft on the scope, whatever the lens. */
export interface Member {
  readonly sighting: Sighting;
  readonly eased: EasedTrack;
  readonly identity: Identity;
  readonly standing: Standing;
  readonly importance: number;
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

export function isFading({ isLeaving, opacity }: Member): boolean {
  return isLeaving || opacity < 1;
}

export function nextRoster(
  last: Roster,
  { inView, marks, focused }: ScopeSky,
  nowMs: number,
  elapsedMs: number,
): Roster {
  const fade = elapsedMs / FADE_MS;
  const roster = new Map<string, Member>();
  const enrol = (sighting: Sighting, isOutOfView: boolean): void => {
    const { icao24, track } = sighting;
    const was = last.get(icao24);
    const isSameFix = was?.eased.track === track;
    const identity = isSameFix ? was.identity : identify(track.aircraft);
    const standing = isSameFix
      ? was.standing
      : standingOf(track.aircraft, identity);
    roster.set(icao24, {
      sighting,
      eased: easeInto(track, was?.eased, nowMs),
      identity,
      standing,
      importance: importanceOf(sighting, standing, icao24 === focused?.icao24),
      isOutOfView,
      isLeaving: false,
      opacity: was ? Math.min(1, was.opacity + fade) : FIRST_OPACITY,
    });
  };
  for (const sighting of marks) enrol(sighting, true);
  for (const sighting of inView) enrol(sighting, false);
  last.forEach((was, icao24) => {
    if (roster.has(icao24)) return;
    const opacity = was.isLeaving ? was.opacity - fade : was.opacity;
    if (opacity <= 0) return;
    const importance = importanceOf(was.sighting, was.standing, false);
    roster.set(icao24, { ...was, isLeaving: true, opacity, importance });
  });
  return roster;
}
