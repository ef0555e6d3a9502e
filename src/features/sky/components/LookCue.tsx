import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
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
import { Pointer } from './Pointer';

interface LookCueProps {
  readonly sighting: Sighting;
  readonly density: Density;
}

export function LookCue({ sighting, density }: LookCueProps): ReactElement {
  const sky = useSky();
  const pass = useMemo(() => passOf(sky), [sky]);
  const isSunny =
    sky.viewpoint && isNearSun(sky.viewpoint.spot, sighting, sky.skyMs);
  return (
    <View className="flex-row" testID="look-cue">
      <Pointer
        bearingDeg={isStraightUp(sighting) ? null : sighting.bearingDeg}
        line={lookCue(sighting)}
        detail={pass ? passLine(pass) : LAST_POSITION}
        density={density}
      >
        {isSunny && (
          <View className="flex-row items-center gap-1">
            <Glyph name="sun" hue="hero-print" sizePt={14} />
            <Words size="note" hue="hero-print" className="shrink">
              {SUN_CAUTION}
            </Words>
          </View>
        )}
      </Pointer>
    </View>
  );
}
