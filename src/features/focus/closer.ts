import type { Sighting } from '../visibility/types';
import { emergencyOf } from './emergency';

/** Half the distance is at least 6 dB louder, for the same aircraft. */
const CLOSER_SHARE = 0.5;

/** The aircraft that is more likely the one being heard than the focus. */
export function closerThan(
  focused: Sighting | null,
  inView: readonly Sighting[],
): Sighting | null {
  if (!focused || emergencyOf(focused.track.aircraft)) return null;
  let nearest = focused;
  for (const sighting of inView) {
    if (sighting.slantM < nearest.slantM) nearest = sighting;
  }
  return nearest.slantM < CLOSER_SHARE * focused.slantM ? nearest : null;
}
