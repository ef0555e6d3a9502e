import { Platform } from 'react-native';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  type Value3D,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { localValue } from '../localValue';

const GRAVITY = { interval: 200, adjustToInterfaceOrientation: false };

/** On Android, the turn from the device's top edge to the way the user faces. */
export const gripTurn = localValue(0);

/** Raised past upright, as at the sky, the top edge points behind the user. */
function gripTurnDeg({ z, interfaceOrientation }: Value3D): number {
  'worklet';
  const isTippedBack = z > 0 && interfaceOrientation % 180 === 0;
  return interfaceOrientation + (isTippedBack ? 180 : 0);
}

/** Gravity also brings the display's rotation from the device's natural one. */
function useGravity(): void {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, GRAVITY);
  const report = gripTurn.set;
  useAnimatedReaction(
    () => gripTurnDeg(sensor.get()),
    (deg, before) => {
      if (deg !== before) scheduleOnRN(report, deg);
    },
  );
}

/** Mount it once. Other platforms allow for tilt themselves. */
export const useGrip = Platform.OS === 'android' ? useGravity : () => undefined;
