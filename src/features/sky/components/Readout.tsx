import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { Words } from '../../../shared/components/Words';
import type { Measure } from '../../../shared/units';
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

interface PartProps {
  readonly reading: Reading;
  readonly part: keyof Measure;
}

/** The vertical rate has the longest unit, so its column is the widest. */
const THREE_COLUMNS = ['w-[33%]', 'w-[39%]', 'w-[28%]'];
const SMALL_NAME = { fontSize: 10, lineHeight: 13 };

/** Bare text, so that a tick renders no view. */
function Part({ reading, part }: PartProps): string {
  const units = usePreferences((state) => state.units);
  const text = useSky(({ focused }) =>
    focused ? readingOf(reading, focused, units)[part] : '',
  );
  return part === 'unit' && text ? ` ${text}` : text;
}

function Figure({ reading, density }: FigureProps): ReactElement {
  const fontSize = SIZES[density].figurePt;
  return (
    <Words
      size="heading"
      isTabular
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
    >
      <Part reading={reading} part="value" />
      <Words size={density === 'grand' ? 'body' : 'fine'} hue="pencil">
        <Part reading={reading} part="unit" />
      </Words>
    </Words>
  );
}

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
