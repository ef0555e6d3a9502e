import { memo, type ReactElement, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '../../../shared/design/usePalette';
import { Turning } from '../../../shared/turning';
import { heading } from '../../observer/useHeading';
import type { Dial } from '../dial';
import { wedgePath } from '../drawing/paths';
import { Canvas } from './Canvas';
import { squareAround } from './pivot';

const RADIUS_PT = 48;
const HALF_WIDTH_DEG = 28;

/** Which way the user faces, as a beam from the observer's dot. */
export const Facing = memo(function Facing({
  dial,
}: {
  readonly dial: Dial;
}): ReactElement {
  const radiusPt = RADIUS_PT * dial.markScale;
  const { pencil } = usePalette();
  const id = useId();
  return (
    <Turning by={heading} style={squareAround(radiusPt)} testID="scope-facing">
      <Canvas radiusPt={radiusPt}>
        <Defs>
          <RadialGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            fx={0}
            fy={0}
            r={radiusPt}
          >
            <Stop offset={0} stopColor={pencil} stopOpacity={0.4} />
            <Stop offset={0.5} stopColor={pencil} stopOpacity={0.16} />
            <Stop offset={1} stopColor={pencil} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path
          d={wedgePath(-HALF_WIDTH_DEG, HALF_WIDTH_DEG, radiusPt)}
          fill={`url(#${id})`}
        />
      </Canvas>
    </Turning>
  );
});
