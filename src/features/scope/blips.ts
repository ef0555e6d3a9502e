import { clamp } from '../../shared/clamp';
import { RAD_PER_DEG, signedDeg } from '../../shared/geo/angles';
import { type Dial, FOCUS_RING_PT } from './dial';
import { poseAt } from './easing';
import { apartPt, type Project } from './projection';
import type { Member } from './roster';
import type { Point, ScopeInput } from './types';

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
}

/** `rank` is 0 for the most important. */
export type BlipTest = (blip: Blip, rank: number) => boolean;

/** The lens now and a moment later, to tell how fast things cross the dial. */
export interface Plotting {
  readonly nowMs: number;
  readonly project: Project;
  readonly projectAhead: Project;
}

export interface Dress {
  readonly dial: Dial;
  readonly crowdPt: number;
  readonly focusIcao24: string | undefined;
  readonly isGrey: boolean;
}

export const AHEAD_MS = 250;

const FRAME_PER_SIZE = 1.75;
export const LONGEST_STEP_PT = 1.45;
const CATCH_UP_S = 0.3;
const STALE_MS = 30_000;

/** Silhouettes shrink as the sky fills, so that a crowd stays countable. */
function crowdSizePt(count: number, { markScale }: Dial): number {
  const shrink = clamp((12 / count) ** 0.26, 0.45, 1);
  return Math.round(9.5 * shrink * markScale * 4) / 4;
}

export function dressOf(
  { dial, focused, isGrey }: ScopeInput,
  count: number,
): Dress {
  const crowdPt = crowdSizePt(count, dial);
  return { dial, crowdPt, focusIcao24: focused?.icao24, isGrey };
}

export function speedOver(movedPt: number): number {
  return (movedPt * 1000) / AHEAD_MS;
}

export function isStaleAt({ eased }: Member, nowMs: number): boolean {
  return nowMs - eased.track.fixAtMs > STALE_MS;
}

export function isNoteworthy({ member, isFocus }: Blip): boolean {
  return isFocus || member.standing !== 'ordinary';
}

export function plotBlip(
  member: Member,
  { nowMs, project, projectAhead }: Plotting,
  { dial, crowdPt, focusIcao24, isGrey }: Dress,
): Blip {
  const { icao24 } = member.sighting;
  const isFocus = icao24 === focusIcao24;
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
    icao24,
    member,
    x: at.x,
    y: at.y,
    pointingDeg: pose.pointingDeg,
    sizePt,
    radiusPt: isFocus
      ? FOCUS_RING_PT * dial.markScale
      : sizePt * (isFramed ? FRAME_PER_SIZE : 1),
    isFocus,
    isStale: isGrey || isStaleAt(member, nowMs),
    speed,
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
  };
}
