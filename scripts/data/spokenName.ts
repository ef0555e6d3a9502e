import { spokenInPairs } from '../../src/features/callouts/spokenNumbers';

const NUMERALS: Readonly<Record<string, string>> = {
  II: 'two',
  III: 'three',
  IV: 'four',
};

/** "MD-83" becomes "M D eighty three": a voice reads a hyphen as minus. */
export function spokenName(name: string): string {
  return name
    .replace(/\b(II|III|IV)\b/g, (numeral) => NUMERALS[numeral] ?? numeral)
    .replace(/\p{Lu}{2,}(?!\p{Ll})/gu, (letters) => [...letters].join(' '))
    .replace(/\d+/g, (digits) => ` ${spokenInPairs(Number(digits), 'oh')} `)
    .replaceAll("'", '')
    .replace(/[^\p{L}]+/gu, ' ')
    .trim();
}
