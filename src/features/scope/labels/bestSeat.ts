import { HORIZONS_S } from './drift';
import type { Floor } from './floor';
import type { Request } from './requests';
import { isInside, type Room, touches } from './room';
import { fits, type Label, labelAt, TAKE_GAP_PT } from './seating';

const EVICTION_COST = 15;
/** For a seat that is lost at once; less, the longer it lasts. */
const SHORT_LIFE_COST = 8;
const CROSSING_COST = 6;
/** Of a thing's cost, when it passes under the label at the first horizon. */
const LATER_COVER_SHARE = 0.25;
/** A move must save at least this. */
const WORTH_MOVING = 2;

/** What the label hides, and what its leader might be taken to point at. */
export function coverCost(
  { room, stem }: Label,
  floor: Floor,
  limit: number,
): number {
  let total = 0;
  for (const { room: other, cost } of floor.clutter()) {
    if (total >= limit) break;
    if (other.anchor === room.anchor) continue;
    if (touches(room, other, 0) || (stem && touches(stem, other, 0)))
      total += cost;
  }
  return total;
}

function crossingCost({ room, stem }: Label, floor: Floor): number {
  const crosses = (other: Room): boolean =>
    stem !== null && other.anchor !== room.anchor && touches(stem, other, 0);
  const isCrossed =
    floor.stems.some((other) => touches(room, other, 0)) ||
    floor.taken.some(crosses) ||
    [...floor.claims.values()].some(crosses);
  return isCrossed ? CROSSING_COST : 0;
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
      if (meets(other, 0)) total += (cost * LATER_COVER_SHARE) / (step + 1);
    }
  }
  return total;
}

/** Stops counting at `limit`, since a dearer seat has already lost. */
function costOf(label: Label, floor: Floor, limit: number): number {
  let total = label.seat.cost + crossingCost(label, floor);
  for (const claim of floor.claims.values()) {
    if (touches(label.room, claim, TAKE_GAP_PT)) total += EVICTION_COST;
  }
  total += coverCost(label, floor, limit - total);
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
