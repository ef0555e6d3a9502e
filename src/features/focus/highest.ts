import type { Sighting } from '../visibility/types';
import type { Focus } from './types';

const TAKES_AT_ONCE_DEG = 3;
const TIE_DEG = 1;
const CHALLENGE_MS = 5000;

function heightDeg(sighting: Sighting): number {
  return sighting.elevationDeg ?? -90;
}

/** The highest in view, except that the holder wins close calls. */
export function contestHighest(
  inView: readonly Sighting[],
  holder: Sighting | undefined,
  challengedAtMs: number | null,
  nowMs: number,
): Pick<Focus, 'icao24' | 'challengedAtMs'> {
  let top = inView[0];
  if (!top) return { icao24: null, challengedAtMs: null };
  for (const sighting of inView) {
    if (heightDeg(sighting) > heightDeg(top)) top = sighting;
  }
  if (holder) {
    const leadDeg = heightDeg(top) - heightDeg(holder);
    const sinceMs = leadDeg < TIE_DEG ? null : (challengedAtMs ?? nowMs);
    const isOutlasted = sinceMs !== null && nowMs - sinceMs >= CHALLENGE_MS;
    if (leadDeg < TAKES_AT_ONCE_DEG && !isOutlasted) {
      return { icao24: holder.icao24, challengedAtMs: sinceMs };
    }
  }
  return { icao24: top.icao24, challengedAtMs: null };
}
