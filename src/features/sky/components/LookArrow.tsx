import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Glyph } from '../../../shared/components/Glyph';
import { headingDeg, useCompassStatus } from '../../observer/useHeading';

interface LookArrowProps {
  /** Null when the aircraft is straight up. */
  readonly bearingDeg: number | null;
  readonly sizePt: number;
}

/** Points at the aircraft; with no compass, as on a north-up map. */
export function LookArrow({
  bearingDeg,
  sizePt,
}: LookArrowProps): ReactElement {
  const hasCompass = useCompassStatus((status) => status.kind === 'live');
  const turn = useAnimatedStyle(() => {
    const facingDeg = hasCompass ? headingDeg.get() : 0;
    const deg = bearingDeg === null ? 0 : bearingDeg - facingDeg;
    return { transform: [{ rotate: `${deg}deg` }] };
  });
  return (
    <View
      className="items-center justify-center rounded-full bg-hero-beacon"
      style={{ width: sizePt, height: sizePt }}
    >
      <Animated.View style={turn} testID="look-arrow">
        <Glyph
          name={bearingDeg === null ? 'zenith' : 'arrow'}
          hue="on-beacon"
          sizePt={Math.round(sizePt * 0.6)}
        />
      </Animated.View>
    </View>
  );
}
