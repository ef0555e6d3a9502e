import type { Aircraft } from '../../shared/api/aircraft';
import type { Reach } from '../settings/preferences';
import { firstCrossing } from '../visibility/crossing';
import { lookFrom } from '../visibility/look';
import type { Sight, Sighting, Viewpoint } from '../visibility/types';
import type { EmptySky, Focus } from './types';

const ARRIVAL_WITHIN_S = 300;
const JUST_PASSED_S = 120;
const WIDENING: readonly Reach[] = ['near', 'normal', 'far'];

function reachShowing(
  viewpoint: Viewpoint,
  sightings: readonly Sighting[],
): Reach | null {
  const shows = (reach: Reach): boolean => {
    const look = lookFrom({ ...viewpoint, reach });
    return sightings.some(({ position }) => look(position).sight === 'visible');
  };
  return WIDENING.find(shows) ?? null;
}

/** For a sky with nothing in view: what comes next, or what is in the way. */
export function explainEmptySky(
  viewpoint: Viewpoint,
  sightings: readonly Sighting[],
  skyMs: number,
): EmptySky {
  if (sightings.length === 0) return { kind: 'nothing' };
  const arrival = firstCrossing(viewpoint, sightings, skyMs, ARRIVAL_WITHIN_S);
  if (arrival) return { kind: 'arrival', ...arrival };

  const those = (kind: Sight): Sighting[] =>
    sightings.filter((s) => s.sight === kind && s.elevationDeg !== null);
  const blocked = those('blocked').length;
  if (blocked > 0) return { kind: 'blocked', count: blocked };
  for (const kind of ['low', 'far'] as const) {
    const hidden = those(kind);
    if (hidden.length === 0) continue;
    const widerReach = reachShowing(viewpoint, hidden);
    return { kind, count: hidden.length, widerReach };
  }
  return { kind: 'quiet' };
}

/**
 * The aircraft that left view last. If the app was not open to see one go,
 * the tracks are flown backwards to find it.
 */
export function justPassed(
  viewpoint: Viewpoint,
  sightings: readonly Sighting[],
  { last }: Focus,
  skyMs: number,
  nowMs: number,
): Aircraft | null {
  if (last && nowMs - last.atMs <= JUST_PASSED_S * 1000) return last.aircraft;
  const left = firstCrossing(viewpoint, sightings, skyMs, -JUST_PASSED_S);
  return left?.sighting.track.aircraft ?? null;
}
