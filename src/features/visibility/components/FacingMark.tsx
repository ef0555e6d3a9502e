import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Glyph } from '../../../shared/components/Glyph';
import { headingDeg, useCompassStatus } from '../../observer/useHeading';

/** The user at the dial's hub, pointing the way they face if that is known. */
export function FacingMark(): ReactElement {
  const isLive = useCompassStatus((status) => status.kind === 'live');
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  return (
    <View className="absolute inset-0 items-center justify-center">
      {isLive ? (
        <Animated.View style={turn}>
          <Glyph name="arrow" hue="beacon-print" sizePt={26} />
        </Animated.View>
      ) : (
        <View className="h-2.5 w-2.5 rounded-full bg-print" />
      )}
    </View>
  );
}
