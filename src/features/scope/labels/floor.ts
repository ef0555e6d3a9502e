import { OBSERVER_DOT_PT } from '../dial';
import type { Plot } from '../plot';
import { rotator } from '../projection';
import type { MovingPoint, Point } from '../types';
import { disc, type Room } from './room';
import type { Floor } from './seating';

export interface OpenFloor extends Floor {
  readonly taken: Room[];
  readonly claims: Map<string, Room>;
}

const LINE_COST = 0.12;
const SIGHT_LINE_SHARES = [0.15, 0.3, 0.45, 0.6, 0.75, 0.9];

/** The focus's lines, as dots that a label would rather not hide. */
function lineDots({ focus, observer, course, trails }: Plot): Point[] {
  if (!focus) return [];
  const trail = trails.find(({ blip }) => blip.isFocus)?.points ?? [];
  return [
    ...SIGHT_LINE_SHARES.map((share) => ({
      x: observer.x + (focus.x - observer.x) * share,
      y: observer.y + (focus.y - observer.y) * share,
    })),
    ...[...trail, ...(course?.points ?? [])].filter((_, at) => at % 2 === 0),
  ];
}

export function floorOf(plot: Plot, upDeg: number): OpenFloor {
  const { facePt, markScale } = plot.input.dial;
  const turn = rotator(-upDeg);
  const onScreen = (point: MovingPoint): MovingPoint => {
    const at = turn(point);
    const pace = turn({ x: point.vx, y: point.vy });
    return { x: at.x, y: at.y, vx: pace.x, vy: pace.y };
  };
  const dot = ({ x, y }: Point, radiusPt: number): Room =>
    disc(onScreen({ x, y, vx: 0, vy: 0 }), radiusPt * markScale);

  const taken = [disc(onScreen(plot.observer), OBSERVER_DOT_PT * markScale)];
  if (plot.focus) taken.push(disc(onScreen(plot.focus), plot.focus.radiusPt));

  // Most frames move no label, and never ask.
  let clutter: ReturnType<Floor['clutter']> | undefined;
  const gather = (): ReturnType<Floor['clutter']> => [
    ...plot.blips.map((blip) => ({
      room: disc(onScreen(blip), blip.radiusPt * 0.85),
      cost: blip.member.standing === 'ordinary' ? 1.5 : 5,
    })),
    ...lineDots(plot).map((at) => ({ room: dot(at, 2), cost: LINE_COST })),
    ...(plot.course?.closest
      ? [{ room: dot(plot.course.closest, 4), cost: 1.5 }]
      : []),
  ];
  return {
    facePt,
    onScreen,
    taken,
    claims: new Map(),
    clutter: () => {
      clutter ??= gather();
      return clutter;
    },
  };
}
