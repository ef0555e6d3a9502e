import type { Point } from '../types';
import type { Floor } from './floor';
import type { Request } from './requests';
import { isInside, type Room, STILL, touches } from './room';
import type { Seat } from './seats';

export interface Label {
  readonly key: string;
  readonly request: Request;
  readonly seatIndex: number;
  /** How far it has yielded from that seat, north up. */
  readonly shift: Point;
  readonly seat: Seat;
  readonly room: Room;
  /** The room of a long leader. */
  readonly stem: Room | null;
}

const KEEP_GAP_PT = 1;
/** Wider than the gap that keeps a seat, so that a new seat is not lost at once. */
export const TAKE_GAP_PT = 3;

function stemOf({ leader, isFar, anchor }: Seat, floor: Floor): Room | null {
  if (!leader || !isFar) return null;
  const from = floor.onScreen(leader[0]);
  const to = floor.onScreen(leader[1]);
  return {
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    halfWidthPt: Math.abs(to.x - from.x) * 0.35,
    halfHeightPt: Math.abs(to.y - from.y) * 0.35,
    radiusPt: 0,
    anchor,
  };
}

export function labelAt(
  request: Request,
  seatIndex: number,
  floor: Floor,
  shift = STILL,
): Label {
  const seat = request.seating.seatAt(seatIndex, floor.upDeg, shift);
  const { x, y } = floor.onScreen(seat.middle);
  const room = {
    x,
    y,
    halfWidthPt: request.widthPt / 2,
    halfHeightPt: request.heightPt / 2,
    radiusPt: 0,
    anchor: seat.anchor,
  };
  return {
    key: request.key,
    request,
    seatIndex,
    shift,
    seat,
    room,
    stem: stemOf(seat, floor),
  };
}

export function fits({ room }: Label, floor: Floor, isNew: boolean): boolean {
  const gapPt = isNew ? TAKE_GAP_PT : KEEP_GAP_PT;
  return (
    isInside(room, floor.edgePt - 2 * gapPt + 2) &&
    !floor.taken.some((other) =>
      touches(room, other, other.anchor === room.anchor ? 0 : gapPt),
    )
  );
}
