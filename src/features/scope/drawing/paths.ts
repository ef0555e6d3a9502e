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

/** In square points. */
const SMALLEST_CORNER = 0.4;

/** Drops the corners that are too small to see, least first (Visvalingam). */
function simplified(corners: readonly Point[]): readonly Point[] {
  const areas = corners.map((at, index) => {
    const [a, b] = [corners[index - 1], corners[index + 1]];
    if (!a || !b) return Number.POSITIVE_INFINITY;
    return (
      Math.abs((a.x - at.x) * (b.y - at.y) - (b.x - at.x) * (a.y - at.y)) / 2
    );
  });
  const least = Math.min(...areas);
  if (least >= SMALLEST_CORNER) return corners;
  return simplified(
    corners.filter((_, index) => index !== areas.indexOf(least)),
  );
}

/** As short as SVG allows after another number, since each draw parses it again. */
function terse(value: number): string {
  const text = String(tenths(value)).replace(/\b0\./, '.');
  return text.startsWith('-') ? text : ` ${text}`;
}

function trace(half: Half, turnDeg: number, sizePt: number): string {
  const turn = rotator(turnDeg);
  const corners: Point[] = [];
  for (let index = 0; index < half.length; index += 2) {
    const [x = 0, y = 0] = half.slice(index, index + 2);
    corners.push({ x: (x * sizePt) / 10, y: (y * sizePt) / 10 });
  }
  const right = simplified(corners);
  const left = right.slice(1, -1).map(({ x, y }) => ({ x: -x, y }));
  let pen = { x: 0, y: 0 };
  const steps = [...right, ...left.reverse()].flatMap((corner) => {
    const { x, y } = turn(corner);
    const from = pen;
    pen = { x: tenths(x), y: tenths(y) };
    return [pen.x - from.x, pen.y - from.y].map(terse);
  });
  // Joined, the text is flat; V8 would walk a concatenation at each draw.
  return ['m', ...steps, 'z'].join('');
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
