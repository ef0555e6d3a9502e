import { showAltitude, trendOf, type Units } from '../../../shared/units';
import type { Member } from '../roster';

export const TITLE_PT = 11;
export const DETAIL_PT = 10;
export const LINE_PT = 12;
export const INSET_PT = 2;

const ARROWS = { climbing: ' ↑', descending: ' ↓', level: '' };

/** Upper bounds of Inter's advances in ems, so that layout measures no text. */
const NARROW_EM: Readonly<Record<string, number>> = {
  ' ': 0.29,
  ',': 0.33,
  '.': 0.33,
  I: 0.3,
  '-': 0.48,
};
const WIDE = 'MWm↑↓';

function advanceEm(character: string): number {
  if (WIDE.includes(character)) return 1.02;
  const isCapital = character >= 'A' && character <= 'Z';
  return NARROW_EM[character] ?? (isCapital ? 0.77 : 0.67);
}

export function widthPt(text: string, sizePt: number): number {
  let ems = 0;
  for (const character of text) ems += advanceEm(character);
  return ems * sizePt;
}

export function altitudeLine({ sighting }: Member, units: Units): string {
  const altFt = sighting.position.altBaroFt ?? sighting.position.altGeomFt;
  if (altFt === null) return '';
  const { vertRateFpm } = sighting.track.aircraft;
  return showAltitude(altFt, units).value + ARROWS[trendOf(vertRateFpm ?? 0)];
}
