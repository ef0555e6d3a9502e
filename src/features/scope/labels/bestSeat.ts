import { apartPt } from '../projection';
import { HORIZONS_S } from './drift';
import type { Floor } from './floor';
import type { Request } from './requests';
import { isInside, type Room, touches } from './room';
import { fits, type Label, labelAt, TAKE_GAP_PT } from './seating';

const EVICTION_COST = 15;
/** For a seat that is lost at once; less, the longer it lasts. */
const SHORT_LIFE_COST = 12;
/** For a seat with no room to spare, which is the last resort. */
const TIGHT_COST = 30;
const CROSSING_COST = 6;
/** Of a thing's cost, when it passes under the label at the first horizon. */
const LATER_COVER_SHARE = 0.4;
/** A move must save at least this. */
const WORTH_MOVING = 8;
/** Of a thing's cost, when a long leader crosses it or ends in a label beside it. */
const CONFUSION_SHARE = 0.35;
const BESIDE_PT = 8;

/** What the label hides, and what it might be taken to belong to. */
export function coverCost(
  { room, stem }: Label,
  floor: Floor,
  limit: number,
): number {
  let total = 0;
  for (const { room: other, cost } of floor.clutter()) {
    if (total >= limit) break;
    if (other.anchor === room.anchor) continue;
    if (touches(room, other, 0)) total += cost;
    else if (
      stem &&
      (touches(stem, other, 0) || touches(room, other, BESIDE_PT))
    ) {
      total += cost * CONFUSION_SHARE;
    }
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
    const meets = (other: Room): boolean =>
      touches(room, other, 0, own[step], driftOf(other.anchor)[step]);
    if (!isInside(room, edgePt, own[step]) || rivals.some(meets)) {
      return total + SHORT_LIFE_COST * (1 - step / HORIZONS_S.length);
    }
    for (const { room: other, cost } of passing) {
      if (meets(other)) total += (cost * LATER_COVER_SHARE) / (step + 1);
    }
  }
  return total;
}

/** Grows with how far the label would run into others as the dial turns. */
function turnCost({ room }: Label, floor: Floor): number {
  let shortPt = Math.hypot(room.x, room.y) + room.halfWidthPt - floor.edgePt;
  for (const rival of [...floor.taken, ...floor.claims.values()]) {
    if (rival.anchor === room.anchor) continue;
    const needPt =
      rival.radiusPt +
      Math.hypot(
        room.halfWidthPt + rival.halfWidthPt,
        room.halfHeightPt + rival.halfHeightPt,
      );
    shortPt = Math.max(shortPt, needPt - apartPt(room, rival));
  }
  return shortPt > 0 ? SHORT_LIFE_COST * Math.min(1, 0.5 + shortPt / 30) : 0;
}

/** Stops counting at `limit`, since a dearer seat has already lost. */
function costOf(label: Label, floor: Floor, limit: number): number {
  let total =
    label.request.seating.costAt(label.seatIndex) + crossingCost(label, floor);
  for (const claim of floor.claims.values()) {
    if (touches(label.room, claim, TAKE_GAP_PT)) total += EVICTION_COST;
  }
  total += coverCost(label, floor, limit - total);
  if (total >= limit) return total;
  return total + (floor.isTurning ? turnCost : futureCost)(label, floor);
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
  const { count, costAt } = request.seating;
  for (let index = 0; index < count && costAt(index) < least; index++) {
    const label = labelAt(request, index, floor);
    if (!fits(label, floor, false)) continue;
    const tightCost = fits(label, floor, true) ? 0 : TIGHT_COST;
    if (tightCost >= least) continue;
    const cost = tightCost + costOf(label, floor, least - tightCost);
    if (cost < least) [best, least] = [label, cost];
  }
  return best;
}
