import { toWords } from 'number-to-words';

// biome-ignore format: the ICAO spelling alphabet reads best as a block
const ALPHABET = [
  'alpha', 'bravo', 'charlie', 'delta', 'echo', 'foxtrot', 'golf', 'hotel',
  'india', 'juliet', 'kilo', 'lima', 'mike', 'november', 'oscar', 'papa',
  'quebec', 'romeo', 'sierra', 'tango', 'uniform', 'victor', 'whiskey', 'x ray',
  'yankee', 'zulu',
];

export function spokenNumber(whole: number): string {
  return toWords(whole).replace(/-/g, ' ').replace(/,/g, '');
}

function spelled(character: string): string {
  const value = Number.parseInt(character, 36);
  return ALPHABET[value - 10] ?? spokenNumber(value);
}

/** As numbers are said in aviation: 737 is "seven thirty seven". */
export function spokenInPairs(whole: number, zero: 'zero' | 'oh'): string {
  if (whole < 100 || whole % 1000 === 0) return spokenNumber(whole);
  const first = spokenNumber(Math.floor(whole / 100));
  const last = whole % 100;
  if (last === 0) return `${first} hundred`;
  return `${first} ${last < 10 ? `${zero} ` : ''}${spokenNumber(last)}`;
}

/** As controllers say it: "one seventeen", "nine seven tango romeo". */
export function spokenFlightNumber(flightNumber: string): string {
  if (/\D/.test(flightNumber)) return [...flightNumber].map(spelled).join(' ');
  return spokenInPairs(Number(flightNumber), 'zero');
}
