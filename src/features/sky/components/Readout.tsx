import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { Words } from '../../../shared/components/Words';
import { usePreferences } from '../../settings/usePreferences';
import type { Sighting } from '../../visibility/types';
import type { Layout } from '../layout';
import { readingsOf } from '../readout';
import { SIZES } from './density';

interface ReadoutProps {
  readonly sighting: Sighting;
  readonly layout: Layout;
}

/** The vertical rate has the longest unit, so its column is the widest. */
const THREE_COLUMNS = ['w-[33%]', 'w-[39%]', 'w-[28%]'];
const SMALL_NAME = { fontSize: 10, lineHeight: 13 };

export function Readout({ sighting, layout }: ReadoutProps): ReactElement {
  const units = usePreferences((state) => state.units);
  const { figurePt, readout } = SIZES[layout.density];
  const isGrand = layout.density === 'grand';
  const figure = { fontSize: figurePt, lineHeight: Math.round(figurePt * 1.2) };
  return (
    <Panel
      box={`grow flex-row flex-wrap content-around ${readout}`}
      testID="readout"
    >
      {readingsOf(sighting, units).map(({ name, value, unit }, place) => (
        <View
          key={name}
          accessible
          className={isGrand ? 'w-1/2 py-1' : THREE_COLUMNS[place % 3]}
        >
          <Words
            size="eyebrow"
            hue="pencil"
            maxFontSizeMultiplier={1.15}
            style={layout.density === 'compact' && SMALL_NAME}
          >
            {name}
          </Words>
          <Words size="heading" isTabular style={figure}>
            {value}
            <Words size={isGrand ? 'body' : 'fine'} hue="pencil">
              {unit && ` ${unit}`}
            </Words>
          </Words>
        </View>
      ))}
    </Panel>
  );
}
