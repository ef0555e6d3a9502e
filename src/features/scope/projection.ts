import { RAD_PER_DEG, signedDeg } from '../../shared/geo/angles';
import { EARTH_RADIUS_M, type LatLon } from '../../shared/geo/sphere';
import type { Point } from './types';

export interface Lens {
  readonly centre: LatLon;
  readonly rimM: number;
  /** The scale is close to linear inside this distance, logarithmic outside. */
  readonly kneeM: number;
}

export type Project = (place: LatLon) => Point;

/** A distance from the centre as a share of the rim's radius; may pass 1. */
export function shareOf(distanceM: number, { rimM, kneeM }: Lens): number {
  return Math.asinh(distanceM / kneeM) / Math.asinh(rimM / kneeM);
}

/** Azimuthal, so bearings from the centre are true. The rim holds what is beyond. */
export function projector(lens: Lens, plotPt: number): Project {
  const { centre, rimM, kneeM } = lens;
  const sinCentre = Math.sin(centre.lat * RAD_PER_DEG);
  const cosCentre = Math.cos(centre.lat * RAD_PER_DEG);
  const stretchPt = plotPt / Math.asinh(rimM / kneeM);
  return ({ lat, lon }) => {
    const sinLat = Math.sin(lat * RAD_PER_DEG);
    const cosLat = Math.cos(lat * RAD_PER_DEG);
    const lonGap = (lon - centre.lon) * RAD_PER_DEG;
    const along = cosLat * Math.cos(lonGap);
    const east = cosLat * Math.sin(lonGap);
    const north = cosCentre * sinLat - sinCentre * along;
    const sine = Math.sqrt(east * east + north * north);
    if (sine === 0) return { x: 0, y: 0 };
    const arc = Math.atan2(sine, sinCentre * sinLat + cosCentre * along);
    const distanceM = Math.min(rimM, arc * EARTH_RADIUS_M);
    const radiusPt = stretchPt * Math.asinh(distanceM / kneeM);
    return { x: (east / sine) * radiusPt, y: (-north / sine) * radiusPt };
  };
}

export function polar(bearingDeg: number, radiusPt: number): Point {
  const angle = bearingDeg * RAD_PER_DEG;
  return { x: Math.sin(angle) * radiusPt, y: -Math.cos(angle) * radiusPt };
}

/** Turns points clockwise about the centre. */
export function rotator(byDeg: number): (point: Point) => Point {
  const sin = Math.sin(byDeg * RAD_PER_DEG);
  const cos = Math.cos(byDeg * RAD_PER_DEG);
  return ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
}

export function apartPt(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function between(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + signedDeg(to.lon - from.lon) * share,
  };
}
