import type { LatLon } from '../../shared/geo/sphere';
import type { Blip, Plotting } from './blips';
import type { Crowd } from './crowd';
import { poseAt } from './easing';
import { between } from './projection';
import type { Point } from './types';

export interface Trail {
  readonly blip: Blip;
  /** From the blip backwards. A young track has fewer than its ages. */
  readonly points: readonly Point[];
}

/** Each stretch between two ages is drawn fainter than the one before. */
const TRAIL_AGES_S = [10, 20, 30, 40, 50];
/** Close together at first, where a stretched centre bends the line most. */
const FOCUS_TRAIL_AGES_S = Array.from(
  { length: 30 },
  (_, index) => 180 * ((index + 1) / 30) ** 1.6,
);

/** More would hatch the dial and show nothing. */
const MOST_WHEN_PACKED = 12;
/** A fresher fix may lie ahead of a blip that is still easing toward it. */
const SETTLED_MS = 3000;

function pastPlaces(
  { member }: Blip,
  agesS: readonly number[],
  nowMs: number,
): LatLon[] {
  const fixes = member.eased.track.trail;
  const places: LatLon[] = [];
  const { lat, lon } = poseAt(member.eased, nowMs);
  let later = { lat, lon, atMs: nowMs };
  for (let index = fixes.length - 1; index >= 0; index--) {
    const fix = fixes[index];
    if (!fix || fix.atMs > nowMs - SETTLED_MS) continue;
    for (const ageS of agesS.slice(places.length)) {
      const share =
        (later.atMs - nowMs + ageS * 1000) / (later.atMs - fix.atMs);
      if (share > 1) break;
      places.push(between(later, fix, share));
    }
    if (places.length === agesS.length) return places;
    later = fix;
  }
  return [...places, later];
}

export function trailsOf(
  { active, isPacked }: Crowd,
  { nowMs, project }: Plotting,
): Trail[] {
  return (isPacked ? active.slice(0, MOST_WHEN_PACKED) : active)
    .filter(({ member }) => !member.isOutOfView && !member.isLeaving)
    .map((blip) => {
      const agesS = blip.isFocus ? FOCUS_TRAIL_AGES_S : TRAIL_AGES_S;
      const past = pastPlaces(blip, agesS, nowMs).map(project);
      return { blip, points: [blip, ...past] };
    });
}
