import rows from '../../shared/data/airlines.json';
import { findRow } from '../../shared/data/rows';
import type { Airline } from './types';

export function airlineByIcao(icao: string): Airline | null {
  const cells = findRow(rows, icao);
  if (!cells) return null;
  const [, iata, name = '', callsignWord = ''] = cells;
  return { icao, iata: iata || null, name, callsignWord };
}
