import { AHEAD_MS, type Blip, type BlipTest, speedOver } from './blips';
import { type Course, courseOf } from './course';
import { type Crowd, nextCrowd } from './crowd';
import { poseAt } from './easing';
import {
  callsForGlide,
  centredOn,
  type Glide,
  glidingTo,
  isOver,
  lensOn,
} from './lens';
import { apartPt, type Lens, projector } from './projection';
import { type Ring, ringsOf } from './rings';
import { isFading, nextRoster } from './roster';
import { type Trail, trailsOf } from './trails';
import type { Point, ScopeInput } from './types';

/** Everything that turns with the dial, north up. */
export interface Plot extends Crowd {
  readonly input: ScopeInput;
  readonly atMs: number;
  readonly lens: Lens;
  readonly glide: Glide | null;
  readonly focus: Blip | null;
  readonly observer: Point;
  /** In points a second. */
  readonly observerSpeed: number;
  readonly rings: readonly Ring[];
  readonly trails: readonly Trail[];
  readonly course: Course | null;
}

/** After a longer silence nothing is eased: the old picture means nothing. */
const PAUSE_MS = 5000;

function nextGlide(
  last: Plot | null,
  input: ScopeInput,
  nowMs: number,
): Glide | null {
  if (!last || input.isMotionReduced) return null;
  if (callsForGlide(last.input, input)) {
    return { from: last.lens, fromMs: nowMs };
  }
  return last.glide && !isOver(last.glide, nowMs) ? last.glide : null;
}

/** `staysActive` picks the blips of a packed sky that are plotted at each draw. */
export function nextPlot(
  last: Plot | null,
  input: ScopeInput,
  nowMs: number,
  staysActive: BlipTest,
): Plot {
  const { dial, viewpoint } = input;
  const elapsedMs = last ? Math.abs(nowMs - last.atMs) : 0;
  const isSameSky =
    last?.input === input &&
    !last.active.some(({ member }) => isFading(member));
  const roster = isSameSky
    ? last.roster
    : nextRoster(last?.roster ?? new Map(), input, nowMs, elapsedMs);
  const centre = roster.get(centredOn(input) ?? '');
  const lensAt = (atMs: number): Lens =>
    lensOn(centre ? poseAt(centre.eased, atMs) : viewpoint.spot, input);
  const glide = nextGlide(last, input, nowMs);
  const lens = glide ? glidingTo(lensAt(nowMs), glide, nowMs) : lensAt(nowMs);
  const project = projector(lens, dial.plotPt);
  const projectAhead = glide
    ? project
    : projector(lensAt(nowMs + AHEAD_MS), dial.plotPt);

  const isReframed =
    !last ||
    last.glide !== null ||
    last.input.zoom !== input.zoom ||
    last.input.dial !== dial ||
    elapsedMs > PAUSE_MS ||
    callsForGlide(last.input, input);
  const plotting = { nowMs, project, projectAhead };
  const crowd = nextCrowd(
    isReframed ? null : last,
    roster,
    input,
    plotting,
    staysActive,
  );
  const focus = crowd.active.find((blip) => blip.isFocus) ?? null;
  // At a lane's draw the trails of a packed sky rest; a blip hides its trail's lag.
  const keepsTrails =
    crowd.lanes.length > 0 &&
    crowd.drawCount % 2 === 0 &&
    last?.focus?.icao24 === focus?.icao24;
  const observer = project(viewpoint.spot);
  return {
    ...crowd,
    input,
    atMs: nowMs,
    lens,
    glide,
    focus,
    observer,
    observerSpeed: speedOver(apartPt(observer, projectAhead(viewpoint.spot))),
    rings: ringsOf(lens, input),
    trails: last && keepsTrails ? last.trails : trailsOf(crowd, plotting),
    course: focus && courseOf(focus, input, plotting),
  };
}
