import type { Activity } from '../activity/types';
import type { Clock } from './types';

/**
 * A phone's monotonic clock stops in deep sleep, which would make an old
 * picture look fresh. Time away is therefore topped up from the wall clock.
 */
export function countingSleep(source: Clock, activity: Activity): Clock {
  const gapMs = (): number => source.wallMs() - source.nowMs();
  let sleptMs = 0;
  let gapOnLeavingMs: number | null = null;
  activity.watch((isOnScreen) => {
    if (gapOnLeavingMs !== null) {
      sleptMs += Math.max(0, gapMs() - gapOnLeavingMs);
    }
    gapOnLeavingMs = isOnScreen ? null : gapMs();
  });
  return { nowMs: () => source.nowMs() + sleptMs, wallMs: source.wallMs };
}
