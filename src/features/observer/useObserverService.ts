import { useEffect, useLayoutEffect } from 'react';
import { useGrip } from '../../device/compass/grip';
import { useIsOnScreen } from '../../device/useIsOnScreen';
import { usePreferences } from '../settings/usePreferences';
import { followGps } from './followGps';
import { followCompass } from './useHeading';
import { applyManualLocation, useObserver } from './useObserver';

/** Whole degrees are enough for the declination, and seldom change. */
function useWholeDeg(axis: 'lat' | 'lon'): number | null {
  return useObserver(({ observer }) => observer && Math.round(observer[axis]));
}

/** Keeps the observer and the heading current. Mount it once. */
export function useObserverService(): void {
  useGrip();
  const isOnScreen = useIsOnScreen();

  const manualLocation = usePreferences((stored) => stored.manualLocation);
  useLayoutEffect(() => applyManualLocation(manualLocation), [manualLocation]);

  const gpsRequests = useObserver((state) => state.gpsRequests);
  const isManual = manualLocation !== null;
  useEffect(() => {
    if (isOnScreen && (!isManual || gpsRequests > 0)) return followGps();
  }, [isOnScreen, isManual, gpsRequests]);

  const lat = useWholeDeg('lat');
  const lon = useWholeDeg('lon');
  // A request for GPS may also have won the compass its permission.
  useEffect(() => {
    if (isOnScreen && lat !== null && lon !== null) {
      return followCompass({ lat, lon });
    }
  }, [isOnScreen, lat, lon, gpsRequests]);
}
