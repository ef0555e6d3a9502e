import { DISTANCE_UNITS, type Units } from '../../shared/units';
import type { Reach } from '../settings/preferences';
import { type Lens, shareOf } from './projection';
import type { ScopeInput } from './types';

export interface Ring {
  readonly text: string;
  readonly radiusPt: number;
  readonly opacity: number;
}

/** The ends of each ladder show only when a pinch or a far centre makes room. */
const LADDERS: Readonly<Record<Reach, Record<Units, readonly number[]>>> = {
  overhead: { imperial: [0.25, 1, 2, 4, 8], metric: [0.5, 2, 4, 7, 12] },
  near: { imperial: [0.5, 2, 5, 10, 20], metric: [1, 3, 8, 20, 40] },
  normal: { imperial: [0.5, 2, 5, 15, 40], metric: [1, 3, 10, 30, 75] },
  far: { imperial: [1, 5, 15, 40, 100], metric: [2, 10, 25, 75, 200] },
};

const INNERMOST_PT = 22;
const FADE_PT = 8;

export function ringsOf(lens: Lens, input: ScopeInput): Ring[] {
  const { dial, units, viewpoint } = input;
  const { unit, sizeM } = DISTANCE_UNITS[units];
  return LADDERS[viewpoint.reach][units].flatMap((amount) => {
    const radiusPt = shareOf(amount * sizeM, lens) * dial.plotPt;
    const roomPt = Math.min(
      radiusPt - Math.max(INNERMOST_PT * dial.markScale, dial.plotPt / 6),
      dial.plotPt - radiusPt,
    );
    if (roomPt <= 0) return [];
    const opacity = Math.min(1, roomPt / FADE_PT);
    return [{ text: `${amount} ${unit}`, radiusPt, opacity }];
  });
}
