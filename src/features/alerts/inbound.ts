import { RAD_PER_DEG } from '../../shared/geo/angles';
import { travel } from '../../shared/geo/sphere';
import { identify } from '../identity/identify';
import { forecastAt } from '../traffic/predict';
import { crossingOf } from '../visibility/crossing';
import { lookFrom } from '../visibility/look';
import { REACHES } from '../visibility/reach';
import type { Crossing, Sighting, Viewpoint } from '../visibility/types';
import { REPEAT_AFTER_MS } from './alertRecords';

const RANGE_FACTOR = 2;
/** Keeps the search going until just past the closest approach. */
const OVERSHOOT_S = 3;

/** When a notable aircraft will come into view, if it is on its way there. */
export function inboundOf(
  viewpoint: Viewpoint,
  sighting: Sighting,
  skyMs: number,
): Crossing | null {
  const { track, position, distanceM, bearingDeg } = sighting;
  const { trackDeg } = position;
  const rangeM = RANGE_FACTOR * REACHES[viewpoint.reach].maxDistanceM;
  if (distanceM > rangeM || trackDeg === null) return null;
  if (!identify(track.aircraft).isNotable) return null;

  const aheadM = -distanceM * Math.cos((trackDeg - bearingDeg) * RAD_PER_DEG);
  if (aheadM <= 0 || track.estimate.speedMps <= 0) return null;
  const aheadS = aheadM / track.estimate.speedMps;
  const closest = {
    ...forecastAt(track, skyMs, aheadS),
    ...travel(position, trackDeg, aheadM),
  };
  if (lookFrom(viewpoint)(closest).sight !== 'visible') return null;

  // Any earlier, and the warning would be repeated before the aircraft came.
  const withinS = Math.min(aheadS + OVERSHOOT_S, REPEAT_AFTER_MS / 1000);
  return crossingOf(viewpoint, sighting, skyMs, withinS);
}
