import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDemoChoice } from '../../../shared/api/backend';
import { Glyph } from '../../../shared/components/Glyph';
import { Pill } from '../../../shared/components/Pill';
import { Press } from '../../../shared/components/Press';
import { Words } from '../../../shared/components/Words';
import { placeLine } from '../../focus/wording';
import { usePreferences } from '../../settings/usePreferences';
import { REACH_NAMES } from '../../settings/wording';
import { sendToSky, useSky } from '../useSky';
import { SKY } from '../wording';

const MAX_FONT_SCALE = 1.2;

interface StepProps {
  readonly side: 'previous' | 'next';
  readonly isAlone: boolean;
}

const Step = memo(function Step({ side, isAlone }: StepProps): ReactElement {
  const toward = side === 'next' ? 'farther' : 'nearer';
  return (
    <Pill
      label={SKY[side]}
      glyph={side}
      isGlyphOnly
      isDisabled={isAlone}
      onPress={() => sendToSky({ kind: 'swipe', toward })}
      testID={`focus-${side}`}
    />
  );
});

function Pager(): ReactElement | null {
  const place = useSky((sky) => sky.place);
  const count = useSky((sky) => sky.inView.length);
  if (place === 0) return null;
  return (
    <View className="-ml-1 flex-row items-center">
      <Step side="previous" isAlone={count < 2} />
      <Words
        size="control"
        isTabular
        className="min-w-[48px] text-center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        testID="focus-place"
      >
        {placeLine(place, count)}
      </Words>
      <Step side="next" isAlone={count < 2} />
    </View>
  );
}

/** The reach, or DEMO: a button to leave by, if the user asked for the demo. */
function Source(): ReactElement {
  const reach = usePreferences((state) => state.reach);
  const isDemo = useSky((sky) => sky.traffic.isDemo);
  const isChosen = useDemoChoice((demo) => demo.isChosen);
  const words = {
    size: 'eyebrow',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  if (!isDemo && !isChosen) {
    return (
      <Words {...words} hue="pencil">
        {REACH_NAMES[reach]}
      </Words>
    );
  }
  const tag = (
    <View className="flex-row items-center rounded-full bg-print px-2 py-1">
      <Words {...words} hue="page" testID="demo-label">
        {SKY.demo}
      </Words>
      {isChosen && <Glyph name="close" hue="page" sizePt={14} />}
    </View>
  );
  if (!isChosen) return tag;
  return (
    <Press
      aria-label={SKY.leaveDemo}
      onPress={() => useDemoChoice.setState({ isChosen: false })}
    >
      {tag}
    </Press>
  );
}

export function TopBar(): ReactElement {
  return (
    <View className="-mr-1 flex-row items-center gap-0.5">
      <Pager />
      <View className="flex-1 flex-row pl-1">
        <Source />
      </View>
      <Pill
        label={SKY.pro}
        maxFontScale={MAX_FONT_SCALE}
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
}
