import type { Point } from '../types';

/** The screen space that a thing takes: a box, grown all round by a radius. */
export interface Room extends Point {
  readonly halfWidthPt: number;
  readonly halfHeightPt: number;
  readonly radiusPt: number;
  /** What it moves with. */
  readonly anchor: Point;
}

const STILL: Point = { x: 0, y: 0 };

/** Whether two rooms come within `gapPt`, once each has drifted so far. */
export function touches(
  a: Room,
  b: Room,
  gapPt: number,
  aDrift = STILL,
  bDrift = STILL,
): boolean {
  const reachPt = a.radiusPt + b.radiusPt + gapPt;
  const dx =
    Math.abs(a.x + aDrift.x - b.x - bDrift.x) - a.halfWidthPt - b.halfWidthPt;
  if (dx >= reachPt) return false;
  const dy =
    Math.abs(a.y + aDrift.y - b.y - bDrift.y) - a.halfHeightPt - b.halfHeightPt;
  if (dy >= reachPt) return false;
  return dx <= 0 || dy <= 0 || dx * dx + dy * dy < reachPt * reachPt;
}

export function isInside(room: Room, radiusPt: number, drift = STILL): boolean {
  const x = Math.abs(room.x + drift.x) + room.halfWidthPt;
  const y = Math.abs(room.y + drift.y) + room.halfHeightPt;
  return x * x + y * y <= radiusPt * radiusPt;
}

export function isWithin({ x, y }: Point, room: Room): boolean {
  return (
    Math.abs(x - room.x) <= room.halfWidthPt &&
    Math.abs(y - room.y) <= room.halfHeightPt
  );
}
