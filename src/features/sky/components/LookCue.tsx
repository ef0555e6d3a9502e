import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Words } from '../../../shared/components/Words';
import { isNearSun } from '../../visibility/sun';
import {
  isStraightUp,
  lookCue,
  passLine,
  SUN_CAUTION,
} from '../../visibility/wording';
import type { Density } from '../layout';
import { passOf } from '../outlook';
import type { SkyState } from '../types';
import { useSky } from '../useSky';
import { LAST_POSITION } from '../wording';
import { LookArrow } from './LookArrow';
import { Pointer, PointerLine } from './Pointer';

interface LookCueProps {
  readonly density: Density;
}

const LINES = {
  cue: ({ focused }: SkyState): string => (focused ? lookCue(focused) : ''),
  detail: (sky: SkyState): string => {
    const pass = passOf(sky);
    return pass ? passLine(pass) : LAST_POSITION;
  },
};

function Line(
  props: LookCueProps & { readonly part: keyof typeof LINES },
): ReactElement {
  return <PointerLine {...props}>{useSky(LINES[props.part])}</PointerLine>;
}

function Arrow({ density }: LookCueProps): ReactElement {
  const bearingDeg = useSky(({ focused }) =>
    focused && !isStraightUp(focused) ? Math.round(focused.bearingDeg) : null,
  );
  return <LookArrow bearingDeg={bearingDeg} density={density} />;
}

/** Each part reads the sky itself, so a tick renders only what it changes. */
export function LookCue({ density }: LookCueProps): ReactElement {
  const isSunny = useSky(
    ({ focused, viewpoint, skyMs }) =>
      focused && viewpoint && isNearSun(viewpoint.spot, focused, skyMs),
  );
  return (
    <View className="flex-row" testID="look-cue">
      <Pointer arrow={<Arrow density={density} />} density={density}>
        <Line part="cue" density={density} />
        <Line part="detail" density={density} />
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
