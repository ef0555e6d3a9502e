import { shallow } from 'zustand/vanilla/shallow';
import {
  type Blip,
  type BlipTest,
  type Dress,
  dressOf,
  type Plotting,
  plotBlip,
  withoutJump,
} from './blips';
import { fillLanes, type Lane, looksSame } from './lanes';
import type { Member, Roster } from './roster';
import type { ScopeInput } from './types';

/** The blips of one roster. */
export interface Crowd {
  readonly roster: Roster;
  readonly dress: Dress;
  readonly isPacked: boolean;
  /** Gives each lane its turn. */
  readonly drawCount: number;
  /** Plotted at each draw, the most important first. */
  readonly active: readonly Blip[];
  /** The rest of a packed sky, the slowest lane first. */
  readonly lanes: readonly Lane[];
  /** The active ones, then those of the lanes. */
  readonly blips: readonly Blip[];
}

/** With more blips than this, none can be kept clear of the others. */
const PACKED = 80;
const LANES_EVERY = [8, 4, 2];

/** The lanes that need no plotting at the draw after `last`. */
function restingLanes(
  last: Crowd,
  roster: Roster,
  dress: Dress,
  nowMs: number,
): Lane[] {
  const resting = last.lanes.filter(
    ({ every }) => (last.drawCount + 1) % every !== 0,
  );
  if (roster === last.roster) return resting;
  return shallow(dress, last.dress)
    ? resting.filter((lane) => looksSame(lane, roster, nowMs))
    : [];
}

function withLanes(active: readonly Blip[], lanes: readonly Lane[]): Blip[] {
  return active.concat(...lanes.map(({ blips }) => blips));
}

function byImportance(a: Blip, b: Blip): number {
  return b.member.importance - a.member.importance;
}

/** `last` is null after a change of lens, when blips may jump and none rests. */
export function nextCrowd(
  last: Crowd | null,
  roster: Roster,
  input: ScopeInput,
  plotting: Plotting,
  staysActive: BlipTest,
): Crowd {
  const dress = dressOf(input, roster.size);
  const isPacked = roster.size > PACKED;
  const plot = (member: Member): Blip => plotBlip(member, plotting, dress);
  if (!last) {
    const blips = Array.from(roster.values(), plot).sort(byImportance);
    return {
      roster,
      dress,
      isPacked,
      drawCount: 0,
      active: blips,
      lanes: [],
      blips,
    };
  }

  const resting = isPacked
    ? restingLanes(last, roster, dress, plotting.nowMs)
    : [];
  const due = last.lanes.filter((lane) => !resting.includes(lane));
  const plotted: Blip[] = [];
  for (const was of withLanes(last.active, due)) {
    const member = roster.get(was.icao24);
    if (member) plotted.push(withoutJump(plot(member), was));
  }
  if (roster !== last.roster) {
    roster.forEach((member, icao24) => {
      if (!last.roster.has(icao24)) plotted.push(plot(member));
    });
  }

  const open = LANES_EVERY.filter(
    (every) => isPacked && !resting.some((lane) => lane.every === every),
  );
  const { active, lanes: filled } = fillLanes(
    plotted.sort(byImportance),
    open,
    staysActive,
  );
  const lanes = [...resting, ...filled].sort((a, b) => b.every - a.every);
  const drawCount = last.drawCount + 1;
  return {
    roster,
    dress,
    isPacked,
    drawCount,
    active,
    lanes,
    blips: withLanes(active, lanes),
  };
}
