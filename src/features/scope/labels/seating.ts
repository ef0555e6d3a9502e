import type { MovingPoint } from '../types';
import type { Request, Seat } from './requests';
import { isOnFace, type Room, touches } from './room';

export interface Label {
  readonly key: string;
  readonly request: Request;
  readonly seatIndex: number;
  readonly seat: Seat;
  readonly room: Room;
}

/** What a label remembers between frames, shown or not. */
export interface Tenure {
  readonly seatIndex: number | null;
  readonly isShown: boolean;
  /** Until then it stays as it is, unless something runs into it. */
  readonly reviewAtMs: number;
}

export interface Floor {
  readonly facePt: number;
  readonly onScreen: (point: MovingPoint) => MovingPoint;
  /** Never covered: the focus, the observer and the labels seated so far. */
  readonly taken: readonly Room[];
  /** Where the labels still to be seated were last, by key. */
  readonly claims: ReadonlyMap<string, Room>;
  /** Covered only for want of better, each at its own cost. */
  readonly clutter: () => readonly { room: Room; cost: number }[];
}

const KEEP_GAP_PT = 1.5;
/** Wider than the gap that keeps a seat, so that a new seat lasts. */
const TAKE_GAP_PT = 4;
const LOOKS_AHEAD_S = [6, 15];
const EVICTION_COST = 6;
/** A move must save at least this: about one covered blip. */
const WORTH_MOVING = 0.9;

export function labelAt(
  request: Request,
  seatIndex: number,
  onScreen: Floor['onScreen'],
): Label {
  const seat = request.seatAt(seatIndex);
  const { x, y, vx, vy } = onScreen(seat.anchor);
  const room = {
    x: x + seat.offset.x,
    y: y + seat.offset.y,
    vx,
    vy,
    halfWidthPt: request.widthPt / 2,
    halfHeightPt: request.heightPt / 2,
    radiusPt: 0,
  };
  return { key: request.key, request, seatIndex, seat, room };
}

export function fits({ room }: Label, floor: Floor, isNew: boolean): boolean {
  const gapPt = isNew ? TAKE_GAP_PT : KEEP_GAP_PT;
  return (
    isOnFace(room, floor.facePt - gapPt + TAKE_GAP_PT) &&
    !floor.taken.some((other) =>
      touches(room, other, other.radiusPt > 0 ? gapPt / 4 : gapPt),
    )
  );
}

export function coverCost({ room }: Label, floor: Floor): number {
  let total = 0;
  for (const { room: other, cost } of floor.clutter()) {
    if (touches(room, other, 0)) total += cost;
  }
  return total;
}

function fullCost(label: Label, floor: Floor): number {
  const { room, seat } = label;
  let total = seat.cost + coverCost(label, floor);
  for (const other of floor.claims.values()) {
    if (touches(room, other, TAKE_GAP_PT)) total += EVICTION_COST;
  }
  for (const aheadS of LOOKS_AHEAD_S) {
    if (!isOnFace(room, floor.facePt, aheadS)) total += 0.5;
    for (const other of [...floor.taken, ...floor.claims.values()]) {
      if (touches(room, other, KEEP_GAP_PT, aheadS)) total += 0.4;
    }
    for (const { room: other, cost } of floor.clutter()) {
      if (touches(room, other, 2, aheadS)) total += cost / 4;
    }
  }
  return total;
}

/** The cheapest seat that fits. The one it `held` wins unless clearly worse. */
export function bestSeat(
  request: Request,
  held: Label | null,
  floor: Floor,
): Label | null {
  let best = held;
  let least = held
    ? fullCost(held, floor) - WORTH_MOVING
    : Number.POSITIVE_INFINITY;
  for (let index = 0; index < request.seatCount; index++) {
    const label = labelAt(request, index, floor.onScreen);
    if (label.seat.cost >= least || !fits(label, floor, true)) continue;
    const cost = fullCost(label, floor);
    if (cost < least) [best, least] = [label, cost];
  }
  return best;
}
