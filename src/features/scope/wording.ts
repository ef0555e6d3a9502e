import { directionOf } from '../../shared/geo/angles';
import {
  inline,
  showAltitude,
  showDistance,
  type Units,
} from '../../shared/units';
import { identify } from '../identity/identify';
import type { Sighting } from '../visibility/types';
import { standingOf } from './roster';

export const SCOPE_WORDS = {
  you: 'You',
  list: 'Aircraft on the scope, nearest first',
  empty: 'Scope: no aircraft in view',
  inFocus: 'in focus',
  resetZoom: 'Reset zoom',
};

export const CENTRE_WORDS = {
  aircraft: { caption: 'On aircraft', action: 'Centre on me' },
  observer: { caption: 'On me', action: 'Centre on the aircraft' },
};

export const ORIENTATION_WORDS = {
  north: { caption: 'North up', action: 'Switch to heading up' },
  heading: { caption: 'Heading up', action: 'Switch to north up' },
  fallback: { caption: 'North up', action: 'Stop trying the compass' },
};

const STANDING_WORDS = {
  emergency: 'emergency',
  military: 'military',
  special: 'special interest',
  operator: null,
  ordinary: null,
};

export function spokenRow(
  sighting: Sighting,
  isOutOfView: boolean,
  units: Units,
): string {
  const { track, position, distanceM, bearingDeg } = sighting;
  const identity = identify(track.aircraft);
  const altFt = position.altBaroFt ?? position.altGeomFt;
  return [
    identity.title,
    STANDING_WORDS[standingOf(track.aircraft, identity)],
    identity.operator,
    identity.type?.name,
    `${inline(showDistance(distanceM, units))} ${directionOf(bearingDeg)}`,
    altFt !== null && inline(showAltitude(altFt, units)),
    isOutOfView && 'out of view',
  ]
    .filter(Boolean)
    .join(', ');
}

export function fartherLine(count: number): string {
  return `${count} more, farther away`;
}
