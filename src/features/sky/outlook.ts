import type { Aircraft } from '../../shared/api/aircraft';
import { unseenEmergencies } from '../focus/emergency';
import { explainEmptySky, justPassed } from '../focus/emptySky';
import type { EmptySky } from '../focus/types';
import { forecastPass } from '../visibility/pass';
import type { Pass, Sighting } from '../visibility/types';
import type { SkyState } from './types';

/** A sighting is of one moment, and a touch or a render asks for it again. */
const passes = new WeakMap<Sighting, Pass>();

/** Null when there is no focus, or no fresh picture to forecast from. */
export function passOf(state: SkyState): Pass | null {
  const { viewpoint, focused, health, skyMs } = state;
  if (!viewpoint || !focused || health.kind !== 'live') return null;
  const pass = passes.get(focused) ?? forecastPass(viewpoint, focused, skyMs);
  passes.set(focused, pass);
  return pass;
}

/** Null unless a fresh answer shows that nothing is in view. */
export function whyEmpty(state: SkyState): EmptySky | null {
  const { viewpoint, sightings, focused, health, skyMs } = state;
  if (!viewpoint || focused || health.kind !== 'live') return null;
  return explainEmptySky(viewpoint, sightings, skyMs);
}

/** Null outside an empty, live sky. */
export function lastPassed(state: SkyState): Aircraft | null {
  const { viewpoint, sightings, focused, focus, health, skyMs } = state;
  if (!viewpoint || focused || health.kind !== 'live') return null;
  const nowMs = skyMs - state.traffic.clockOffsetMs;
  return justPassed(viewpoint, sightings, focus, skyMs, nowMs);
}

/** Null unless the focus is still in view just after its nearest point. */
export function closestAtMs(state: SkyState): number | null {
  const { closest, leavesInS } = passOf(state) ?? {};
  if (!closest || closest.inS + 1 >= (leavesInS ?? Infinity)) return null;
  return state.skyMs + closest.inS * 1000;
}

/** The emergencies that are near but out of view. */
export function unseenOf({ sightings }: SkyState): Sighting[] {
  return unseenEmergencies(sightings).map(({ sighting }) => sighting);
}
