import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../../shared/design/usePalette';
import { headingDeg } from '../../observer/useHeading';
import { Beam } from './Beam';
import { OWN_LAYER, squareAround } from './pivot';

const HALF_WIDTH_DEG = 28;

/** Which way the user faces, as a beam from the observer's dot. */
export const Facing = memo(function Facing({
  radiusPt,
}: {
  readonly radiusPt: number;
}): ReactElement {
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  return (
    <Animated.View
      testID="scope-facing"
      style={[squareAround(radiusPt), OWN_LAYER, turning]}
    >
      <Beam
        radiusPt={radiusPt}
        fromDeg={-HALF_WIDTH_DEG}
        toDeg={HALF_WIDTH_DEG}
        colour={usePalette().print}
        opacity={0.4}
        strongAt={{ x: 0, y: 0 }}
        goneAt={{ x: 0, y: -radiusPt * 0.95 }}
      />
    </Animated.View>
  );
});
