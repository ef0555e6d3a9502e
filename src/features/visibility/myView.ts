import { octantOf } from '../../shared/geo/angles';
import { distanceM, type LatLon } from '../../shared/geo/sphere';
import type { MyView, Obstruction } from '../settings/preferences';
import type { Viewpoint } from './types';

export const SAME_PLACE_M = 200;

const SKYLINES_DEG: Readonly<Record<Obstruction, number>> = {
  open: -Infinity,
  partly: 30,
  blocked: Infinity,
};

/** Null when all is open, or the view was set for another place. */
export function activeSectors(
  myView: MyView | null,
  place: LatLon,
): Viewpoint['sectors'] {
  if (!myView || distanceM(myView, place) > SAME_PLACE_M) return null;
  return myView.sectors.some((sector) => sector !== 'open')
    ? myView.sectors
    : null;
}

/** The elevation below which a direction is hidden. */
export function skylineDeg(
  sectors: Viewpoint['sectors'],
  bearingDeg: number,
): number {
  return SKYLINES_DEG[sectors?.[octantOf(bearingDeg)] ?? 'open'];
}
