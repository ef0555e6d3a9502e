import { type ReactElement, type ReactNode, useRef } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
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

const DRAG_PT = 32;
const TIMING = { duration: PRESS_MS, easing: Easing.out(Easing.cubic) };

/** A touch target of at least 44 pt whose content shrinks under the finger. */
export function Press({
  children,
  className = '',
  onPress,
  ...pressable
}: PressProps): ReactElement {
  const scale = useSharedValue(1);
  const downAtX = useRef(Number.NaN);
  const shrink = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Pressable
      role="button"
      {...pressable}
      className={`min-h-[44px] min-w-[44px] justify-center ${className}`}
      onPressIn={(event) => {
        downAtX.current = event.nativeEvent.pageX;
        scale.set(withTiming(PRESS_SCALE, TIMING));
      }}
      onPress={(event) => {
        // A browser also clicks whatever travelled with a dragging mouse.
        const isDrag =
          Platform.OS === 'web' &&
          Math.abs(event.nativeEvent.pageX - downAtX.current) > DRAG_PT;
        downAtX.current = Number.NaN;
        if (!isDrag) onPress?.(event);
      }}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
    >
      <Animated.View style={shrink}>{children}</Animated.View>
    </Pressable>
  );
}
