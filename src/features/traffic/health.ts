import type { FeedHealth, Traffic } from './types';

export const GREY_AFTER_MS = 30_000;
/** A poll's wait and timeout later, it would have been renewed or faulted. */
const UNASKED_AFTER_MS = GREY_AFTER_MS + 13_000;
export const CLEARED_AFTER_MS = 300_000;

const STARTING: FeedHealth = { kind: 'starting' };
const LIVE: FeedHealth = { kind: 'live' };

export function healthOf(traffic: Traffic, skyMs: number): FeedHealth {
  const { feedAtMs, fault } = traffic;
  const ageMs = feedAtMs === null ? Infinity : Math.max(0, skyMs - feedAtMs);
  const isGrey = ageMs >= GREY_AFTER_MS;
  // An old picture with no fault means that nobody asked: the app was away.
  if (fault === null) return ageMs > UNASKED_AFTER_MS ? STARTING : LIVE;
  if (ageMs >= CLEARED_AFTER_MS) return { kind: 'down', fault };
  return { kind: 'holding', fault, ageS: Math.floor(ageMs / 1000), isGrey };
}
