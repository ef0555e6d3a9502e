import { wrapDeg } from '../../../shared/geo/angles';
import { polar, rotator } from '../projection';
import type { Point } from '../types';
import type { Half } from './outlines';

function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

function pair({ x, y }: Point): string {
  return `${tenths(x)} ${tenths(y)}`;
}

export function linePath(points: readonly Point[]): string {
  return points.length < 2 ? '' : `M${points.map(pair).join('L')}`;
}

export function circlePath({ x, y }: Point, radiusPt: number): string {
  const r = tenths(radiusPt);
  const half = `a${r} ${r} 0 1 0 `;
  return `M${pair({ x: x - r, y })}${half}${2 * r} 0${half}${-2 * r} 0z`;
}

/** A slice from the centre, clockwise and under 180°. */
export function wedgePath(
  fromDeg: number,
  toDeg: number,
  radiusPt: number,
): string {
  const r = tenths(radiusPt);
  return `M0 0L${pair(polar(fromDeg, r))}A${r} ${r} 0 0 1 ${pair(polar(toDeg, r))}z`;
}

function trace(half: Half, turnDeg: number, sizePt: number): string {
  const turn = rotator(turnDeg);
  const right: Point[] = [];
  for (let index = 0; index < half.length; index += 2) {
    const [x = 0, y = 0] = half.slice(index, index + 2);
    right.push({ x: (x * sizePt) / 10, y: (y * sizePt) / 10 });
  }
  const left = right.slice(1, -1).map(({ x, y }) => ({ x: -x, y }));
  let pen = { x: 0, y: 0 };
  const steps = [...right, ...left.reverse()].map((corner) => {
    const { x, y } = turn(corner);
    const from = pen;
    pen = { x: tenths(x), y: tenths(y) };
    return pair({ x: pen.x - from.x, y: pen.y - from.y });
  });
  return `m${steps.join(' ')}z`;
}

const TURN_STEP_DEG = 2;
const MOST_TRACED = 1000;
const traced = new Map<Half, Map<number, string>>();

/** Outlines are relative and remembered, so a draw writes one pair for each. */
export function outlinePath(
  half: Half,
  at: Point,
  pointingDeg: number,
  sizePt: number,
): string {
  const turnDeg =
    (Math.round(wrapDeg(pointingDeg) / TURN_STEP_DEG) * TURN_STEP_DEG) % 360;
  const key = Math.round(sizePt * 100) * 360 + turnDeg;
  let known = traced.get(half);
  if (!known || known.size >= MOST_TRACED) {
    known = new Map();
    traced.set(half, known);
  }
  let outline = known.get(key);
  if (outline === undefined) {
    outline = trace(half, turnDeg, sizePt);
    known.set(key, outline);
  }
  return `M${pair(at)}${outline}`;
}
