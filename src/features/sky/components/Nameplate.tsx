import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FitWords } from '../../../shared/components/FitWords';
import { Glyph } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { Tags } from '../../identity/components/Tags';
import { identify } from '../../identity/identify';
import type { Density } from '../layout';
import { sendToSky, useSky } from '../useSky';
import { articleHint, cardSentence, SKY } from '../wording';
import { SIZES } from './density';
import { Reason } from './Reason';

interface NameplateProps {
  readonly density: Density;
}

const ACTIONS = [
  { name: 'farther', label: SKY.next },
  { name: 'nearer', label: SKY.previous },
];

function act({ nativeEvent }: AccessibilityActionEvent): void {
  const toward = nativeEvent.actionName;
  if (toward === 'farther' || toward === 'nearer') {
    sendToSky({ kind: 'swipe', toward });
  }
}

export function Nameplate({ density }: NameplateProps): ReactElement | null {
  const named = useSky(
    useShallow(({ focused }) => {
      if (!focused) return null;
      const identity = identify(focused.track.aircraft);
      return { identity, sentence: cardSentence(identity, focused) };
    }),
  );
  if (!named) return null;
  const { identity, sentence } = named;
  const { airline, title, type } = identity;
  const { titlePt, namePt } = SIZES[density];
  const name = { size: 'heading', maxPt: namePt } as const;
  const chevron = <Glyph name="next" hue="hero-pencil" sizePt={namePt} />;
  return (
    <View>
      <View
        className="flex-row items-center gap-3"
        style={{ minHeight: Math.round(namePt * 1.2) }}
      >
        {airline && (
          <View aria-hidden className="flex-1">
            <FitWords {...name} hue="hero-print">
              {airline.name}
            </FitWords>
          </View>
        )}
        <Reason />
      </View>
      <View className="flex-row items-center gap-2">
        <View
          accessible
          role="heading"
          aria-label={sentence}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={act}
          className="min-w-[45%] flex-1"
        >
          <FitWords size="title" hue="hero-print" maxPt={titlePt}>
            {title}
          </FitWords>
        </View>
        <Tags identity={identity} />
      </View>
      {type ? (
        <Press
          aria-label={articleHint(type.name)}
          className="-my-3 py-3"
          onPress={() =>
            router.navigate({
              pathname: '/airframe',
              params: { type: type.code },
            })
          }
          testID="aircraft-type"
        >
          <FitWords
            {...name}
            hue="hero-print"
            trailer={{ view: chevron, widthPt: namePt }}
          >
            {type.name}
          </FitWords>
        </Press>
      ) : (
        <View aria-hidden testID="aircraft-type">
          <FitWords {...name} hue="hero-pencil">
            {SKY.unknownType}
          </FitWords>
        </View>
      )}
    </View>
  );
}
