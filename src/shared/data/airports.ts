import { RAD_PER_DEG } from '../geo/angles';
import { distanceM, EARTH_RADIUS_M, type LatLon } from '../geo/sphere';
import table from './airports.json';
import { bisect, findRow, SEPARATOR } from './rows';

export interface Airport extends LatLon {
  readonly icao: string;
  readonly iata: string | null;
  readonly name: string;
  /** The city served, which may not be the one that the runway lies in. */
  readonly city: string;
  /** Above sea level. */
  readonly elevationM: number;
}

function toAirport(cells: readonly string[]): Airport {
  const [icao = '', iata, name = '', city = '', lat, lon, elevationM] = cells;
  return {
    icao,
    iata: iata || null,
    name,
    city,
    lat: Number(lat),
    lon: Number(lon),
    elevationM: Number(elevationM),
  };
}

const parsed = new Map<number, Airport>();

function airportAt(index = 0): Airport {
  let airport = parsed.get(index);
  if (!airport) {
    airport = toAirport(table.rows[index]?.split(SEPARATOR) ?? []);
    parsed.set(index, airport);
  }
  return airport;
}

export function airportByIcao(icao: string): Airport | null {
  const cells = findRow(table.rows, icao);
  return cells && toAirport(cells);
}

export function largeAirports(): Airport[] {
  return table.large.map((index) => airportAt(index));
}

/** Walks north and south until latitude alone puts the rest farther away. */
export function nearestAirport(spot: LatLon): Airport {
  const order = table.southToNorth;
  const start = bisect(
    order.length,
    (at) => airportAt(order[at]).lat < spot.lat,
  );
  let nearest = airportAt();
  let nearestM = Number.POSITIVE_INFINITY;
  for (let step = 0, isOpen = true; isOpen; step++) {
    isOpen = false;
    for (const index of [order[start + step], order[start - step - 1]]) {
      if (index === undefined) continue;
      const airport = airportAt(index);
      const latGap = Math.abs(airport.lat - spot.lat) * RAD_PER_DEG;
      if (!(latGap * EARTH_RADIUS_M < nearestM)) continue;
      isOpen = true;
      const awayM = distanceM(spot, airport);
      if (awayM < nearestM) [nearest, nearestM] = [airport, awayM];
    }
  }
  return nearest;
}

/** An estimate, above sea level: the nearest airport's elevation. */
export function groundElevationM(spot: LatLon): number {
  return nearestAirport(spot).elevationM;
}
