import type { Sighting } from '../visibility/types';
import type { Standing } from './types';

const FOCUS_WORTH = 3000;
const STANDING_WORTH: Readonly<Record<Standing, number>> = {
  emergency: 2000,
  military: 200,
  special: 200,
  operator: 100,
  ordinary: 0,
};

/** In degrees of elevation: the higher an aircraft, the likelier it is the one heard. */
export function importanceOf(
  { elevationDeg }: Sighting,
  standing: Standing,
  isFocus: boolean,
): number {
  return (
    (isFocus ? FOCUS_WORTH : 0) + STANDING_WORTH[standing] + (elevationDeg ?? 0)
  );
}
