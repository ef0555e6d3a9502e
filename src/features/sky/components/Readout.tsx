import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { Words } from '../../../shared/components/Words';
import type { Measure } from '../../../shared/units';
import { usePreferences } from '../../settings/usePreferences';
import type { Density } from '../layout';
import { READINGS, type Reading, readingOf } from '../readout';
import { useSky } from '../useSky';
import { READOUT } from '../wording';
import { SIZES } from './density';
import { readoutFit } from './readoutFit';

interface ReadoutProps {
  readonly density: Density;
}

interface FigureProps extends ReadoutProps {
  readonly reading: Reading;
  readonly scale: number;
}

interface PartProps {
  readonly reading: Reading;
  readonly part: keyof Measure;
}

const SMALL_NAME = { fontSize: 10, lineHeight: 13 };

/** Bare text, so that a tick renders no view. */
function Part({ reading, part }: PartProps): string {
  const units = usePreferences((state) => state.units);
  const text = useSky(({ focused }) =>
    focused ? readingOf(reading, focused, units)[part] : '',
  );
  return part === 'unit' && text ? ` ${text}` : text;
}

function Figure({ reading, density, scale }: FigureProps): ReactElement {
  const { figurePt, unitPt } = SIZES[density];
  const lineHeight = Math.round(figurePt * scale * 1.2);
  return (
    <Words
      size="heading"
      isTabular
      allowFontScaling={false}
      style={{ fontSize: figurePt * scale, lineHeight }}
    >
      <Part reading={reading} part="value" />
      <Words
        size="fine"
        hue="pencil"
        allowFontScaling={false}
        style={{ fontSize: unitPt * scale, lineHeight }}
      >
        <Part reading={reading} part="unit" />
      </Words>
    </Words>
  );
}

export function Readout({ density }: ReadoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [widthPt, setWidthPt] = useState(Infinity);
  const { widths, scale } = readoutFit(density, widthPt, fontScale);
  return (
    <Panel box={`grow ${SIZES[density].readout}`} testID="readout">
      <View
        className="grow flex-row flex-wrap content-around"
        onLayout={(event) => setWidthPt(event.nativeEvent.layout.width)}
      >
        {READINGS.map((reading, place) => (
          <View
            key={reading}
            accessible
            className={density === 'grand' ? 'py-1' : ''}
            style={{ width: `${widths[place % widths.length] ?? 0}%` }}
          >
            <Words
              size="eyebrow"
              hue="pencil"
              maxFontSizeMultiplier={Math.max(1, scale)}
              style={density === 'compact' && SMALL_NAME}
            >
              {READOUT[reading]}
            </Words>
            <Figure {...{ reading, density, scale }} />
          </View>
        ))}
      </View>
    </Panel>
  );
}
