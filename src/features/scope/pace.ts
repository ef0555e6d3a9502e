import type { Plot } from './plot';

const FRAME_MS = 16;
const FADE_STEP_MS = 50;
/** Slower than this is still: the sky's own tick draws often enough. */
const STILL_PT_PER_S = 0.05;
const CROWD = 100;

/**
 * How long until the plot needs drawing again; Infinity when nothing moves.
 * Each draw repaints the whole SVG, so the fastest blip sets the rate: a third
 * of a point a step in a quiet sky, and up to 1.3 in a crowd.
 */
export function restMs({ blips, observerSpeed, glide }: Plot): number {
  const crowding = Math.min(1, blips.length / CROWD);
  const shortestMs = FRAME_MS * Math.max(1, blips.length / CROWD);
  if (glide) return shortestMs;
  let speed = observerSpeed;
  let isFading = false;
  for (const { member, speed: own } of blips) {
    speed = Math.max(speed, own);
    isFading ||= member.isLeaving || member.opacity < 1;
  }
  const stepPt = 0.35 + 0.95 * crowding;
  const stepMs =
    speed < STILL_PT_PER_S ? Number.POSITIVE_INFINITY : (stepPt / speed) * 1000;
  const fadeMs = isFading ? FADE_STEP_MS * (1 + 5 * crowding) : stepMs;
  return Math.max(shortestMs, Math.min(stepMs, fadeMs));
}
