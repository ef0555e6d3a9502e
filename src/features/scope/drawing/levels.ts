import type { Blip } from '../blips';
import { apartPt } from '../projection';

export const TOP_LEVEL = 3;

export type Levels = ReadonlyMap<Blip, number>;
export const FLAT: Levels = new Map();

function heightFt({ member }: Blip): number {
  const { altBaroFt, altGeomFt } = member.sighting.position;
  return altBaroFt ?? altGeomFt ?? 0;
}

/**
 * The blips that lie over a lower one, and how many deep. Each level is drawn
 * with an edge, so that a cluster reads as aircraft and not as a blot.
 */
export function levelsOf(blips: readonly Blip[]): Levels {
  const levels = new Map<Blip, number>();
  const rising = [...blips].sort((a, b) => heightFt(a) - heightFt(b));
  for (const blip of rising) {
    for (const lower of rising) {
      if (lower === blip) break;
      if (apartPt(blip, lower) > blip.sizePt + lower.sizePt) continue;
      const level = Math.min(TOP_LEVEL, (levels.get(lower) ?? 0) + 1);
      levels.set(blip, Math.max(level, levels.get(blip) ?? 0));
    }
  }
  return levels;
}
