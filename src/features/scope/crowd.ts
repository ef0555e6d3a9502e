import {
  type Blip,
  type Dress,
  dressOf,
  PACKED,
  type Plotting,
  plotBlip,
  withoutJump,
} from './blips';
import { fillLanes, LANES_EVERY, type Lane, looksSame } from './lanes';
import type { Roster } from './roster';
import type { ScopeInput } from './types';

/** The blips of one roster. */
export interface Crowd {
  readonly roster: Roster;
  readonly dress: Dress;
  /** Counts the draws, to give each lane its turn. */
  readonly draw: number;
  /** Plotted at each draw, the most important first. */
  readonly active: readonly Blip[];
  /** The rest of a packed sky, the slowest lane first. */
  readonly lanes: readonly Lane[];
  /** The active ones, then those of the lanes. */
  readonly blips: readonly Blip[];
}

function restingLanes(
  last: Crowd,
  next: Pick<Crowd, 'roster' | 'dress' | 'draw'>,
  nowMs: number,
): Lane[] {
  const { roster, dress, draw } = next;
  const resting = last.lanes.filter(({ every }) => draw % every !== 0);
  if (roster === last.roster) return resting;
  return roster.size > PACKED && isSameDress(dress, last.dress)
    ? resting.filter((lane) => looksSame(lane, roster, nowMs))
    : [];
}

function isSameDress(a: Dress, b: Dress): boolean {
  return (
    a.crowdPt === b.crowdPt &&
    a.focusIcao24 === b.focusIcao24 &&
    a.isGrey === b.isGrey
  );
}

/** `last` is null after a change of lens, when blips may jump and none rests. */
export function nextCrowd(
  last: Crowd | null,
  roster: Roster,
  input: ScopeInput,
  plotting: Plotting,
): Crowd {
  const dress = dressOf(input, roster.size);
  const draw = last ? last.draw + 1 : 0;
  const resting = last
    ? restingLanes(last, { roster, dress, draw }, plotting.nowMs)
    : [];
  const due = last?.lanes.filter((lane) => !resting.includes(lane)) ?? [];

  const plotted: Blip[] = [];
  for (const was of last?.active.concat(...due.map(({ blips }) => blips)) ??
    []) {
    const member = roster.get(was.icao24);
    if (member)
      plotted.push(withoutJump(plotBlip(member, plotting, dress), was));
  }
  if (roster !== last?.roster) {
    roster.forEach((member, icao24) => {
      if (last?.roster.has(icao24)) return;
      plotted.push(plotBlip(member, plotting, dress));
    });
  }
  plotted.sort((a, b) => b.member.importance - a.member.importance);

  const open =
    last && roster.size > PACKED
      ? LANES_EVERY.filter(
          (every) => !resting.some((lane) => lane.every === every),
        )
      : [];
  const { active, lanes: filled } = fillLanes(plotted, open);
  const lanes = [...resting, ...filled].sort((a, b) => b.every - a.every);
  const blips = active.concat(...lanes.map((lane) => lane.blips));
  return { roster, dress, draw, active, lanes, blips };
}
