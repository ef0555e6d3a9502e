import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Glyph, type GlyphName } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { feel } from '../../../shared/design/feel';

interface KnobProps {
  readonly glyph: GlyphName;
  readonly caption: string;
  /** What a press does, for screen readers. */
  readonly action: string;
  readonly scale: number;
  readonly onPress: () => void;
  readonly testID: string;
}

/** A round pill over its caption: narrow enough for the corner that a dial leaves. */
export function Knob({
  glyph,
  caption,
  action,
  scale,
  onPress,
  testID,
}: KnobProps): ReactElement {
  const sizePt = 34 * scale;
  return (
    <Press
      aria-label={action === caption ? action : `${caption}. ${action}`}
      testID={testID}
      onPress={() => {
        feel('choice');
        onPress();
      }}
    >
      <View className="items-center gap-0.5" style={{ minWidth: 64 * scale }}>
        <View
          className="items-center justify-center rounded-full bg-well"
          style={{ width: sizePt, height: sizePt }}
        >
          <Glyph name={glyph} sizePt={18 * scale} />
        </View>
        <Text
          className="font-firm text-pencil"
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 11 * scale, lineHeight: 14 * scale }}
        >
          {caption}
        </Text>
      </View>
    </Press>
  );
}
