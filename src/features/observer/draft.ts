import type { LatLon } from '../../shared/geo/sphere';
import type { Units } from '../../shared/units';
import type { ManualLocation } from '../settings/preferences';
import { type Axis, readCoordinate, splitPair } from './coordinate';
import { readElevation } from './elevation';
import { coordinateFault, elevationFault } from './wording';

/** The location form as typed. */
export interface Draft {
  readonly lat: string;
  readonly lon: string;
  /** Null until the user edits it. */
  readonly elevation: string | null;
}

export type Faults = Readonly<Partial<Record<keyof Draft, string>>>;

export interface DraftReading {
  /** Known once both coordinates are good, whatever the elevation says. */
  readonly place: LatLon | null;
  /** Null takes the estimate. */
  readonly altM: number | null;
  readonly faults: Faults;
}

/** Seven places is a centimetre, and keeps exponents out of the field. */
function asText(deg: number): string {
  return deg.toFixed(7).replace(/\.?0+$/, '');
}

export function draftOf(saved: LatLon | null): Draft {
  return saved
    ? { lat: asText(saved.lat), lon: asText(saved.lon), elevation: null }
    : { lat: '', lon: '', elevation: null };
}

function isOneKeyApart(one: string, other: string): boolean {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  let at = 0;
  while (at < short.length && short[at] === long[at]) at++;
  return short.slice(at) === long.slice(at + 1);
}

/** A pasted pair fills both fields; one being typed is left to finish. */
export function withCoordinate(draft: Draft, axis: Axis, text: string): Draft {
  const isKeystroke = isOneKeyApart(text, draft[axis]);
  return { ...draft, [axis]: text, ...(!isKeystroke && splitPair(text)) };
}

/** Spreads a pair that was typed into one field, if the other is free. */
export function withPairSpread(draft: Draft): Draft {
  const isOneEmpty = draft.lat.trim() === '' || draft.lon.trim() === '';
  return { ...draft, ...(isOneEmpty && splitPair(draft.lat + draft.lon)) };
}

export function readDraft(
  draft: Draft,
  saved: ManualLocation | null,
  units: Units,
): DraftReading {
  const lat = readCoordinate(draft.lat, 'lat');
  const lon = readCoordinate(draft.lon, 'lon');
  const typed = draft.elevation?.trim();
  const elevation = typed ? readElevation(typed, units) : null;
  // A saved elevation belongs to the saved place, not to a new one.
  const untouched = draftOf(saved);
  const keepsSaved =
    draft.elevation === null &&
    draft.lat === untouched.lat &&
    draft.lon === untouched.lon;
  const savedAltM = keepsSaved && saved ? saved.altM : null;
  return {
    place:
      lat.kind === 'value' && lon.kind === 'value'
        ? { lat: lat.value, lon: lon.value }
        : null,
    altM: elevation?.kind === 'value' ? elevation.value : savedAltM,
    faults: {
      ...(lat.kind === 'fault' && { lat: coordinateFault(lat.fault, 'lat') }),
      ...(lon.kind === 'fault' && { lon: coordinateFault(lon.fault, 'lon') }),
      ...(elevation?.kind === 'fault' && {
        elevation: elevationFault(elevation.fault, units),
      }),
    },
  };
}
