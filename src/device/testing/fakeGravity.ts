import { makeMutable } from 'react-native-reanimated/lib/module/mutables';

/** Face up, in the device's natural orientation. */
export const gravity = makeMutable({ z: -9.8, interfaceOrientation: 0 });

export const useAnimatedSensor = () => ({ sensor: gravity });
