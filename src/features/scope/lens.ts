import { clamp } from '../../shared/clamp';
import { GLIDE_MS } from '../../shared/design/tokens';
import { distanceM, type LatLon } from '../../shared/geo/sphere';
import type { Reach } from '../settings/preferences';
import { REACHES } from '../visibility/reach';
import { between, type Lens } from './projection';
import type { ScopeInput } from './types';

const KNEES_M: Readonly<Record<Reach, number>> = {
  overhead: 2200,
  near: 2400,
  normal: 2100,
  far: 6000,
};

/** A distant centre relaxes the stretch, or the rest would crowd the rim. */
const KNEE_PER_OFFSET = 0.25;

/** A smaller move of the observer is GPS noise, and needs no glide. */
const MOVED_M = 100;

export interface Glide {
  readonly from: Lens;
  readonly fromMs: number;
}

export function clampZoom(zoom: number): number {
  return clamp(zoom, 1 / 12, 6);
}

/** The aircraft at the centre, or null when the observer is. */
export function centredOn({ centre, focused }: ScopeInput): string | null {
  return centre === 'aircraft' && focused ? focused.icao24 : null;
}

export function lensOn(centre: LatLon, { viewpoint, zoom }: ScopeInput): Lens {
  const offsetM = distanceM(viewpoint.spot, centre);
  return {
    centre,
    rimM: REACHES[viewpoint.reach].maxDistanceM + offsetM,
    kneeM: (KNEES_M[viewpoint.reach] + offsetM * KNEE_PER_OFFSET) / zoom,
  };
}

/** A pinch follows the fingers, so only its reset glides. */
export function callsForGlide(last: ScopeInput, next: ScopeInput): boolean {
  return (
    centredOn(last) !== centredOn(next) ||
    last.viewpoint.reach !== next.viewpoint.reach ||
    (last.zoom !== 1 && next.zoom === 1) ||
    distanceM(last.viewpoint.spot, next.viewpoint.spot) > MOVED_M
  );
}

export function isOver(glide: Glide, nowMs: number): boolean {
  return nowMs < glide.fromMs || nowMs >= glide.fromMs + GLIDE_MS;
}

export function glidingTo(to: Lens, glide: Glide, nowMs: number): Lens {
  const { from, fromMs } = glide;
  const share = 1 - (1 - (nowMs - fromMs) / GLIDE_MS) ** 3;
  return {
    centre: between(from.centre, to.centre, share),
    rimM: from.rimM + (to.rimM - from.rimM) * share,
    kneeM: from.kneeM * (to.kneeM / from.kneeM) ** share,
  };
}
