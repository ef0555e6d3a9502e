import type { RouteEnd } from './types';

export const NO_ROUTE = {
  none: ['Route unavailable', 'No airline flight number'],
  loading: ['Finding the route', 'One moment'],
  unavailable: ['Route unavailable', 'No reliable route for this flight'],
} as const;

export function codeOf({ iata, icao }: RouteEnd): string {
  return iata ?? icao;
}

/** Two names share one line, so the words that every airport has are left off. */
export function shortName({ name }: RouteEnd): string {
  return name.replace(/( International)?( Airport)?$/, '');
}

export function routeLabel(origin: RouteEnd, destination: RouteEnd): string {
  return `From ${origin.name} to ${destination.name}`;
}
