import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { FitWords } from '../../../shared/components/FitWords';
import { Glyph } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { Tags } from '../../identity/components/Tags';
import type { Identity } from '../../identity/types';
import type { Density } from '../layout';
import { sendToSky } from '../useSky';
import { articleHint, SKY } from '../wording';
import { SIZES } from './density';
import { Reason } from './Reason';

interface NameplateProps {
  readonly identity: Identity;
  readonly sentence: string;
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

export const Nameplate = memo(function Nameplate({
  identity,
  sentence,
  density,
}: NameplateProps): ReactElement {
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
});
