import { clamp } from '../../../shared/clamp';
import type { Dial } from '../dial';
import type { Need } from './tenure';

export interface Quota {
  /** How many aircraft are labelled when there are good seats for them. */
  readonly most: number;
  /** How many of the foremost may have a label. */
  readonly candidates: number;
  /**
   * Each round fills up to its count with less choosy labels, so that a lesser
   * aircraft with a good seat comes before a greater with a bad one.
   */
  readonly rounds: readonly (readonly [count: number, need: Need])[];
}

/** So many are labelled even if one must change side for it. */
const FEWEST = 8;
const MOST = 20;
/** Square points of face for each label, at a phone's text size. */
const AREA_EACH = 7000;
/** With less, as under large text, the labels would bury the blips. */
const LEAST_AREA_EACH = 5900;

export function quotaOf(dial: Dial, isPacked: boolean): Quota {
  const area = Math.PI * (dial.facePt / dial.textScale) ** 2;
  const roomy = Math.min(MOST, Math.round(area / AREA_EACH));
  const most = Math.max(FEWEST, isPacked ? roomy - 4 : roomy);
  const forced = clamp(Math.floor(area / LEAST_AREA_EACH), 1, FEWEST);
  // A packed sky has no clear seat, so looking for one would be wasted.
  const rounds = [
    [isPacked ? 0 : FEWEST, 'wanted'],
    [forced, 'pressed'],
    [forced, 'needed'],
  ] as const;
  return { most, candidates: most * (isPacked ? 2 : 3), rounds };
}
