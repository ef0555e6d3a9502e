import type { Point } from '../types';

/** The screen space that a thing takes: a box, grown all round by a radius. */
export interface Room extends Point {
  readonly halfWidthPt: number;
  readonly halfHeightPt: number;
  readonly radiusPt: number;
  /** What it moves with. */
  readonly anchor: Point;
}

export const STILL: Point = { x: 0, y: 0 };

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

/** The shortest move that takes `room` to `gapPt` from `other`; null if it is clear. */
export function pushFrom(other: Room, room: Room, gapPt: number): Point | null {
  if (!touches(room, other, gapPt)) return null;
  const reachPt = room.radiusPt + other.radiusPt + gapPt;
  const [wayX, wayY] = [room.x < other.x ? -1 : 1, room.y < other.y ? -1 : 1];
  const dx = Math.abs(room.x - other.x) - room.halfWidthPt - other.halfWidthPt;
  const dy =
    Math.abs(room.y - other.y) - room.halfHeightPt - other.halfHeightPt;
  if (dx > 0 && dy > 0) {
    const share = reachPt / Math.hypot(dx, dy) - 1;
    return { x: wayX * dx * share, y: wayY * dy * share };
  }
  return dx > dy
    ? { x: wayX * (reachPt - dx), y: 0 }
    : { x: 0, y: wayY * (reachPt - dy) };
}

export function farthestCorner({
  x,
  y,
  halfWidthPt,
  halfHeightPt,
}: Room): Point {
  return {
    x: x < 0 ? x - halfWidthPt : x + halfWidthPt,
    y: y < 0 ? y - halfHeightPt : y + halfHeightPt,
  };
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
