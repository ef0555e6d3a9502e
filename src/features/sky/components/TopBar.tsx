import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { Words } from '../../../shared/components/Words';
import { placeLine } from '../../focus/wording';
import { usePreferences } from '../../settings/usePreferences';
import { REACH_NAMES } from '../../settings/wording';
import { sendToSky, useSky } from '../useSky';
import { SKY } from '../wording';

const MAX_FONT_SCALE = 1.2;

function Pager(): ReactElement | null {
  const place = useSky((sky) => sky.place);
  const count = useSky((sky) => sky.inView.length);
  if (place === 0) return null;
  const step = (toward: 'nearer' | 'farther', side: 'previous' | 'next') => (
    <Pill
      label={SKY[side]}
      glyph={side}
      isGlyphOnly
      isDisabled={count < 2}
      onPress={() => sendToSky({ kind: 'swipe', toward })}
      testID={`focus-${side}`}
    />
  );
  return (
    <View className="-ml-1 flex-row items-center">
      {step('nearer', 'previous')}
      <Words
        size="control"
        isTabular
        className="min-w-[48px] text-center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        testID="focus-place"
      >
        {placeLine(place, count)}
      </Words>
      {step('farther', 'next')}
    </View>
  );
}

export const TopBar = memo(function TopBar(): ReactElement {
  const reach = usePreferences((state) => state.reach);
  const isDemo = useSky((sky) => sky.traffic.isDemo);
  return (
    <View className="-mr-1 flex-row items-center gap-0.5">
      <Pager />
      <View className="flex-1 items-start pl-1">
        <View
          className={isDemo ? 'rounded-full bg-print px-2 py-1' : 'max-w-full'}
        >
          <Words
            size="eyebrow"
            hue={isDemo ? 'page' : 'pencil'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            testID={isDemo ? 'demo-label' : undefined}
          >
            {isDemo ? SKY.demo : REACH_NAMES[reach]}
          </Words>
        </View>
      </View>
      <Pill
        label={SKY.pro}
        onPress={() => router.navigate('/pro')}
        testID="open-pro"
      />
      <Pill
        label={SKY.settings}
        glyph="settings"
        isGlyphOnly
        onPress={() => router.navigate('/settings')}
        testID="open-settings"
      />
    </View>
  );
});
