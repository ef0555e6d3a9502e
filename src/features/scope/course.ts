import { distanceM, type LatLon } from '../../shared/geo/sphere';
import { forecastAt, positionAt } from '../traffic/predict';
import type { Track } from '../traffic/types';
import type { Blip, Plotting } from './blips';
import { poseAt } from './easing';
import type { Point, ScopeSky } from './types';

/** Where the focus is heading. */
export interface Course {
  readonly points: readonly Point[];
  /** Where it will pass nearest to the observer; null once it has. */
  readonly closest: Point | null;
}

const SHORTEST_S = 60;
const LONGEST_S = 300;
const PAST_CLOSEST_S = 20;
const STEPS = 24;

/** The forecast is in whole seconds; a parabola's vertex keeps the mark still. */
function closestIn(
  track: Track,
  spot: LatLon,
  roughS: number,
  nowMs: number,
): number | null {
  const squared = (byS: number): number =>
    distanceM(spot, forecastAt(track, nowMs, roughS + byS)) ** 2;
  const [before, at, after] = [squared(-1), squared(0), squared(1)];
  const offS = (before - after) / (2 * (before - 2 * at + after));
  return Math.abs(offS) < 5 && roughS < LONGEST_S ? roughS + offS : null;
}

export function courseOf(
  { member: { eased }, isStale }: Blip,
  { viewpoint, closestAtMs }: ScopeSky,
  { nowMs, project }: Plotting,
): Course | null {
  if (isStale || eased.track.estimate.speedMps === 0) return null;
  const closestInS =
    closestAtMs &&
    closestIn(eased.track, viewpoint.spot, (closestAtMs - nowMs) / 1000, nowMs);
  const lengthS = Math.max(SHORTEST_S, (closestInS ?? 0) + PAST_CLOSEST_S);

  const shown = poseAt(eased, nowMs);
  const actual = positionAt(eased.track, nowMs);
  const pointAt = (aheadS: number): Point => {
    const { lat, lon } = forecastAt(eased.track, nowMs, aheadS);
    return project({
      lat: lat + shown.lat - actual.lat,
      lon: lon + shown.lon - actual.lon,
    });
  };
  return {
    points: Array.from({ length: STEPS + 1 }, (_, step) =>
      pointAt(lengthS * (step / STEPS) ** 1.4),
    ),
    closest: closestInS && closestInS > 0 ? pointAt(closestInS) : null,
  };
}
