import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Panel } from '../../../shared/components/Panel';
import { Words } from '../../../shared/components/Words';
import { usePreferences } from '../../settings/usePreferences';
import type { Density } from '../layout';
import { READINGS, type Reading, readingOf } from '../readout';
import { useSky } from '../useSky';
import { READOUT } from '../wording';
import { SIZES } from './density';

interface ReadoutProps {
  readonly density: Density;
}

interface FigureProps extends ReadoutProps {
  readonly reading: Reading;
}

/** The vertical rate has the longest unit, so its column is the widest. */
const THREE_COLUMNS = ['w-[33%]', 'w-[39%]', 'w-[28%]'];
const SMALL_NAME = { fontSize: 10, lineHeight: 13 };

function Figure({ reading, density }: FigureProps): ReactElement | null {
  const units = usePreferences((state) => state.units);
  const measure = useSky(
    useShallow(({ focused }) => focused && readingOf(reading, focused, units)),
  );
  if (!measure) return null;
  const fontSize = SIZES[density].figurePt;
  return (
    <Words
      size="heading"
      isTabular
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
    >
      {measure.value}
      <Unit unit={measure.unit} density={density} />
    </Words>
  );
}

const Unit = memo(function Unit({
  unit,
  density,
}: ReadoutProps & { readonly unit: string }): ReactElement {
  return (
    <Words size={density === 'grand' ? 'body' : 'fine'} hue="pencil">
      {unit && ` ${unit}`}
    </Words>
  );
});

export function Readout({ density }: ReadoutProps): ReactElement {
  return (
    <Panel
      box={`grow flex-row flex-wrap content-around ${SIZES[density].readout}`}
      testID="readout"
    >
      {READINGS.map((reading, place) => (
        <View
          key={reading}
          accessible
          className={
            density === 'grand' ? 'w-1/2 py-1' : THREE_COLUMNS[place % 3]
          }
        >
          <Words
            size="eyebrow"
            hue="pencil"
            maxFontSizeMultiplier={1.15}
            style={density === 'compact' && SMALL_NAME}
          >
            {READOUT[reading]}
          </Words>
          <Figure reading={reading} density={density} />
        </View>
      ))}
    </Panel>
  );
}
