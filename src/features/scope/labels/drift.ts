import type { LatLon } from '../../../shared/geo/sphere';
import { forecastAt } from '../../traffic/predict';
import type { Blip } from '../blips';
import { centredOn, lensOn } from '../lens';
import type { Plot } from '../plot';
import { type Project, projector } from '../projection';
import type { Member } from '../roster';
import type { Point } from '../types';

/** A seat is judged now and at each of these times, so that it lasts. */
export const HORIZONS_S = [4, 9, 15, 22, 30, 40];

/** How far an anchor will have moved on screen at each horizon; empty if fixed. */
export type DriftOf = (anchor: Point | Blip) => readonly Point[];

/** Worked out only for what is asked about: most frames move no label. */
export function drifts(plot: Plot, onScreen: (point: Point) => Point): DriftOf {
  const { input, roster, observer, atMs } = plot;
  const { spot } = input.viewpoint;
  const placeOf = (member: Member | undefined, aheadS: number): LatLon =>
    member ? forecastAt(member.eased.track, atMs, aheadS) : spot;
  const centre = roster.get(centredOn(input) ?? '');
  let lenses: { aheadS: number; project: Project }[] | undefined;
  const known = new Map<Point, readonly Point[]>();

  return (anchor) => {
    const member = 'member' in anchor ? anchor.member : undefined;
    if (!member && anchor !== observer) return [];
    lenses ??= HORIZONS_S.map((aheadS) => ({
      aheadS,
      project: projector(
        lensOn(placeOf(centre, aheadS), input),
        input.dial.plotPt,
      ),
    }));
    const drift =
      known.get(anchor) ??
      lenses.map(({ aheadS, project }) => {
        const { x, y } = project(placeOf(member, aheadS));
        return onScreen({ x: x - anchor.x, y: y - anchor.y });
      });
    known.set(anchor, drift);
    return drift;
  };
}
