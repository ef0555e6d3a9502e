import { LONGEST_STEP_PT } from '../blips';
import { rotator } from '../projection';
import type { Point } from '../types';
import { type Floor, HIDING_COST } from './floor';
import { farthestCorner, pushFrom, type Room, STILL } from './room';
import { fits, type Label, labelAt } from './seating';

/** A label starts to yield this far from another, and a little nearer to a blip. */
const MARGIN_PT = 3;
const BLIP_MARGIN_PT = 2;
const RETURN_STEP_PT = 0.3;
/** Any farther, and it would be on another side. */
const FARTHEST_PT = 24;

interface Pressure {
  x: number;
  y: number;
  /** How far into its margin things reach, summed. */
  depthPt: number;
}

function pressureOn({ room }: Label, floor: Floor): Pressure {
  const sum = { x: 0, y: 0, depthPt: 0 };
  const add = (push: Point | null): void => {
    if (!push) return;
    sum.x += push.x;
    sum.y += push.y;
    sum.depthPt += Math.hypot(push.x, push.y);
  };
  const press = (other: Room, marginPt: number): void => {
    if (other.anchor !== room.anchor) add(pushFrom(other, room, marginPt));
  };
  for (const other of floor.taken) press(other, MARGIN_PT);
  for (const other of floor.claims.values()) press(other, MARGIN_PT);
  if (!floor.isPacked) {
    for (const { room: other, cost } of floor.clutter()) {
      if (cost >= HIDING_COST) press(other, BLIP_MARGIN_PT);
    }
  }
  const corner = farthestCorner(room);
  const outPt = Math.hypot(corner.x, corner.y);
  const overShare = (outPt + MARGIN_PT - floor.edgePt) / outPt;
  if (overShare > 0)
    add({ x: -corner.x * overShare, y: -corner.y * overShare });
  return sum;
}

/** A step back toward the seat, if nothing presses there either. */
function returning(label: Label, floor: Floor): Label {
  const { x, y } = label.shift;
  const left = 1 - RETURN_STEP_PT / Math.hypot(x, y);
  const shift = left > 0 ? { x: x * left, y: y * left } : STILL;
  const slid = labelAt(label.request, label.seatIndex, floor, shift);
  return pressureOn(slid, floor).depthPt === 0 && fits(slid, floor, false)
    ? slid
    : label;
}

/** Slides a label a little away from what closes in, so that it keeps its side. */
export function yielding(label: Label, floor: Floor): Label {
  const pressure = pressureOn(label, floor);
  if (pressure.depthPt === 0 && label.shift !== STILL && !floor.isTurning) {
    return returning(label, floor);
  }
  const pushPt = Math.hypot(pressure.x, pressure.y);
  if (pushPt < 0.2) return label;
  const share = Math.min(1, LONGEST_STEP_PT / pushPt);
  const push = rotator(floor.upDeg)(pressure);
  const x = label.shift.x + push.x * share;
  const y = label.shift.y + push.y * share;
  const kept = Math.min(1, FARTHEST_PT / Math.hypot(x, y));
  const shift = { x: x * kept, y: y * kept };
  const slid = labelAt(label.request, label.seatIndex, floor, shift);
  return fits(slid, floor, false) &&
    pressureOn(slid, floor).depthPt < pressure.depthPt
    ? slid
    : label;
}
