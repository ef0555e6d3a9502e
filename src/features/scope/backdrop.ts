import { type Blip, isStaleAt, PACKED } from './blips';
import type { Member, Roster } from './roster';

/** Slow blips of a packed sky that were plotted together, and stay as they are. */
export interface Batch {
  readonly slot: number;
  readonly blips: readonly Blip[];
  readonly untilMs: number;
}

/** These may have a label or a trail, so they never rest. */
const FOREMOST = 32;
/** A resting blip's step. The rest of the longest step is for a late tick. */
const STEP_PT = 1.15;
const TICK_MS = 1000;
const MOST_TICKS = 3;

export type MayRest = (member: Member | undefined) => boolean;

/** Only the plain, settled and unimportant members of a packed sky rest. */
export function restfulIn(roster: Roster): MayRest {
  if (roster.size <= PACKED) return () => false;
  const least = [...roster.values()][FOREMOST - 1]?.importance ?? 0;
  return (member) =>
    member !== undefined &&
    member.importance < least &&
    member.standing === 'ordinary' &&
    member.opacity === 1 &&
    !member.isLeaving &&
    !member.isOutOfView;
}

interface Now {
  readonly nowMs: number;
  readonly roster: Roster;
  readonly mayRest: MayRest;
  readonly isGrey: boolean;
  readonly crowdPt: number;
}

/** A batch is plotted again when its time is up, or one of it looks different. */
export function stillResting(batch: Batch, now: Now): boolean {
  const { nowMs, roster, mayRest, isGrey, crowdPt } = now;
  return (
    nowMs < batch.untilMs &&
    batch.blips.every(({ icao24, isStale, sizePt }) => {
      const member = roster.get(icao24);
      return (
        member &&
        mayRest(member) &&
        sizePt === crowdPt &&
        isStale === (isGrey || isStaleAt(member, nowMs))
      );
    })
  );
}

/** Sorts newly plotted blips by how many ticks they can rest for, if any. */
export function settle(
  plotted: readonly Blip[],
  kept: readonly Batch[],
  { nowMs, mayRest }: Now,
): { active: Blip[]; backdrop: Batch[] } {
  const active: Blip[] = [];
  const byTicks = Array.from({ length: MOST_TICKS }, (): Blip[] => []);
  for (const blip of plotted) {
    const ticks = mayRest(blip.member)
      ? Math.min(MOST_TICKS, Math.floor(STEP_PT / blip.speed))
      : 0;
    (ticks > 0 ? byTicks[ticks - 1] : active)?.push(blip);
  }
  const backdrop = [...kept];
  for (const [index, blips] of byTicks.entries()) {
    if (blips.length === 0) continue;
    let slot = 0;
    while (backdrop.some((batch) => batch.slot === slot)) slot++;
    // Half a tick early, so that the tick it is meant for finds it due.
    backdrop.push({ slot, blips, untilMs: nowMs + (index + 0.5) * TICK_MS });
  }
  return { active, backdrop };
}
