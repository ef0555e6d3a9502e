import type { LatLon } from '../../shared/geo/sphere';
import { M_PER_NM } from '../../shared/units';

export interface QueryArea extends LatLon {
  readonly radiusNm: number;
}

/** Rounding to 0.1° moves the centre by up to 7.9 km. */
const ROUNDING_MARGIN_M = 8000;

/** All that the backend ever learns of where the user is. */
export function queryArea(
  place: LatLon,
  rangeM: number,
  couldAlert: boolean,
): QueryArea {
  const reachM = rangeM * (couldAlert ? 2 : 1.5) + ROUNDING_MARGIN_M;
  return {
    lat: Math.round(place.lat * 10) / 10,
    lon: Math.round(place.lon * 10) / 10,
    radiusNm: Math.ceil(reachM / M_PER_NM),
  };
}
