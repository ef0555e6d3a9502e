import { inline, showDistance, type Units } from '../../../shared/units';
import type { Limits } from '../../visibility/reach';

export const LOCKED_ROUTE = [
  'Route locked',
  'See where it is going with Pro',
] as const;

export function limitsLine(limits: Limits, units: Units): string {
  const { value, unit } = showDistance(limits.maxDistanceM, units);
  const range = inline({ value: value.replace(/\.0$/, ''), unit });
  return `Aircraft at least ${limits.minElevationDeg}° above the horizon, within ${range}.`;
}
