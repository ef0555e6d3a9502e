import { memo, type ReactElement, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../../shared/design/usePalette';
import { RAD_PER_DEG } from '../../../shared/geo/angles';
import { polar } from '../projection';
import { Beam } from './Beam';
import { OWN_LAYER, squareAround } from './pivot';

const ROUND = { duration: 9000, easing: Easing.linear };
const WIDTH_DEG = 64;
const CENTRE = { x: 0, y: 0 };

/** Drawn once and turned on the UI thread. Reduced motion leaves it still. */
export const Sweep = memo(function Sweep({
  radiusPt,
}: {
  readonly radiusPt: number;
}): ReactElement {
  const turnDeg = useSharedValue(0);
  useEffect(() => {
    turnDeg.set(withRepeat(withTiming(360, ROUND), -1));
    return () => cancelAnimation(turnDeg);
  }, [turnDeg]);
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnDeg.get()}deg` }],
  }));
  return (
    <Animated.View
      testID="scope-sweep"
      style={[squareAround(radiusPt), OWN_LAYER, turning]}
    >
      <Beam
        radiusPt={radiusPt}
        fromDeg={0}
        toDeg={WIDTH_DEG}
        colour={usePalette().beacon}
        opacity={0.42}
        strongAt={polar(90, radiusPt * Math.sin(WIDTH_DEG * RAD_PER_DEG))}
        goneAt={CENTRE}
      />
    </Animated.View>
  );
});
