import { type Batch, restfulIn, settle, stillResting } from './backdrop';
import {
  type Blip,
  crowdSizePt,
  type Plotting,
  plotBlip,
  withoutJump,
} from './blips';
import type { Member, Roster } from './roster';
import type { ScopeInput } from './types';

/** The blips of one roster. */
export interface Crowd {
  readonly roster: Roster;
  /** Plotted at each draw, the most important first. */
  readonly active: readonly Blip[];
  /** The rest of a packed sky, which costs nothing between its batches' turns. */
  readonly backdrop: readonly Batch[];
  /** The active ones, then the backdrop's. */
  readonly blips: readonly Blip[];
}

function withAll(crowd: Omit<Crowd, 'blips'>): Crowd {
  const { roster, active, backdrop } = crowd;
  const blips = active.concat(...backdrop.map((batch) => batch.blips));
  return { roster, active, backdrop, blips };
}

/** `last` is null after a change of lens, when blips may jump and none rests. */
export function nextCrowd(
  last: Crowd | null,
  roster: Roster,
  { dial, focused, isGrey }: ScopeInput,
  plotting: Plotting,
): Crowd {
  const crowdPt = crowdSizePt(roster.size, dial);
  const dress = { dial, crowdPt, isGrey, focusIcao24: focused?.icao24 };
  const plot = (member: Member, was?: Blip): Blip =>
    withoutJump(plotBlip(member, plotting, dress), was);
  if (!last) {
    const active = Array.from(roster.values(), (member) => plot(member));
    return { roster, active, backdrop: [], blips: active };
  }
  if (roster === last.roster) {
    const active = last.active.map((was) => plot(was.member, was));
    return withAll({ roster, active, backdrop: last.backdrop });
  }

  const { nowMs } = plotting;
  const now = { nowMs, roster, mayRest: restfulIn(roster), isGrey, crowdPt };
  const kept = last.backdrop.filter((batch) => stillResting(batch, now));
  const before = new Map<string, Blip | 'resting'>();
  for (const was of last.active) before.set(was.icao24, was);
  for (const batch of last.backdrop) {
    const isKept = kept.includes(batch);
    for (const was of batch.blips) {
      before.set(was.icao24, isKept ? 'resting' : was);
    }
  }
  const plotted: Blip[] = [];
  for (const member of roster.values()) {
    const was = before.get(member.sighting.icao24);
    if (was !== 'resting') plotted.push(plot(member, was));
  }
  return withAll({ roster, ...settle(plotted, kept, now) });
}
