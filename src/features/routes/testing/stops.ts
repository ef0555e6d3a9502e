import type { Stop } from '../../../shared/api/route';
import { airportByIcao } from '../../../shared/data/airports';
import type { Leg } from '../leg';

/** From "EGLL-KJFK". */
export function stopsOf(codes: string): Stop[] {
  return codes.split('-').flatMap((icao) => airportByIcao(icao) ?? []);
}

export function codesOf(leg: Leg | null | undefined): string | null {
  return leg ? `${leg.origin.icao}-${leg.destination.icao}` : null;
}
