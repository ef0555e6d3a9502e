import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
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
import { Pointer } from './Pointer';

interface LookCueProps {
  readonly density: Density;
}

interface Cue {
  readonly bearingDeg: number | null;
  readonly line: string;
  readonly detail: string;
  readonly isSunny: boolean;
}

function cueOf(sky: SkyState): Cue | null {
  const { focused, viewpoint, skyMs } = sky;
  if (!focused || !viewpoint) return null;
  const pass = passOf(sky);
  return {
    bearingDeg: isStraightUp(focused) ? null : Math.round(focused.bearingDeg),
    line: lookCue(focused),
    detail: pass ? passLine(pass) : LAST_POSITION,
    isSunny: isNearSun(viewpoint.spot, focused, skyMs),
  };
}

export function LookCue({ density }: LookCueProps): ReactElement | null {
  const cue = useSky(useShallow(cueOf));
  if (!cue) return null;
  const { isSunny, ...pointing } = cue;
  return (
    <View className="flex-row" testID="look-cue">
      <Pointer {...pointing} density={density}>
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
