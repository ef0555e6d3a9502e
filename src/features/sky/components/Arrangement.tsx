import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { type Layout, MIN_SCOPE_PT } from '../layout';
import { useSky } from '../useSky';
import { useSwipe } from '../useSwipe';
import { Chips } from './Chips';
import { SIZES } from './density';
import { HeroCard } from './HeroCard';
import { IdlePanel } from './IdlePanel';
import { Readout } from './Readout';
import { SkyScope } from './SkyScope';
import { TopBar } from './TopBar';

interface ArrangementProps {
  readonly layout: Layout;
  /** On screen. Under large text the rest scrolls, and the scope still fits. */
  readonly heightPt: number;
  /** False in the background and behind a sheet. */
  readonly isSeen: boolean;
}

const FADED_AT_PT = 320;

/** Places the parts of Sky, and makes the card and the scope swipeable. */
export function Arrangement({
  layout,
  heightPt,
  isSeen,
}: ArrangementProps): ReactElement {
  const { density } = layout;
  const canSwipe = useSky((sky) => sky.inView.length > 1);
  const hasFocus = useSky((sky) => sky.focused !== null);
  const readout = hasFocus ? (
    <Readout density={density} />
  ) : (
    <IdlePanel density={density} />
  );
  const chips = (
    <Chips canWrap={layout.kind === 'beside' && density !== 'compact'} />
  );
  const { gap } = SIZES[density];
  const shiftPt = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    opacity: Math.max(0.2, 1 - Math.abs(shiftPt.get()) / FADED_AT_PT),
    transform: [{ translateX: shiftPt.get() }],
  }));
  const card = (
    <GestureDetector gesture={useSwipe(shiftPt, canSwipe)} touchAction="pan-y">
      <Animated.View style={following}>
        <HeroCard density={density} />
      </Animated.View>
    </GestureDetector>
  );
  const scope = (
    <GestureDetector gesture={useSwipe(shiftPt, canSwipe)} touchAction="pan-y">
      <View
        collapsable={false}
        className="flex-1"
        style={{ minHeight: MIN_SCOPE_PT }}
      >
        <SkyScope isActive={isSeen} />
      </View>
    </GestureDetector>
  );

  if (layout.kind === 'beside') {
    return (
      <View className="grow flex-row gap-4 px-4">
        <View
          className={`w-[42%] min-w-[320px] max-w-[560px] justify-center ${density === 'compact' ? '' : 'gap-2'}`}
        >
          <TopBar />
          <View className={gap}>
            {card}
            <View>{readout}</View>
          </View>
          {chips}
        </View>
        <View className="flex-1 py-2" style={{ maxHeight: heightPt }}>
          {scope}
        </View>
      </View>
    );
  }
  if (layout.kind === 'above') {
    return (
      <View className="grow gap-3 px-4 py-2">
        <TopBar />
        <View className="flex-row gap-4">
          <View className="flex-1">{card}</View>
          <View className="flex-1">{readout}</View>
        </View>
        {scope}
        {chips}
      </View>
    );
  }
  return (
    <View className="grow px-4">
      <TopBar />
      <View className={`grow ${gap}`}>
        {card}
        {scope}
        <View>{readout}</View>
      </View>
      {chips}
    </View>
  );
}
