import { geoidHeightM } from '../../shared/data/geoid';
import type { Fix } from './types';

interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
  readonly accuracy: number | null;
  readonly altitude: number | null;
  readonly altitudeAccuracy: number | null;
}

export type Datum = 'sea-level' | 'ellipsoid';

const APPROXIMATE_FROM_M = 1000;
const WORST_USABLE_HEIGHT_M = 60;

function seaLevelHeightM(coords: Coordinates, datum: Datum): number | null {
  const { latitude: lat, longitude: lon, altitude, altitudeAccuracy } = coords;
  // With no height, iOS reports an accuracy below zero and Android zeros.
  const isUsable =
    altitudeAccuracy === null
      ? altitude !== 0
      : altitudeAccuracy > 0 && altitudeAccuracy <= WORST_USABLE_HEIGHT_M;
  if (altitude === null || !isUsable) return null;
  return datum === 'ellipsoid' ? altitude - geoidHeightM(lat, lon) : altitude;
}

export function toFix(
  coords: Coordinates,
  datum: Datum,
  isCoarsened = false,
): Fix {
  const accuracyM = coords.accuracy ?? 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altM: seaLevelHeightM(coords, datum),
    accuracyM,
    isApproximate: isCoarsened || accuracyM >= APPROXIMATE_FROM_M,
  };
}
