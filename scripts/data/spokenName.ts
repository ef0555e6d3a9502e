import { toWords } from 'number-to-words';

const NUMERALS: Readonly<Record<string, string>> = {
  II: 'two',
  III: 'three',
  IV: 'four',
};

/** As pilots say a model number: 737 is "seven thirty seven". */
function spokenNumber(digits: string): string {
  const value = Number(digits);
  if (value < 100 || value % 1000 === 0) return toWords(value);
  const [hundreds, rest] = [toWords(Math.floor(value / 100)), value % 100];
  if (rest === 0) return `${hundreds} hundred`;
  return `${hundreds} ${rest < 10 ? 'oh ' : ''}${toWords(rest)}`;
}

/** "MD-83" becomes "M D eighty three": a voice reads a hyphen as minus. */
export function spokenName(name: string): string {
  return name
    .replace(/\b(II|III|IV)\b/g, (numeral) => NUMERALS[numeral] ?? numeral)
    .replace(/\p{Lu}{2,}(?!\p{Ll})/gu, (letters) => [...letters].join(' '))
    .replace(/\d+/g, (digits) => ` ${spokenNumber(digits)} `)
    .replaceAll("'", '')
    .replace(/[^\p{L}]+/gu, ' ')
    .trim();
}
