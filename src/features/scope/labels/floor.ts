import { isNoteworthy } from '../blips';
import { OBSERVER_DOT_PT } from '../dial';
import type { Plot } from '../plot';
import { polar, rotator } from '../projection';
import type { Point } from '../types';
import { type DriftOf, drifts } from './drift';
import type { Room } from './room';

interface Clutter {
  readonly room: Room;
  readonly cost: number;
}

/** What a label has to find room among, in screen space. */
export interface Floor {
  readonly edgePt: number;
  /** The bearing at the top of the screen. */
  readonly upDeg: number;
  /** Then a seat is judged by how it bears a turn, not by how long it lasts. */
  readonly isTurning: boolean;
  readonly onScreen: (point: Point) => Point;
  readonly driftOf: DriftOf;
  /** Never covered: the focus, notable blips, the observer, compass points, labels. */
  readonly taken: Room[];
  /** The long leaders of seated labels. */
  readonly stems: Room[];
  /** Where the labels still to be seated were last, by key. */
  readonly claims: Map<string, Room>;
  /** Covered only for want of better. */
  readonly clutter: () => readonly Clutter[];
  /** Too full for any seat to stay clear of blips, so none is sought. */
  readonly isPacked: boolean;
}

/** Dearer than any seat that hides no blip. */
export const HIDING_COST = 10;

const COSTS = {
  blip: HIDING_COST,
  notable: 2 * HIDING_COST,
  closest: 3,
  line: 0.25,
};
/** More, as over an air base, would leave no room for any label. */
const MOST_GUARDED = 6;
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
    ...[...trail, ...(course?.points ?? [])].filter((_, at) => at % 2 === 1),
  ];
}

export function floorOf(plot: Plot, upDeg: number, isTurning: boolean): Floor {
  const { blips, observer, course } = plot;
  const { sizePt, facePt, markScale } = plot.input.dial;
  const onScreen = rotator(-upDeg);
  const disc = (anchor: Point, radiusPt: number): Room => {
    const { x, y } = onScreen(anchor);
    return { x, y, halfWidthPt: 0, halfHeightPt: 0, radiusPt, anchor };
  };
  const edgePt = (facePt + sizePt / 2) / 2;
  const taken = [0, 90, 180, 270].map((deg) =>
    disc(polar(deg, edgePt), 7 * markScale),
  );
  taken.push(disc(observer, OBSERVER_DOT_PT * markScale));
  const guarded = blips.slice(0, MOST_GUARDED).filter(isNoteworthy);
  for (const blip of guarded) taken.push(disc(blip, blip.radiusPt));

  let clutter: Clutter[] | undefined;
  const gather = (): Clutter[] => [
    ...blips.map((blip) => ({
      room: disc(blip, blip.radiusPt * 0.85),
      cost: blip.member.standing === 'ordinary' ? COSTS.blip : COSTS.notable,
    })),
    { room: disc(observer, OBSERVER_DOT_PT * markScale - 1), cost: COSTS.blip },
    ...lineDots(plot).map((at) => ({ room: disc(at, 2), cost: COSTS.line })),
    ...(course?.closest
      ? [{ room: disc(course.closest, 4 * markScale), cost: COSTS.closest }]
      : []),
  ];
  return {
    edgePt,
    upDeg,
    isTurning,
    onScreen,
    driftOf: drifts(plot, onScreen),
    taken,
    stems: [],
    claims: new Map(),
    clutter: () => {
      clutter ??= gather();
      return clutter;
    },
    isPacked: plot.isPacked,
  };
}
