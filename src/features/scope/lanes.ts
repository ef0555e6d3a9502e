import { type Blip, type BlipTest, isStaleAt } from './blips';
import { isFading, type Member, type Roster } from './roster';

/** Slow blips of a packed sky, which are plotted only at some draws. */
export interface Lane {
  /** It is plotted once in so many draws. */
  readonly every: number;
  readonly blips: readonly Blip[];
  /** Of the fastest, in points a second. */
  readonly speed: number;
}

function isRestful(member: Member): boolean {
  return (
    member.standing === 'ordinary' && !isFading(member) && !member.isOutOfView
  );
}

/** Whether none of a lane has left, gone grey or changed its standing. */
export function looksSame(
  { blips }: Lane,
  roster: Roster,
  nowMs: number,
): boolean {
  return blips.every(({ icao24, isStale }) => {
    const member = roster.get(icao24);
    return member && isRestful(member) && isStale === isStaleAt(member, nowMs);
  });
}

/**
 * Puts each blip in the slowest of the `open` lanes in which its step is no
 * longer than that of the fastest blip. `ranked` has the most important first.
 */
export function fillLanes(
  ranked: readonly Blip[],
  open: readonly number[],
  staysActive: BlipTest,
): { active: Blip[]; lanes: Lane[] } {
  let fastest = 0;
  for (const { speed } of ranked) fastest = Math.max(fastest, speed);
  const active: Blip[] = [];
  const lanes = open.map((every) => ({ every, blips: [] as Blip[], speed: 0 }));
  ranked.forEach((blip, rank) => {
    const lane = lanes.find(({ every }) => blip.speed * every <= fastest);
    if (lane && isRestful(blip.member) && !staysActive(blip, rank)) {
      lane.blips.push(blip);
      lane.speed = Math.max(lane.speed, blip.speed);
    } else active.push(blip);
  });
  return { active, lanes };
}
