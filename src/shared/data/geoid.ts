import { clamp } from '../clamp';
import { wrapDeg } from '../geo/angles';
import grid from './geoid.json';

/** EGM96 sea level above the WGS 84 ellipsoid, bilinear on a coarse grid. */
export function geoidHeightM(lat: number, lon: number): number {
  const { stepDeg, heightsM } = grid;
  const y = (lat + 90) / stepDeg;
  const x = wrapDeg(lon) / stepDeg;
  const south = clamp(Math.floor(y), 0, heightsM.length - 2);
  const southM = along(heightsM[south], x);
  return southM + (along(heightsM[south + 1], x) - southM) * (y - south);
}

function along(parallelM: readonly number[] = [], x: number): number {
  const west = Math.floor(x);
  const westM = parallelM[west] ?? 0;
  const eastM = parallelM[(west + 1) % parallelM.length] ?? 0;
  return westM + (eastM - westM) * (x - west);
}
