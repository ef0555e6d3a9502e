import { GLIDE_MS } from '../../shared/design/tokens';
import { emergencyOf } from '../focus/emergency';
import type { Sighting } from '../visibility/types';
import type { Frame } from './frame';
import { isWithin } from './labels/room';
import { apartPt, rotator } from './projection';
import type { Point } from './types';

export interface Tap {
  /** From the dial's centre, as on screen. */
  readonly at: Point;
  readonly atMs: number;
  /** The aircraft under the finger, in turn. The first is the one taken. */
  readonly cluster: readonly string[];
}

const REACH_PT = 22;
const REPEAT_MS = 2500;

/** Out of view, only an emergency can take the focus. */
export function isTappable({ track }: Sighting, isOutOfView: boolean): boolean {
  return !isOutOfView || emergencyOf(track.aircraft) !== null;
}

function clusterAt(
  { plot, layout }: Frame,
  at: Point,
  upDeg: number,
): string[] {
  const northUp = rotator(upDeg)(at);
  const tappable = plot.blips.filter(
    ({ member }) =>
      !member.isLeaving && isTappable(member.sighting, member.isOutOfView),
  );
  const near = tappable
    .filter(
      (blip) => apartPt(blip, northUp) <= Math.max(REACH_PT, blip.radiusPt),
    )
    .sort((a, b) => apartPt(a, northUp) - apartPt(b, northUp));
  const label = layout.labels.find(({ room }) => isWithin(at, room));
  const named = tappable.filter(({ icao24 }) => icao24 === label?.key);
  return [...new Set([...near, ...named])].map(({ icao24 }) => icao24);
}

/**
 * A tap that repeats the last one goes on through the same cluster, although
 * the scope has by then glided away to centre the first of them.
 */
export function nextTap(
  last: Tap | null,
  frame: Frame,
  { at, upDeg }: { readonly at: Point; readonly upDeg: number },
  nowMs: number,
): Tap {
  const isRepeat =
    last !== null &&
    nowMs - last.atMs <= (last.cluster.length > 1 ? REPEAT_MS : GLIDE_MS) &&
    apartPt(at, last.at) <= REACH_PT / 2 &&
    last.cluster.length > 0;
  const found = isRepeat ? last.cluster : clusterAt(frame, at, upDeg);
  const isTaken = isRepeat || found[0] === frame.plot.focus?.icao24;
  const cluster = (
    isTaken ? [...found.slice(1), ...found.slice(0, 1)] : found
  ).filter((icao24) => frame.plot.roster.get(icao24)?.isLeaving === false);
  return { at, atMs: nowMs, cluster };
}
