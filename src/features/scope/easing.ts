import { signedDeg } from '../../shared/geo/angles';
import type { LatLon } from '../../shared/geo/sphere';
import { positionAt } from '../traffic/predict';
import type { Track } from '../traffic/types';

export interface Pose extends LatLon {
  /** Null until the aircraft has broadcast a track. */
  readonly pointingDeg: number | null;
}

/** A track, and how far from it the blip was when its newest fix came. */
export interface EasedTrack {
  readonly track: Track;
  readonly slip: LatLon & { readonly turnDeg: number };
  readonly slipAtMs: number;
}

const SLIP_DECAY_MS = 1200;
const TURN_DECAY_MS = 500;
const NO_SLIP = { lat: 0, lon: 0, turnDeg: 0 };

export function poseAt(eased: EasedTrack, nowMs: number): Pose {
  const { track, slip, slipAtMs } = eased;
  const { lat, lon, trackDeg: pointingDeg } = positionAt(track, nowMs);
  const ageMs = Math.max(0, nowMs - slipAtMs);
  const left = Math.exp(-ageMs / SLIP_DECAY_MS);
  return {
    lat: lat + slip.lat * left,
    lon: lon + slip.lon * left,
    pointingDeg:
      pointingDeg === null
        ? null
        : pointingDeg + slip.turnDeg * Math.exp(-ageMs / TURN_DECAY_MS),
  };
}

/** Takes a new fix without moving the blip: the difference then decays. */
export function easeInto(
  track: Track,
  last: EasedTrack | undefined,
  nowMs: number,
): EasedTrack {
  if (last?.track === track) return last;
  const fresh = { track, slip: NO_SLIP, slipAtMs: nowMs };
  if (!last) return fresh;
  const shown = poseAt(last, nowMs);
  const wanted = poseAt(fresh, nowMs);
  const slip = {
    lat: shown.lat - wanted.lat,
    lon: signedDeg(shown.lon - wanted.lon),
    turnDeg:
      shown.pointingDeg === null || wanted.pointingDeg === null
        ? 0
        : signedDeg(shown.pointingDeg - wanted.pointingDeg),
  };
  return { ...fresh, slip };
}
