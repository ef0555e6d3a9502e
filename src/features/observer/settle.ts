import type { Fix } from '../../device/location/types';
import { groundElevationM } from '../../shared/data/airports';
import { distanceM } from '../../shared/geo/sphere';
import type { ManualLocation } from '../settings/preferences';
import type { Observer } from './types';

/** Each shifts an aircraft 1.5 km away by about a degree. */
const MOVED_BEYOND_M = 25;
const CLIMBED_BEYOND_M = 25;

export function observerAt(
  place: ManualLocation | Fix,
  source: Observer['source'],
  nowMs: number,
): Observer {
  return {
    lat: place.lat,
    lon: place.lon,
    altM: place.altM ?? groundElevationM(place),
    source,
    isAltEstimated: place.altM === null,
    isApproximate: 'isApproximate' in place && place.isApproximate,
    updatedAt: new Date(nowMs).toISOString(),
  };
}

function isNews(held: Observer, fix: Fix): boolean {
  if (held.source !== 'gps') return true;
  if (held.isApproximate && !fix.isApproximate) return true;
  const noiseM = Math.max(MOVED_BEYOND_M, fix.accuracyM);
  if (distanceM(held, fix) > noiseM) return true;
  if (fix.altM === null) return false;
  return (
    held.isAltEstimated || Math.abs(fix.altM - held.altM) > CLIMBED_BEYOND_M
  );
}

/** The very same observer, unless the fix says more than its own noise. */
export function settle(
  held: Observer | null,
  fix: Fix,
  nowMs: number,
): Observer {
  return held && !isNews(held, fix) ? held : observerAt(fix, 'gps', nowMs);
}
