import { clamp } from '../../shared/clamp';
import { RAD_PER_DEG, signedDeg } from '../../shared/geo/angles';
import { type Dial, FOCUS_RING_PT } from './dial';
import { poseAt } from './easing';
import { apartPt, type Project } from './projection';
import type { Member } from './roster';
import type { Point } from './types';

export interface Blip extends Point {
  readonly icao24: string;
  readonly member: Member;
  readonly pointingDeg: number | null;
  /** Half the length of an airliner's silhouette. */
  readonly sizePt: number;
  /** Holds the silhouette and whatever frames it. */
  readonly radiusPt: number;
  readonly isFocus: boolean;
  readonly isStale: boolean;
  /** Of its fastest part, in points a second. */
  readonly speed: number;
  /** Slow, in a packed sky: it moves once for each sighting, at no cost between. */
  readonly isResting: boolean;
}

/** The lens now and a moment later, to tell how fast things cross the dial. */
export interface Plotting {
  readonly nowMs: number;
  readonly project: Project;
  readonly projectAhead: Project;
}

interface Dress {
  readonly dial: Dial;
  readonly crowdPt: number;
  readonly isFocus: boolean;
  readonly isGrey: boolean;
  readonly mayRest: boolean;
}

export const AHEAD_MS = 250;
/** With more blips than this, none can be kept clear of the others. */
export const PACKED = 80;

const FRAME_PER_SIZE = 1.75;
const LONGEST_STEP_PT = 1.45;
const CATCH_UP_S = 0.3;
const SLOW_PT_PER_S = 1.1;
const STALE_MS = 30_000;

/** Silhouettes shrink as the sky fills, so that a crowd stays countable. */
export function crowdSizePt(count: number, { markScale }: Dial): number {
  const shrink = clamp((12 / count) ** 0.26, 0.45, 1);
  return Math.round(9.5 * shrink * markScale * 4) / 4;
}

export function speedOver(movedPt: number): number {
  return (movedPt * 1000) / AHEAD_MS;
}

export function plotBlip(
  member: Member,
  { nowMs, project, projectAhead }: Plotting,
  { dial, crowdPt, isFocus, isGrey, mayRest }: Dress,
): Blip {
  const pose = poseAt(member.eased, nowMs);
  const ahead = poseAt(member.eased, nowMs + AHEAD_MS);
  const at = project(pose);
  const isFramed = member.standing !== 'ordinary';
  const ownPt = isFramed ? 7 * dial.markScale : crowdPt;
  const sizePt = isFocus && !isFramed ? 11 * dial.markScale : ownPt;
  const turnDeg = signedDeg((ahead.pointingDeg ?? 0) - (pose.pointingDeg ?? 0));
  const tipPt = Math.abs(turnDeg) * RAD_PER_DEG * sizePt;
  const speed = speedOver(Math.max(apartPt(at, projectAhead(ahead)), tipPt));
  return {
    icao24: member.sighting.icao24,
    member,
    x: at.x,
    y: at.y,
    pointingDeg: pose.pointingDeg,
    sizePt,
    radiusPt: isFocus
      ? FOCUS_RING_PT * dial.markScale
      : sizePt * (isFramed ? FRAME_PER_SIZE : 1),
    isFocus,
    isStale: isGrey || nowMs - member.eased.track.fixAtMs > STALE_MS,
    speed,
    isResting: mayRest && speed < SLOW_PT_PER_S && !isFocus,
  };
}

/** A late draw or a corrected clock is made up in small steps, not one jump. */
export function withoutJump(blip: Blip, was: Point | undefined): Blip {
  if (!was) return blip;
  const stepPt = apartPt(blip, was);
  const share = LONGEST_STEP_PT / stepPt;
  if (share >= 1) return blip;
  return {
    ...blip,
    x: was.x + (blip.x - was.x) * share,
    y: was.y + (blip.y - was.y) * share,
    speed: blip.speed + (stepPt - LONGEST_STEP_PT) / CATCH_UP_S,
    isResting: false,
  };
}
