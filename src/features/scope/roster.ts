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

/** By address, the most important first. */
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
  const members: Member[] = [];
  const unseen = new Map(last);
  const enrol = (sighting: Sighting, isOutOfView: boolean): void => {
    const { icao24, track } = sighting;
    const was = last.get(icao24);
    unseen.delete(icao24);
    const isSameFix = was?.eased.track === track;
    const identity = isSameFix ? was.identity : identify(track.aircraft);
    const standing = isSameFix
      ? was.standing
      : standingOf(track.aircraft, identity);
    members.push({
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
  for (const sighting of inView) enrol(sighting, false);
  for (const mark of marks) {
    if (!inView.some(({ icao24 }) => icao24 === mark.icao24)) enrol(mark, true);
  }
  for (const was of unseen.values()) {
    const opacity = was.isLeaving ? was.opacity - fade : was.opacity;
    const importance = importanceOf(was.sighting, was.standing, false);
    if (opacity > 0) {
      members.push({ ...was, isLeaving: true, opacity, importance });
    }
  }
  members.sort((a, b) => b.importance - a.importance);
  const roster = new Map<string, Member>();
  for (const member of members) roster.set(member.sighting.icao24, member);
  return roster;
}
