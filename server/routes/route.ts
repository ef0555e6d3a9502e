import { type Route, routeSchema, type Stop } from '../../src/shared/api/route';

/** Throws when there are fewer than two stops. */
export function routeThrough(callsign: string, stops: readonly Stop[]): Route {
  return routeSchema.parse({
    callsign,
    originIcao: stops[0]?.icao,
    destIcao: stops.at(-1)?.icao,
    stops,
  });
}
