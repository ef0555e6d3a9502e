import { polar } from '../projection';
import type { Point } from '../types';
import type { Floor } from './floor';
import type { Request, Seat } from './requests';
import { isInside, type Room, touches } from './room';

export interface Label {
  readonly key: string;
  readonly request: Request;
  readonly seatIndex: number;
  readonly seat: Seat;
  readonly room: Room;
  /** The room of a long leader. */
  readonly stem: Room | null;
}

const KEEP_GAP_PT = 1;
/** Wider than the gap that keeps a seat, so that a new seat is not lost at once. */
export const TAKE_GAP_PT = 3;

function stemOf({ leader, anchor }: Seat, from: Point): Room | null {
  if (!leader?.isLong) return null;
  const { bearingDeg, fromPt, toPt } = leader;
  const middle = polar(bearingDeg, (fromPt + toPt) / 2);
  const half = polar(bearingDeg, (toPt - fromPt) * 0.35);
  return {
    x: from.x + middle.x,
    y: from.y + middle.y,
    halfWidthPt: Math.abs(half.x),
    halfHeightPt: Math.abs(half.y),
    radiusPt: 0,
    anchor,
  };
}

export function labelAt(
  request: Request,
  seatIndex: number,
  floor: Floor,
): Label {
  const seat = request.seatAt(seatIndex);
  const { x, y } = floor.onScreen(seat.anchor);
  const room = {
    x: x + seat.offset.x,
    y: y + seat.offset.y,
    halfWidthPt: request.widthPt / 2,
    halfHeightPt: request.heightPt / 2,
    radiusPt: 0,
    anchor: seat.anchor,
  };
  return {
    key: request.key,
    request,
    seatIndex,
    seat,
    room,
    stem: stemOf(seat, { x, y }),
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
