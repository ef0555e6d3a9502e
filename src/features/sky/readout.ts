import { octantOf, POINTS, wrapDeg } from '../../shared/geo/angles';
import {
  type Measure,
  showAltitude,
  showDistance,
  showSpeed,
  showVerticalRate,
  type Units,
} from '../../shared/units';
import type { Sighting } from '../visibility/types';
import { READOUT } from './wording';

export interface Reading extends Measure {
  readonly name: string;
}

const UNKNOWN: Measure = { value: '—', unit: '' };

function degrees(deg: number): string {
  return `${wrapDeg(Math.round(deg))}°`;
}

function vertical(rateFpm: number, units: Units): Measure {
  const { value, unit } = showVerticalRate(rateFpm, units);
  const arrow = Number(value) === 0 ? '' : rateFpm > 0 ? '↑' : '↓';
  return { value: arrow + value, unit };
}

export function readingsOf(sighting: Sighting, units: Units): Reading[] {
  const { position, bearingDeg, distanceM } = sighting;
  const { vertRateFpm, groundSpeedKt } = sighting.track.aircraft;
  const altFt = position.altBaroFt ?? position.altGeomFt;
  const reading = (
    name: string,
    amount: number | null,
    show: (amount: number, units: Units) => Measure,
  ): Reading => ({
    name,
    ...(amount === null ? UNKNOWN : show(amount, units)),
  });
  return [
    reading(READOUT.altitude, altFt, showAltitude),
    reading(READOUT.vertical, vertRateFpm, vertical),
    reading(READOUT.speed, groundSpeedKt, showSpeed),
    reading(READOUT.track, position.trackDeg, (deg) => ({
      value: degrees(deg),
      unit: '',
    })),
    reading(READOUT.bearing, bearingDeg, (deg) => ({
      value: degrees(deg),
      unit: POINTS[octantOf(deg)],
    })),
    reading(READOUT.distance, distanceM, showDistance),
  ];
}
