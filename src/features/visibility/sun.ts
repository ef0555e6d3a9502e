import { getPosition } from 'suncalc';
import { RAD_PER_DEG } from '../../shared/geo/angles';
import type { LatLon } from '../../shared/geo/sphere';
import type { Look } from './types';

/** About a hand's span at arm's length. */
const NEAR_SUN_DEG = 20;
const SUNSET_DEG = -1;

export function isNearSun(place: LatLon, look: Look, atMs: number): boolean {
  const sun = getPosition(new Date(atMs), place.lat, place.lon);
  if (look.elevationDeg === null || sun.altitude < SUNSET_DEG) return false;
  const up = look.elevationDeg * RAD_PER_DEG;
  const sunUp = sun.altitude * RAD_PER_DEG;
  const around = (look.bearingDeg - sun.azimuth) * RAD_PER_DEG;
  // The spherical law of cosines.
  const cosApart =
    Math.sin(up) * Math.sin(sunUp) +
    Math.cos(up) * Math.cos(sunUp) * Math.cos(around);
  return cosApart >= Math.cos(NEAR_SUN_DEG * RAD_PER_DEG);
}
