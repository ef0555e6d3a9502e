/** @jsxImportSource react */
import type { ReactElement } from 'react';
import Animated, {
  Easing,
  makeMutable,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { type Angle, FADE_IN_MS, STEP_MS, type TurningProps } from './types';

/** A little longer than a step, so that a late timer leaves no pause. */
const EASE = { duration: STEP_MS * 1.3, easing: Easing.linear };
const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_IN_MS,
};

export function createAngle(): Angle {
  const eased = makeMutable(0);
  const steps = createStore(() => 0);
  steps.subscribe((deg) => eased.set(withTiming(deg, EASE)));
  return { ...steps, eased };
}

export function Turning({
  by: { eased },
  isReversed,
  fadesIn,
  style,
  testID,
  children,
}: TurningProps): ReactElement {
  const turn = useAnimatedStyle(() => {
    const deg = eased?.get() ?? 0;
    return { transform: [{ rotate: `${isReversed ? -deg : deg}deg` }] };
  });
  return (
    <Animated.View testID={testID} style={[style, fadesIn && FADE_IN, turn]}>
      {children}
    </Animated.View>
  );
}
