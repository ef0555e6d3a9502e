export const M_PER_FT = 0.3048;
export const M_PER_NM = 1852;
export const MPS_PER_KT = M_PER_NM / 3600;

export type Units = 'imperial' | 'metric';

export interface Measure {
  readonly value: string;
  readonly unit: string;
}

/** Written by hand because Intl is slow on Hermes and this runs per label. */
function grouped(value: number): string {
  const whole = Math.round(value);
  const digits = String(Math.abs(whole)).replace(/\B(?=(\d{3})+$)/g, ',');
  return whole < 0 ? `−${digits}` : digits;
}

function nearest(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function showAltitude(altFt: number, units: Units): Measure {
  return units === 'metric'
    ? { value: grouped(nearest(altFt * M_PER_FT, 10)), unit: 'm' }
    : { value: grouped(nearest(altFt, 25)), unit: 'ft' };
}

/** The size of the rate alone: an arrow carries its sign. */
export function showVerticalRate(rateFpm: number, units: Units): Measure {
  const sizeFpm = Math.abs(rateFpm);
  return units === 'metric'
    ? { value: ((sizeFpm * M_PER_FT) / 60).toFixed(1), unit: 'm/s' }
    : { value: grouped(sizeFpm), unit: 'ft/min' };
}

export function showSpeed(speedKt: number, units: Units): Measure {
  return units === 'metric'
    ? { value: grouped((speedKt * M_PER_NM) / 1000), unit: 'km/h' }
    : { value: grouped(speedKt), unit: 'kt' };
}

export const DISTANCE_UNITS: Readonly<
  Record<Units, { readonly unit: string; readonly sizeM: number }>
> = {
  imperial: { unit: 'nm', sizeM: M_PER_NM },
  metric: { unit: 'km', sizeM: 1000 },
};

export function showDistance(distanceM: number, units: Units): Measure {
  const { unit, sizeM } = DISTANCE_UNITS[units];
  const amount = distanceM / sizeM;
  return { value: amount < 99.95 ? amount.toFixed(1) : grouped(amount), unit };
}

export function inline({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}

/** "42 s", "1 min 10 s", "3 min". */
export function showDuration(durationS: number): string {
  const wholeS = Math.max(0, Math.round(durationS));
  const minutes = Math.floor(wholeS / 60);
  const seconds = wholeS % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

const LEVEL_WITHIN_FPM = 300;

export type Trend = 'climbing' | 'descending' | 'level';

export function trendOf(rateFpm: number): Trend {
  if (Math.abs(rateFpm) <= LEVEL_WITHIN_FPM) return 'level';
  return rateFpm > 0 ? 'climbing' : 'descending';
}
