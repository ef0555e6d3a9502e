import { memo, type ReactElement, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { usePalette } from '../../../shared/design/usePalette';
import { linePath, wedgePath } from '../drawing/paths';
import { polar } from '../projection';
import { Canvas } from './Canvas';
import { OWN_LAYER, squareAround } from './pivot';

const ROUND = { duration: 9000, easing: Easing.linear };
const WIDTH_DEG = 90;
const SLICE_DEG = 1.5;
/** SVG has no conic gradient, so thin slices make one. */
const SLICES = Array.from({ length: WIDTH_DEG / SLICE_DEG }, (_, index) => ({
  fromDeg: index * SLICE_DEG,
  opacity: 0.26 * (((index + 1) * SLICE_DEG) / WIDTH_DEG) ** 2.2,
}));

/** Drawn once and turned on the UI thread. Reduced motion leaves it still. */
export const Sweep = memo(function Sweep({
  radiusPt,
}: {
  readonly radiusPt: number;
}): ReactElement {
  const { beacon } = usePalette();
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
      <Canvas radiusPt={radiusPt}>
        {SLICES.map(({ fromDeg, opacity }) => (
          <Path
            key={fromDeg}
            d={wedgePath(fromDeg, fromDeg + SLICE_DEG, radiusPt)}
            fill={beacon}
            fillOpacity={opacity}
          />
        ))}
        <Path
          d={linePath([
            polar(WIDTH_DEG, radiusPt / 20),
            polar(WIDTH_DEG, radiusPt),
          ])}
          stroke={beacon}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      </Canvas>
    </Animated.View>
  );
});
