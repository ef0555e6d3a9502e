import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PRESS_MS, PRESS_SCALE } from '../design/tokens';

interface PressProps extends Readonly<Omit<PressableProps, 'children'>> {
  readonly children: ReactNode;
}

const TIMING = { duration: PRESS_MS, easing: Easing.out(Easing.cubic) };

/** A touch target of at least 44 pt whose content shrinks under the finger. */
export function Press({
  children,
  className = '',
  ...pressable
}: PressProps): ReactElement {
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Pressable
      role="button"
      {...pressable}
      className={`min-h-[44px] min-w-[44px] justify-center ${className}`}
      onPressIn={() => scale.set(withTiming(PRESS_SCALE, TIMING))}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
    >
      <Animated.View style={shrink}>{children}</Animated.View>
    </Pressable>
  );
}
