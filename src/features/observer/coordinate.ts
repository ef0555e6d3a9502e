export type Axis = 'lat' | 'lon';

export type CoordinateFault =
  'empty' | 'unreadable' | 'range' | 'other-axis' | 'sign-and-letter';

export type Reading<Fault> =
  | { readonly kind: 'value'; readonly value: number }
  | { readonly kind: 'fault'; readonly fault: Fault };

export const LIMIT_DEG: Readonly<Record<Axis, number>> = { lat: 90, lon: 180 };

const LETTERS: Readonly<Record<Axis, string>> = { lat: 'NS', lon: 'EW' };
const LONGEST_TEXT = 80;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const SIXTIETHS = String.raw`([0-5]?\d(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?: ?°(?: ?${SIXTIETHS} ?'(?: ?${SIXTIETHS} ?")?)?)? ?([NSEW])?$`,
);

/** One spelling for each dash, mark and space that keyboards and maps give. */
export function tidy(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

interface Angle {
  readonly sizeDeg: number;
  readonly sign: string;
  readonly letter: string;
}

function readAngle(text: string): Angle | null {
  const parts = ANGLE.exec(text);
  if (!parts) return null;
  const [, before, sign = '', deg, min, sec, after] = parts;
  const numbers = [deg, min, sec].flatMap((digits) =>
    digits ? [Number(digits.replace(',', '.'))] : [],
  );
  const onlyLastHasFraction = numbers.slice(0, -1).every(Number.isInteger);
  if ((before && after) || !onlyLastHasFraction) return null;
  const sizeDeg = numbers.reduce((sum, part, i) => sum + part / 60 ** i, 0);
  return { sizeDeg, sign, letter: before ?? after ?? '' };
}

export function readCoordinate(
  text: string,
  axis: Axis,
): Reading<CoordinateFault> {
  const tidied = tidy(text);
  if (tidied === '') return { kind: 'fault', fault: 'empty' };
  const angle = tidied.length <= LONGEST_TEXT && readAngle(tidied);
  if (!angle) return { kind: 'fault', fault: 'unreadable' };
  const { sizeDeg, sign, letter } = angle;
  if (!LETTERS[axis].includes(letter)) {
    return { kind: 'fault', fault: 'other-axis' };
  }
  if (sign && letter) return { kind: 'fault', fault: 'sign-and-letter' };
  if (sizeDeg > LIMIT_DEG[axis]) return { kind: 'fault', fault: 'range' };
  const isNegative = sign === '-' || letter === 'S' || letter === 'W';
  return { kind: 'value', value: isNegative ? 0 - sizeDeg : sizeDeg };
}

/** The halves of a pair from a map, if there is just one way to cut it. */
export function splitPair(text: string): Record<Axis, string> | null {
  const pair = tidy(text).replace(/^[([] ?| ?[)\]]$/g, '');
  if (pair.length > LONGEST_TEXT || readAngle(pair)) return null;
  const cuts = [...pair.matchAll(/ ?[,;/] ?| /g)].flatMap((gap) => {
    const first = pair.slice(0, gap.index);
    const second = pair.slice(gap.index + gap[0].length);
    return readAngle(first) && readAngle(second) ? [{ first, second }] : [];
  });
  const [cut] = cuts;
  if (!cut || cuts.length > 1) return null;
  const { first, second } = cut;
  // After bare whole degrees, what follows may be minutes or a fraction.
  const isMarked = (half: string): boolean => /[°NSEW]/.test(half);
  if (!/[.,]\d/.test(first) && !(isMarked(first) && isMarked(second)))
    return null;
  const isLonFirst = /[EW]/.test(first) && /[NS]/.test(second);
  return isLonFirst ? { lat: second, lon: first } : { lat: first, lon: second };
}
