import { polar } from '../projection';
import { HORIZONS_S } from './drift';
import type { Floor } from './floor';
import type { Request, Seat } from './requests';
import { isInside, type Room, touches } from './room';

export interface Label {
  readonly key: string;
  readonly request: Request;
  readonly seatIndex: number;
  readonly seat: Seat;
  readonly room: Room;
}

const KEEP_GAP_PT = 1;
/** Wider than the gap that keeps a seat, so that a new seat is not lost at once. */
const TAKE_GAP_PT = 3;
const EVICTION_COST = 15;
/** For a seat that is lost at once; less, the longer it lasts. */
const SHORT_LIFE_COST = 8;
const LATER_COVER_SHARE = 0.07;
/** A move must save at least this. */
const WORTH_MOVING = 2;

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
  return { key: request.key, request, seatIndex, seat, room };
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

/** What the label hides, and half of what its leader crosses. */
export function coverCost({ room, seat }: Label, floor: Floor): number {
  const { leader, offset } = seat;
  const middle =
    leader && polar(leader.bearingDeg, (leader.fromPt + leader.toPt) / 2);
  const stem = leader &&
    middle && {
      ...room,
      x: room.x - offset.x + middle.x,
      y: room.y - offset.y + middle.y,
      halfWidthPt: 0,
      halfHeightPt: 0,
      radiusPt: (leader.toPt - leader.fromPt) / 4,
    };
  const nearPt = Math.abs(offset.y) + 3 * room.halfHeightPt;
  let total = 0;
  for (const { room: other, cost } of floor.clutter()) {
    if (Math.abs(other.y - room.y) > nearPt || other.anchor === room.anchor)
      continue;
    if (touches(room, other, 0)) total += cost;
    else if (stem && touches(stem, other, 0)) total += cost / 2;
  }
  return total;
}

/** Grows as the seat is lost sooner, and with what passes under it until then. */
function futureCost({ room }: Label, floor: Floor): number {
  const { driftOf, edgePt } = floor;
  const rivals = [...floor.taken, ...floor.claims.values()].filter(
    ({ anchor }) => anchor !== room.anchor,
  );
  const passing = floor.isPacked ? [] : floor.clutter();
  const own = driftOf(room.anchor);
  let total = 0;
  for (let step = 0; step < HORIZONS_S.length; step++) {
    const meets = (other: Room, gapPt: number): boolean =>
      touches(room, other, gapPt, own[step], driftOf(other.anchor)[step]);
    if (
      !isInside(room, edgePt, own[step]) ||
      rivals.some((rival) => meets(rival, TAKE_GAP_PT))
    ) {
      return total + SHORT_LIFE_COST * (1 - step / HORIZONS_S.length);
    }
    for (const { room: other, cost } of passing) {
      if (meets(other, 0)) total += cost * LATER_COVER_SHARE;
    }
  }
  return total;
}

/** Stops counting at `limit`, since a dearer seat has already lost. */
function costOf(label: Label, floor: Floor, limit: number): number {
  let total = label.seat.cost + coverCost(label, floor);
  for (const claim of floor.claims.values()) {
    if (touches(label.room, claim, TAKE_GAP_PT)) total += EVICTION_COST;
  }
  return total >= limit ? total : total + futureCost(label, floor);
}

/** The cheapest seat under `limit`. The one it `held` wins unless clearly worse. */
export function bestSeat(
  request: Request,
  held: Label | null,
  floor: Floor,
  limit: number,
): Label | null {
  let best = held;
  let least = held
    ? Math.min(
        limit,
        costOf(held, floor, Number.POSITIVE_INFINITY) - WORTH_MOVING,
      )
    : limit;
  for (let index = 0; index < request.seatCount; index++) {
    const label = labelAt(request, index, floor);
    if (label.seat.cost >= least || !fits(label, floor, true)) continue;
    const cost = costOf(label, floor, least);
    if (cost < least) [best, least] = [label, cost];
  }
  return best;
}
