import type { Aircraft } from '../../shared/api/aircraft';
import { couldClimb, heightOf } from './height';
import { blendMotion, couldFly, motionOf } from './motion';
import type { Motion, Track, TrailPoint } from './types';

const TRAIL_MS = 180_000;
/** Feeds round a position's age, so one fix comes back with nearby times. */
const SAME_FIX_MS = 250;
const STILL_MPS = 5;

function pointOf({ lat, lon, atMs }: Motion): TrailPoint {
  return { lat, lon, atMs };
}

export function startTrack(aircraft: Aircraft): Track {
  const fixAtMs = Date.parse(aircraft.lastSeenAt);
  const motion = motionOf(aircraft, fixAtMs);
  return {
    aircraft,
    fixAtMs,
    pointingDeg: aircraft.trackDeg,
    trail: [pointOf(motion)],
    motion,
    height: heightOf(aircraft, fixAtMs),
    reported: aircraft,
    doubtedMotion: null,
    doubtedHeight: null,
  };
}

function moved(track: Track, motion: Motion, trail: Track['trail']): Track {
  const kept = trail.filter(({ atMs }) => motion.atMs - atMs <= TRAIL_MS);
  return {
    ...track,
    fixAtMs: motion.atMs,
    pointingDeg: track.aircraft.trackDeg ?? track.pointingDeg,
    trail: [...kept, pointOf(motion)],
    motion,
    reported: track.aircraft,
    doubtedMotion: null,
  };
}

function withPosition(track: Track, atMs: number): Track {
  const { aircraft, motion, reported, doubtedMotion } = track;
  const fix = motionOf(aircraft, atMs);
  const isRepeat = fix.lat === reported.lat && fix.lon === reported.lon;
  if (isRepeat && fix.speedMps > STILL_MPS) return track;
  if (couldFly(motion, fix)) {
    return moved(track, blendMotion(motion, fix), track.trail);
  }
  // The old position was the wrong one, and so was the trail that led to it.
  if (doubtedMotion && couldFly(doubtedMotion, fix)) {
    return moved(track, fix, [pointOf(doubtedMotion)]);
  }
  return { ...track, doubtedMotion: fix };
}

function withHeight(track: Track, atMs: number): Track {
  const { aircraft, height, doubtedHeight } = track;
  const fix = heightOf(aircraft, atMs);
  return couldClimb(height, fix) ||
    (doubtedHeight && couldClimb(doubtedHeight, fix))
    ? { ...track, height: fix, doubtedHeight: null }
    : { ...track, doubtedHeight: fix };
}

/** A late or repeated fix moves nothing, but its squawk and names count. */
export function followTrack(before: Track, aircraft: Aircraft): Track {
  const atMs = Date.parse(aircraft.lastSeenAt);
  const newestAtMs = Math.max(
    before.fixAtMs,
    before.doubtedMotion?.atMs ?? 0,
    (before.doubtedHeight ?? before.height).atMs,
  );
  const track = { ...before, aircraft };
  if (atMs - newestAtMs < SAME_FIX_MS) return track;
  return withHeight(withPosition(track, atMs), atMs);
}
