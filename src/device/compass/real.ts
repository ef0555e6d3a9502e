import * as Location from 'expo-location';
import * as ScreenOrientation from 'expo-screen-orientation';
import { magvar } from 'magvar';
import { Platform } from 'react-native';
import { wrapDeg } from '../../shared/geo/angles';
import type { LatLon } from '../../shared/geo/sphere';
import { follow } from '../follow';
import type { Unwatch } from '../types';
import { gripTurn } from './grip';
import type { Compass, CompassReport } from './types';

const NO_SENSOR: CompassReport = { kind: 'unavailable', lack: 'sensor' };

/** On iOS, from the top of the phone, which the sensor reads, to the screen's top. */
const SCREEN_TURN_DEG: Readonly<Record<ScreenOrientation.Orientation, number>> =
  {
    [ScreenOrientation.Orientation.UNKNOWN]: 0,
    [ScreenOrientation.Orientation.PORTRAIT_UP]: 0,
    [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 90,
    [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 180,
    [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: 270,
  };

async function watchScreenTurn(
  listener: (deg: number) => void,
): Promise<Unwatch> {
  if (Platform.OS === 'android') return gripTurn.watch(listener);
  listener(SCREEN_TURN_DEG[await ScreenOrientation.getOrientationAsync()]);
  const turns = ScreenOrientation.addOrientationChangeListener(
    ({ orientationInfo }) =>
      listener(SCREEN_TURN_DEG[orientationInfo.orientation]),
  );
  return () => turns.remove();
}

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
  let turnDeg = 0;
  let phoneDeg: number | null = null;
  const emitHeading = (): void => {
    if (phoneDeg === null) return;
    emit({ kind: 'heading', deg: wrapDeg(phoneDeg + turnDeg) });
  };

  const headings = await Location.watchHeadingAsync(
    ({ trueHeading, magHeading }) => {
      // Exactly −1 is "unknown": Android's other negative values are real.
      phoneDeg = trueHeading === -1 ? magHeading + declinationDeg : trueHeading;
      emitHeading();
    },
    () => emit(NO_SENSOR),
  );
  const unwatchTurn = await watchScreenTurn((deg) => {
    turnDeg = deg;
    emitHeading();
  });
  return () => {
    headings.remove();
    unwatchTurn();
  };
}

export const phoneCompass: Compass = {
  watch: (place, listener) =>
    follow((emit) => open(place, emit), listener, NO_SENSOR),
};
