import type { Blip } from './blips';

const STANDING_WORTH = {
  emergency: 2000,
  military: 200,
  special: 200,
  operator: 100,
  ordinary: 0,
};

/** In degrees of elevation: the higher an aircraft, the likelier it is the one heard. */
export function importanceOf({ member, isFocus }: Blip): number {
  return (
    (isFocus ? 3000 : 0) +
    STANDING_WORTH[member.standing] +
    (member.sighting.elevationDeg ?? 0)
  );
}

export function isNoteworthy({ member, isFocus }: Blip): boolean {
  return isFocus || member.standing !== 'ordinary';
}

export function foremost(
  blips: readonly Blip[],
  count: number,
  worthOf: (blip: Blip) => number = importanceOf,
): Blip[] {
  const best: { blip: Blip; worth: number }[] = [];
  for (const blip of blips) {
    const worth = worthOf(blip);
    if (worth <= (best[count - 1]?.worth ?? Number.NEGATIVE_INFINITY)) continue;
    const place = best.findIndex((other) => other.worth < worth);
    best.splice(place < 0 ? best.length : place, 0, { blip, worth });
    if (best.length > count) best.pop();
  }
  return best.map(({ blip }) => blip);
}
