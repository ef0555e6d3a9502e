import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Glyph } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { Words } from '../../../shared/components/Words';
import { reasonLine } from '../../focus/wording';
import { sendToSky, useSky } from '../useSky';
import { AUTOMATIC_HINT } from '../wording';

export const Reason = memo(function Reason(): ReactElement | null {
  const reason = useSky(useShallow((sky) => sky.reason));
  if (!reason) return null;
  if (reason.kind !== 'pick') {
    return (
      <Words
        size="eyebrow"
        hue={reason.kind === 'emergency' ? 'amber' : 'hero-pencil'}
        maxFontSizeMultiplier={1.3}
        testID="focus-reason"
      >
        {reasonLine(reason)}
      </Words>
    );
  }
  return (
    <Press
      aria-label={AUTOMATIC_HINT}
      className="-my-3.5"
      onPress={() => sendToSky({ kind: 'automatic' })}
      testID="focus-reason"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-hero-well py-0.5 pr-1.5 pl-2.5">
        <Words
          size="control"
          hue="hero-print"
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {reasonLine(reason)}
        </Words>
        <Glyph name="close" hue="hero-pencil" sizePt={14} />
      </View>
    </Press>
  );
});
