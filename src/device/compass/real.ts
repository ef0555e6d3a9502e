import * as Location from 'expo-location';
import * as Screen from 'expo-screen-orientation';
import { magvar } from 'magvar';
import { wrapDeg } from '../../shared/geo/angles';
import type { LatLon } from '../../shared/geo/sphere';
import { follow } from '../follow';
import type { Unwatch } from '../types';
import type { Compass, CompassReport } from './types';

const NO_SENSOR: CompassReport = { kind: 'unavailable', lack: 'sensor' };

/** From the top of the phone, which the sensor reads, to the screen's top. */
const SCREEN_TURN_DEG: Readonly<Record<Screen.Orientation, number>> = {
  [Screen.Orientation.UNKNOWN]: 0,
  [Screen.Orientation.PORTRAIT_UP]: 0,
  [Screen.Orientation.LANDSCAPE_RIGHT]: 90,
  [Screen.Orientation.PORTRAIT_DOWN]: 180,
  [Screen.Orientation.LANDSCAPE_LEFT]: 270,
};

async function open(
  place: LatLon,
  emit: (report: CompassReport) => void,
): Promise<Unwatch | null> {
  // Without the permission, iOS throws and Android says nothing.
  if (!(await Location.getForegroundPermissionsAsync()).granted) {
    emit({ kind: 'unavailable', lack: 'permission' });
    return null;
  }
  const declinationDeg = magvar(place.lat, place.lon);
  let orientation = await Screen.getOrientationAsync();
  let phoneDeg: number | null = null;
  const emitHeading = (): void => {
    if (phoneDeg === null) return;
    const deg = wrapDeg(phoneDeg + SCREEN_TURN_DEG[orientation]);
    emit({ kind: 'heading', deg });
  };

  const headings = await Location.watchHeadingAsync(
    ({ trueHeading, magHeading }) => {
      // Exactly −1 is "unknown": Android's other negative values are real.
      phoneDeg = trueHeading === -1 ? magHeading + declinationDeg : trueHeading;
      emitHeading();
    },
    () => emit(NO_SENSOR),
  );
  const turns = Screen.addOrientationChangeListener(({ orientationInfo }) => {
    orientation = orientationInfo.orientation;
    emitHeading();
  });
  return () => {
    headings.remove();
    turns.remove();
  };
}

export const phoneCompass: Compass = {
  watch: (place, listener) =>
    follow((emit) => open(place, emit), listener, NO_SENSOR),
};
