import { z } from 'zod';
import type { Aircraft } from '../../src/shared/api/aircraft';
import { RAD_PER_DEG } from '../../src/shared/geo/angles';
import { distanceM, EARTH_RADIUS_M } from '../../src/shared/geo/sphere';
import { M_PER_NM } from '../../src/shared/units';
import type { Area } from '../sources';

const MAX_RADIUS_NM = 250;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function decimal(min: number, max: number): z.ZodType<number> {
  const error = `must be one number from ${min} to ${max}, with a decimal point and no comma`;
  return z
    .string({ error })
    .regex(DECIMAL, { error })
    .transform(Number)
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}

export const areaSchema: z.ZodType<Area> = z.object({
  lat: decimal(-90, 90),
  lon: decimal(-180, 180),
  radiusNm: decimal(0.1, MAX_RADIUS_NM),
});

export function keyOf({ lat, lon, radiusNm }: Area): string {
  return `${lat},${lon},${radiusNm}`;
}

export function within(area: Area, aircraft: readonly Aircraft[]): Aircraft[] {
  const radiusM = area.radiusNm * M_PER_NM;
  // Latitude alone rules out most of a world picture, with no trigonometry.
  const bandDeg = radiusM / EARTH_RADIUS_M / RAD_PER_DEG;
  return aircraft.filter(
    (one) =>
      Math.abs(one.lat - area.lat) <= bandDeg &&
      distanceM(area, one) <= radiusM,
  );
}
