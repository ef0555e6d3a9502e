import type { Plot } from './plot';
import { isFading } from './roster';

const FRAME_MS = 16;
const FADE_STEP_MS = 50;
/** Slower than this is still: the sky's own tick draws often enough. */
const STILL_PT_PER_S = 0.05;
const CROWD = 100;

/**
 * How long until the plot needs drawing again; Infinity when nothing moves.
 * Each draw repaints the whole SVG, so the fastest blip sets the rate: a third
 * of a point a step in a quiet sky, and up to 1.4 in a crowd.
 */
export function restMs(plot: Plot): number {
  const { blips, active, lanes, observerSpeed, glide } = plot;
  const crowding = Math.min(1, blips.length / CROWD);
  const shortestMs = FRAME_MS * Math.max(1, blips.length / CROWD);
  if (glide) return shortestMs;
  let speed = observerSpeed;
  for (const blip of active) speed = Math.max(speed, blip.speed);
  for (const lane of lanes) speed = Math.max(speed, lane.speed * lane.every);
  const hasFade = active.some(({ member }) => isFading(member));
  const stepPt = 0.35 + 1.05 * crowding;
  const stepMs =
    speed < STILL_PT_PER_S ? Number.POSITIVE_INFINITY : (stepPt / speed) * 1000;
  const fadeMs = hasFade ? FADE_STEP_MS * (1 + 5 * crowding) : stepMs;
  return Math.max(shortestMs, Math.min(stepMs, fadeMs));
}
