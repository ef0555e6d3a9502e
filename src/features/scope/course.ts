import { distanceM } from '../../shared/geo/sphere';
import { forecastAt, positionAt } from '../traffic/predict';
import { forecastPass } from '../visibility/pass';
import type { Sighting, Viewpoint } from '../visibility/types';
import type { Blip, Plotting } from './blips';
import { poseAt } from './easing';
import type { Point } from './types';

/** Where the focus is heading. */
export interface Course {
  readonly points: readonly Point[];
  /** Where it will pass nearest to the observer; null once it has. */
  readonly closest: Point | null;
  /** The pass is forecast once for each sighting, not for each draw. */
  readonly sighting: Sighting;
  readonly closestAtMs: number | null;
}

const SHORTEST_S = 60;
const LONGEST_S = 300;
const PAST_CLOSEST_S = 20;
const STEPS = 24;

/** The forecast is in whole seconds; a parabola's vertex keeps the mark still. */
function closestAt(
  sighting: Sighting,
  viewpoint: Viewpoint,
  nowMs: number,
): number | null {
  const { closest, leavesInS } = forecastPass(viewpoint, sighting, nowMs);
  if (!closest || closest.inS > LONGEST_S) return null;
  const squared = (byS: number): number =>
    distanceM(
      viewpoint.spot,
      forecastAt(sighting.track, nowMs, closest.inS + byS),
    ) ** 2;
  const [before, at, after] = [squared(-1), squared(0), squared(1)];
  const offS = (before - after) / (2 * (before - 2 * at + after));
  const inS = closest.inS + offS;
  const isSeen = Math.abs(offS) < 5 && inS < (leavesInS ?? LONGEST_S);
  return isSeen ? nowMs + inS * 1000 : null;
}

export function courseOf(
  last: Course | null,
  { member, isStale }: Blip,
  viewpoint: Viewpoint,
  { nowMs, project }: Plotting,
): Course | null {
  const { sighting, eased } = member;
  if (isStale || eased.track.estimate.speedMps === 0) return null;
  const closestAtMs =
    last?.sighting === sighting
      ? last.closestAtMs
      : closestAt(sighting, viewpoint, nowMs);
  const closestInS = closestAtMs === null ? 0 : (closestAtMs - nowMs) / 1000;
  const lengthS = Math.max(SHORTEST_S, closestInS + PAST_CLOSEST_S);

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
    closest: closestInS > 0 ? pointAt(closestInS) : null,
    sighting,
    closestAtMs,
  };
}
