import type { Sighting } from '../visibility/types';
import { emergenciesAmong, emergencyOf } from './emergency';
import { noteEmergencies } from './episodes';
import { contestHighest } from './highest';
import { pickLeftMs } from './pick';
import type { EmergencySighting, Focus, FocusReason } from './types';

/** Between two emergencies, the other must be this share as far away. */
const NEARER_SHARE = 0.9;

export const NO_FOCUS: Focus = {
  icao24: null,
  pickEndsAtMs: null,
  pausedAtMs: null,
  isDefending: false,
  challengedAtMs: null,
  frozenOrder: null,
  episodes: new Map(),
  followed: [],
  alarm: null,
  last: null,
};

function holdsPick(
  focus: Focus,
  emergencies: readonly EmergencySighting[],
  nowMs: number,
): boolean {
  const isCalling = ({ sighting }: EmergencySighting): boolean =>
    sighting.icao24 !== focus.icao24 &&
    !focus.episodes.get(sighting.icao24)?.isAcknowledged;
  return (
    pickLeftMs(focus, nowMs) > 0 &&
    !emergencies.some(isCalling) &&
    // Going back to the emergency is going back to the automatic choice.
    emergencies[0]?.sighting.icao24 !== focus.icao24
  );
}

function choose(
  focus: Focus,
  inView: readonly Sighting[],
  emergencies: readonly EmergencySighting[],
  nowMs: number,
): Focus {
  const current = inView.find(({ icao24 }) => icao24 === focus.icao24);
  const open = { ...focus, isDefending: false, challengedAtMs: null };
  if (current && holdsPick(focus, emergencies, nowMs)) return open;

  const nearest = emergencies[0]?.sighting;
  if (nearest) {
    const stays =
      current &&
      emergencyOf(current.track.aircraft) &&
      nearest.distanceM > NEARER_SHARE * current.distanceM;
    const { icao24 } = stays ? current : nearest;
    return { ...open, pickEndsAtMs: null, icao24 };
  }
  const holder = focus.isDefending ? current : undefined;
  const won = contestHighest(inView, holder, focus.challengedAtMs, nowMs);
  return { ...open, ...won, pickEndsAtMs: null, isDefending: true };
}

/** An emergency, then the user's pick, then the highest. Nearest first in. */
export function decideFocus(
  before: Focus,
  inView: readonly Sighting[],
  nowMs: number,
): Focus {
  const emergencies = emergenciesAmong(inView);
  const noted = noteEmergencies(before, emergencies, nowMs);
  const focus = choose(noted, inView, emergencies, nowMs);
  const followed = emergencies
    .map(({ sighting }) => sighting.icao24)
    .filter((id) => id === focus.icao24 || focus.followed.includes(id));
  const focused = inView.find(({ icao24 }) => icao24 === focus.icao24);
  const last = focused
    ? { aircraft: focused.track.aircraft, atMs: nowMs }
    : focus.last;
  return { ...focus, followed, last };
}

const HIGHEST: FocusReason = { kind: 'highest' };
const EMERGENCY: FocusReason = { kind: 'emergency' };

export function reasonOf(focus: Focus, nowMs: number): FocusReason | null {
  if (focus.icao24 === null) return null;
  if (focus.pickEndsAtMs !== null) {
    return { kind: 'pick', leftS: Math.ceil(pickLeftMs(focus, nowMs) / 1000) };
  }
  return focus.followed.includes(focus.icao24) ? EMERGENCY : HIGHEST;
}
