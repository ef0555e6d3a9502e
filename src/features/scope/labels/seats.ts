import { polar, rotator } from '../projection';
import type { Point } from '../types';

/** Where a label sits, north up. */
export interface Seat {
  /** What the label moves with. */
  readonly anchor: Point;
  /** The label stays upright by turning about this point. */
  readonly middle: Point;
  readonly leader: readonly [from: Point, to: Point] | null;
  readonly isFar: boolean;
  /** Whether it is left of its anchor on screen (−1), right (1) or neither. */
  readonly lean: -1 | 0 | 1;
}

/** The seats for one label, best first. */
export interface Seating {
  readonly count: number;
  /** How much worse than the best a seat reads. */
  readonly costAt: (index: number) => number;
  /** `shift` is how far the label has yielded from the seat, north up. */
  readonly seatAt: (index: number, upDeg: number, shift: Point) => Seat;
}

export interface Size {
  readonly widthPt: number;
  readonly heightPt: number;
}

/** Compass sides, so that a turn of the dial carries all labels round together. */
const SIDES_DEG = [90, 270, 60, 120, 300, 240, 30, 150, 330, 210, 180, 0];
const LEADERS_PT = [5, 15, 27, 41, 57];
const SHORTEST_LEADER_PT = 3;
const FAR_LEADER_PT = 12;
/** A label's corners are round, and a leader ends a little inside them. */
const CORNER_PT = 1.5;

/** From south-southeast outward both ways, so that the labels line up when they can. */
const RING_SEATS_DEG = Array.from(
  { length: 24 },
  (_, index) => 150 + Math.ceil(index / 2) * (index % 2 ? 15 : -15),
);

/** The middle of a box that lies toward `way` and is `gapPt` from the origin. */
function boxToward(way: Point, half: Point, gapPt: number): Point {
  const length = Math.sqrt(way.x * way.x + way.y * way.y);
  const across = Math.abs(way.x) / length;
  const down = Math.abs(way.y) / length;
  let outPt: number;
  if ((half.x + gapPt) * down <= half.y * across) {
    outPt = (half.x + gapPt) / across;
  } else if ((half.y + gapPt) * across <= half.x * down) {
    outPt = (half.y + gapPt) / down;
  } else {
    const asidePt = across * half.y - down * half.x;
    outPt =
      across * half.x + down * half.y + Math.sqrt(gapPt ** 2 - asidePt ** 2);
  }
  return { x: (way.x * outPt) / length, y: (way.y * outPt) / length };
}

function nearestPointOf({ x, y }: Point, half: Point): Point {
  return {
    x: Math.sign(x) * Math.max(0, Math.abs(x) - half.x),
    y: Math.sign(y) * Math.max(0, Math.abs(y) - half.y),
  };
}

function tierOf(index: number): number {
  return Math.floor(index / SIDES_DEG.length);
}

function costAround(index: number): number {
  return (index % SIDES_DEG.length) * 0.015 + tierOf(index) ** 2 * 0.6;
}

export function seatsAround(
  anchor: Point,
  radiusPt: number,
  { widthPt, heightPt }: Size,
  markScale: number,
): Seating {
  const half = { x: widthPt / 2 - CORNER_PT, y: heightPt / 2 - CORNER_PT };
  const gapOf = (leaderPt = 0): number =>
    radiusPt + CORNER_PT + leaderPt * markScale;
  const seatAt: Seating['seatAt'] = (index, upDeg, shift) => {
    const way = polar((SIDES_DEG[index % SIDES_DEG.length] ?? 0) - upDeg, 1);
    const home = boxToward(way, half, gapOf(LEADERS_PT[tierOf(index)]));
    const aside = rotator(-upDeg)(shift);
    const pushed = { x: home.x + aside.x, y: home.y + aside.y };
    // Pushed toward its own blip, it goes round it.
    const pushedTip = nearestPointOf(pushed, half);
    const pushedPt = Math.sqrt(pushedTip.x ** 2 + pushedTip.y ** 2);
    const gapPt = Math.max(pushedPt, gapOf(SHORTEST_LEADER_PT));
    const middle = gapPt > pushedPt ? boxToward(pushed, half, gapPt) : pushed;
    const tip = nearestPointOf(middle, half);
    const turn = rotator(upDeg);
    const northUp = (point: Point, share = 1): Point => {
      const { x, y } = turn(point);
      return { x: anchor.x + x * share, y: anchor.y + y * share };
    };
    return {
      anchor,
      middle: northUp(middle),
      leader: [northUp(tip, radiusPt / gapPt), northUp(tip)],
      isFar: gapPt > gapOf(FAR_LEADER_PT),
      lean: Math.abs(way.x) < 0.25 ? 0 : way.x < 0 ? -1 : 1,
    };
  };
  const count = SIDES_DEG.length * LEADERS_PT.length;
  return { count, costAt: costAround, seatAt };
}

export function seatsAlong(radiusPt: number): Seating {
  return {
    count: RING_SEATS_DEG.length,
    costAt: (index) => Math.sqrt(index) * 0.6,
    seatAt: (index, _upDeg, shift) => {
      const home = polar(RING_SEATS_DEG[index] ?? 0, radiusPt);
      const x = home.x + shift.x;
      const y = home.y + shift.y;
      const share = radiusPt / Math.sqrt(x * x + y * y);
      const middle = { x: x * share, y: y * share };
      return { anchor: middle, middle, leader: null, isFar: false, lean: 0 };
    },
  };
}
