import {
  AHEAD_MS,
  type Blip,
  crowdSizePt,
  PACKED,
  plotBlip,
  speedOver,
  withoutJump,
} from './blips';
import { type Course, courseOf } from './course';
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
import { nextRoster, type Roster } from './roster';
import { type Trail, trailsOf } from './trails';
import type { Point, ScopeInput } from './types';

/** Everything that turns with the dial, north up. */
export interface Plot {
  readonly input: ScopeInput;
  readonly atMs: number;
  readonly roster: Roster;
  readonly lens: Lens;
  readonly glide: Glide | null;
  readonly blips: readonly Blip[];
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

export function nextPlot(
  last: Plot | null,
  input: ScopeInput,
  nowMs: number,
): Plot {
  const { dial, viewpoint, focused, isGrey } = input;
  const elapsedMs = last ? Math.abs(nowMs - last.atMs) : 0;
  const roster = nextRoster(last?.roster ?? new Map(), input, nowMs, elapsedMs);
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
  const before = new Map<string, Blip>();
  if (!isReframed) for (const was of last.blips) before.set(was.icao24, was);

  const plotting = { nowMs, project, projectAhead };
  const crowdPt = crowdSizePt(roster.size, dial);
  const isSameSky = last?.input === input;
  // Joining the resting blips between sightings would redraw them all.
  const mayRest = roster.size > PACKED && !isSameSky;
  const blips: Blip[] = [];
  for (const [icao24, member] of roster) {
    const was = before.get(icao24);
    if (isSameSky && was?.isResting && was.member === member) {
      blips.push(was);
      continue;
    }
    const isFocus = icao24 === focused?.icao24;
    const blip = plotBlip(member, plotting, {
      dial,
      crowdPt,
      isFocus,
      isGrey,
      mayRest,
    });
    blips.push(withoutJump(blip, was));
  }
  const focus = blips.find((blip) => blip.isFocus) ?? null;
  const observer = project(viewpoint.spot);
  return {
    input,
    atMs: nowMs,
    roster,
    lens,
    glide,
    blips,
    focus,
    observer,
    observerSpeed: speedOver(apartPt(observer, projectAhead(viewpoint.spot))),
    rings: ringsOf(lens, input),
    trails: trailsOf(blips, plotting),
    course: focus && courseOf(last?.course ?? null, focus, viewpoint, plotting),
  };
}
