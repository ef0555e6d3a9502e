import { showAltitude, trendOf, type Units } from '../../../shared/units';
import type { Member } from '../roster';
import type { Size } from './seats';

export const TITLE_PT = 11;
export const DETAIL_PT = 10;
export const LINE_PT = 12;
export const INSET_PT = 2;

const ARROWS = { climbing: ' ↑', descending: ' ↓', level: '' };

/** Upper bounds of Inter's advances in ems, so that layout measures no text. */
const ADVANCES_EM = new Map(
  Object.entries({
    ' ,.I': 0.33,
    '-': 0.48,
    EFJLkuno: 0.63,
    'BPRSTZ0123456789−': 0.68,
    ACDGHKNOQUVXY: 0.78,
    'Mm↑↓': 0.94,
  }).flatMap(([characters, em]) => [...characters].map((one) => [one, em])),
);
const WIDEST_EM = 1.04;

function widthPt(text: string, sizePt: number): number {
  let ems = 0;
  for (const character of text) ems += ADVANCES_EM.get(character) ?? WIDEST_EM;
  return ems * sizePt;
}

export function sizeOf(title: string, detail: string, textScale: number): Size {
  const textPt = Math.max(widthPt(title, TITLE_PT), widthPt(detail, DETAIL_PT));
  return {
    widthPt: (textPt + 2 * INSET_PT) * textScale,
    heightPt: (title && detail ? 2 : 1) * LINE_PT * textScale,
  };
}

export function altitudeLine({ sighting }: Member, units: Units): string {
  const altFt = sighting.position.altBaroFt ?? sighting.position.altGeomFt;
  if (altFt === null) return '';
  const { vertRateFpm } = sighting.track.aircraft;
  // To the hundred feet, or a cruising label would twitch with every fix.
  return (
    showAltitude(Math.round(altFt / 100) * 100, units).value +
    ARROWS[trendOf(vertRateFpm ?? 0)]
  );
}
