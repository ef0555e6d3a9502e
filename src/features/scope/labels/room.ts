import type { MovingPoint, Point } from '../types';

/** The screen space that a thing takes: a box, grown all round by a radius. */
export interface Room extends MovingPoint {
  readonly halfWidthPt: number;
  readonly halfHeightPt: number;
  readonly radiusPt: number;
}

export function disc({ x, y, vx, vy }: MovingPoint, radiusPt: number): Room {
  return { x, y, vx, vy, halfWidthPt: 0, halfHeightPt: 0, radiusPt };
}

/** Whether two rooms come within `gapPt` of each other, `aheadS` from now. */
export function touches(a: Room, b: Room, gapPt: number, aheadS = 0): boolean {
  const reachPt = a.radiusPt + b.radiusPt + gapPt;
  const dx =
    Math.abs(a.x - b.x + (a.vx - b.vx) * aheadS) -
    a.halfWidthPt -
    b.halfWidthPt;
  if (dx >= reachPt) return false;
  const dy =
    Math.abs(a.y - b.y + (a.vy - b.vy) * aheadS) -
    a.halfHeightPt -
    b.halfHeightPt;
  if (dy >= reachPt) return false;
  return dx <= 0 || dy <= 0 || dx * dx + dy * dy < reachPt * reachPt;
}

export function isOnFace(room: Room, facePt: number, aheadS = 0): boolean {
  const x = Math.abs(room.x + room.vx * aheadS) + room.halfWidthPt;
  const y = Math.abs(room.y + room.vy * aheadS) + room.halfHeightPt;
  return x * x + y * y <= facePt * facePt;
}

export function isWithin({ x, y }: Point, room: Room): boolean {
  return (
    Math.abs(x - room.x) <= room.halfWidthPt &&
    Math.abs(y - room.y) <= room.halfHeightPt
  );
}
