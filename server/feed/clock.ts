/** What is known of the feed's clock, which on a home receiver may be hours off. */
export interface FeedClock {
  /** The feed's time minus ours. */
  readonly offsetMs: number;
  /** The `now` of its last answer. */
  readonly feedAtMs: number;
  /** When, on our clock, its `now` last changed. */
  readonly tickedAtMs: number;
}

/** HTTP dates are whole seconds, and spend time on the way. */
const AGREES_WITHIN_MS = 2000;
/** A feed further behind than this is taken to have a wrong clock, not old data. */
const MAX_LAG_MS = 30_000;
const STOPPED_AFTER_MS = 12_000;

function agree(aMs: number, bMs: number): boolean {
  return Math.abs(aMs - bMs) <= AGREES_WITHIN_MS;
}

/**
 * An answer's `now` alone cannot tell a slow clock from old data. The Date
 * header can, since a receiver stamps both from one clock.
 */
export function readClock(
  before: FeedClock | null,
  feedAtMs: number,
  headers: Headers,
  arrivedAtMs: number,
): FeedClock {
  if (before?.feedAtMs === feedAtMs) return before;
  const ifFreshMs = feedAtMs - arrivedAtMs;
  const lastMs = before?.offsetMs ?? 0;
  const datedMs = Date.parse(headers.get('date') ?? '') - arrivedAtMs || 0;
  const statedMs = [lastMs, 0].find((ms) => agree(ms, datedMs)) ?? datedMs;
  // A file left behind by a dead receiver proves its age by its own date.
  const isDatedFile = agree(
    Date.parse(headers.get('last-modified') ?? ''),
    feedAtMs,
  );
  const believedMs = [statedMs, lastMs].find(
    (ms) =>
      ms - ifFreshMs >= -AGREES_WITHIN_MS &&
      (isDatedFile || ms - ifFreshMs <= MAX_LAG_MS),
  );
  const offsetMs = Math.max(believedMs ?? ifFreshMs, ifFreshMs);
  return { offsetMs, feedAtMs, tickedAtMs: arrivedAtMs };
}

export function hasStopped(clock: FeedClock, nowMs: number): boolean {
  return nowMs - clock.tickedAtMs > STOPPED_AFTER_MS;
}
