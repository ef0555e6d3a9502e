import type { Aircraft } from '../../src/shared/api/aircraft';
import { RAD_PER_DEG } from '../../src/shared/geo/angles';
import { EARTH_RADIUS_M, type LatLon } from '../../src/shared/geo/sphere';
import { M_PER_NM } from '../../src/shared/units';
import type { Area } from '../sources';

/** Gives the JSON list of the aircraft in an area. */
export type Cutter = (area: Area) => string;

function unitVector({ lat, lon }: LatLon): [number, number, number] {
  const cosLat = Math.cos(lat * RAD_PER_DEG);
  return [
    cosLat * Math.cos(lon * RAD_PER_DEG),
    cosLat * Math.sin(lon * RAD_PER_DEG),
    Math.sin(lat * RAD_PER_DEG),
  ];
}

/**
 * Thousands of areas are cut from one world picture. So each aircraft is
 * serialised once, and tested by a dot product, which also has no seam at the
 * date line or the poles.
 */
export function cutterOf(aircraft: readonly Aircraft[]): Cutter {
  const vectors = new Float64Array(aircraft.length * 3);
  aircraft.forEach((one, index) => {
    vectors.set(unitVector(one), index * 3);
  });
  const texts = new Array<string | undefined>(aircraft.length);

  return (area) => {
    const [x, y, z] = unitVector(area);
    const leastCos = Math.cos((area.radiusNm * M_PER_NM) / EARTH_RADIUS_M);
    const inside: (string | undefined)[] = [];
    for (let index = 0; index < aircraft.length; index++) {
      const cos =
        x * (vectors[index * 3] ?? 0) +
        y * (vectors[index * 3 + 1] ?? 0) +
        z * (vectors[index * 3 + 2] ?? 0);
      if (cos < leastCos) continue;
      texts[index] ??= JSON.stringify(aircraft[index]);
      inside.push(texts[index]);
    }
    return `[${inside.join(',')}]`;
  };
}
