import type { TrafficAnswer } from '../../shared/api/aircraft';
import { syncClock } from './clock';
import { CLEARED_AFTER_MS, GREY_AFTER_MS } from './health';
import { followTrack, startTrack } from './track';
import type { Track, Traffic } from './types';

const DROPPED_AFTER_MS = 60_000;
/** Further ahead of the server's own time than this, a time cannot be right. */
const AHEAD_SLACK_MS = 5000;

export const NO_TRAFFIC: Traffic = {
  tracks: new Map(),
  clockOffsetMs: 0,
  laggingAnswers: 0,
  feedAtMs: null,
  answeredAtMs: null,
  fault: null,
  isDemo: false,
};

function mergeTracks(
  before: Traffic['tracks'],
  { aircraft, feedAtMs, serverNowMs }: TrafficAnswer,
): Traffic['tracks'] {
  const tracks = new Map<string, Track>();
  for (const [icao24, track] of before) {
    if (track.fixAtMs <= serverNowMs + AHEAD_SLACK_MS)
      tracks.set(icao24, track);
  }
  for (const record of aircraft) {
    const known = tracks.get(record.icao24);
    const track = known ? followTrack(known, record) : startTrack(record);
    tracks.set(record.icao24, track);
  }
  const isOld = (atMs: number): boolean => feedAtMs - atMs > DROPPED_AFTER_MS;
  for (const [icao24, track] of tracks) {
    if (isOld(track.fixAtMs) && isOld(Date.parse(track.aircraft.lastSeenAt))) {
      tracks.delete(icao24);
    }
  }
  return tracks;
}

export function takeAnswer(
  traffic: Traffic,
  answer: TrafficAnswer,
  nowMs: number,
): Traffic {
  const { serverNowMs, isDemo } = answer;
  const knownAtMs = traffic.feedAtMs ?? -Infinity;
  const isOtherSky =
    isDemo !== traffic.isDemo || knownAtMs > serverNowMs + AHEAD_SLACK_MS;
  const before = isOtherSky ? NO_TRAFFIC : traffic;
  const isLate = !isOtherSky && answer.feedAtMs < knownAtMs;
  const feedAtMs = isLate ? knownAtMs : answer.feedAtMs;
  return {
    ...syncClock(before, serverNowMs - nowMs),
    tracks: isLate ? before.tracks : mergeTracks(before.tracks, answer),
    feedAtMs,
    answeredAtMs: serverNowMs,
    fault: serverNowMs - feedAtMs > GREY_AFTER_MS ? 'feed' : null,
    isDemo,
  };
}

/** With no answers, the last picture is cleared after five minutes. */
export function expireTraffic(traffic: Traffic, skyMs: number): Traffic {
  const { tracks, feedAtMs } = traffic;
  const isExpired = feedAtMs !== null && skyMs - feedAtMs >= CLEARED_AFTER_MS;
  return isExpired && tracks.size > 0
    ? { ...traffic, tracks: NO_TRAFFIC.tracks }
    : traffic;
}
