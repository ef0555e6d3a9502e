import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { FitWords } from '../../../shared/components/FitWords';
import { Glyph } from '../../../shared/components/Glyph';
import { Words } from '../../../shared/components/Words';
import { isNearSun } from '../../visibility/sun';
import type { Sighting } from '../../visibility/types';
import {
  isStraightUp,
  lookCue,
  passLine,
  SUN_CAUTION,
} from '../../visibility/wording';
import type { Density } from '../layout';
import { passOf } from '../outlook';
import { useSky } from '../useSky';
import { LAST_POSITION } from '../wording';
import { SIZES } from './density';
import { LookArrow } from './LookArrow';

interface LookCueProps {
  readonly sighting: Sighting;
  readonly density: Density;
}

export function LookCue({ sighting, density }: LookCueProps): ReactElement {
  const sky = useSky();
  const pass = useMemo(() => passOf(sky), [sky]);
  const isSunny =
    sky.viewpoint && isNearSun(sky.viewpoint.spot, sighting, sky.skyMs);
  const { cuePt } = SIZES[density];
  return (
    <View className="flex-row items-center gap-3" testID="look-cue">
      <LookArrow
        bearingDeg={isStraightUp(sighting) ? null : sighting.bearingDeg}
        sizePt={Math.round(cuePt * 2.2)}
      />
      <View className="flex-1">
        <FitWords size="heading" hue="hero-print" maxPt={cuePt}>
          {lookCue(sighting)}
        </FitWords>
        <FitWords
          size="note"
          hue="hero-pencil"
          maxPt={Math.max(13, cuePt * 0.8)}
        >
          {pass ? passLine(pass) : LAST_POSITION}
        </FitWords>
        {isSunny && (
          <View className="flex-row items-center gap-1">
            <Glyph name="sun" hue="hero-print" sizePt={14} />
            <Words size="note" hue="hero-print" className="shrink">
              {SUN_CAUTION}
            </Words>
          </View>
        )}
      </View>
    </View>
  );
}
