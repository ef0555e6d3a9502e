import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../settings/usePreferences';
import { CENTRE_WORDS, ORIENTATION_WORDS, SCOPE_WORDS } from '../wording';
import { Knob } from './Knob';

interface KnobsProps {
  readonly scale: number;
  /** Heading-up is chosen, but there is no compass. */
  readonly isFallback: boolean;
  readonly isZoomed: boolean;
  readonly onZoom: (zoom: number) => void;
}

export const Knobs = memo(function Knobs({
  scale,
  isFallback,
  isZoomed,
  onZoom,
}: KnobsProps): ReactElement {
  const centre = usePreferences((state) => state.scopeCentre);
  const orientation = usePreferences((state) => state.orientation);
  return (
    <>
      <View className="absolute bottom-0 left-0">
        <Knob
          {...CENTRE_WORDS[centre]}
          glyph={centre}
          scale={scale}
          testID="scope-centre"
          onPress={() =>
            usePreferences.setState({
              scopeCentre: centre === 'aircraft' ? 'observer' : 'aircraft',
            })
          }
        />
      </View>
      <View className="absolute right-0 bottom-0">
        <Knob
          {...ORIENTATION_WORDS[isFallback ? 'fallback' : orientation]}
          glyph={orientation === 'north' || isFallback ? 'north' : 'compass'}
          scale={scale}
          testID="scope-orientation"
          onPress={() =>
            usePreferences.setState({
              orientation: orientation === 'north' ? 'heading' : 'north',
            })
          }
        />
      </View>
      {isZoomed && (
        <View className="absolute top-0 right-0">
          <Knob
            caption={SCOPE_WORDS.resetZoom}
            action={SCOPE_WORDS.resetZoom}
            glyph="unzoom"
            scale={scale}
            testID="scope-reset-zoom"
            onPress={() => onZoom(1)}
          />
        </View>
      )}
    </>
  );
});
