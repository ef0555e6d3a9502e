import blocks from '../../shared/data/militaryBlocks.json';

/** Addresses are six lower-case hex digits, so they order as text. */
export function isMilitaryAddress(icao24: string): boolean {
  return blocks.some(({ first, last }) => first <= icao24 && icao24 <= last);
}
