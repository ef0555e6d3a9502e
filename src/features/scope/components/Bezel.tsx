import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Path } from 'react-native-svg';
import { TYPEFACES } from '../../../shared/design/tokens';
import { usePalette } from '../../../shared/design/usePalette';
import { POINTS } from '../../../shared/geo/angles';
import { Turning } from '../../../shared/turning';
import type { Angle } from '../../../shared/turning/types';
import type { Dial } from '../dial';
import { linePath } from '../drawing/paths';
import { polar } from '../projection';
import { Canvas } from './Canvas';
import { Pin } from './Pin';
import { squareAround } from './pivot';

interface BezelProps {
  readonly dial: Dial;
  readonly up: Angle;
}

const CARDINALS = POINTS.filter((_, octant) => octant % 2 === 0);
const TICKS_DEG = Array.from({ length: 72 }, (_, index) => index * 5).filter(
  (deg) => (deg + 5) % 90 > 10,
);

export const Bezel = memo(function Bezel({
  dial: { sizePt, facePt, markScale },
  up,
}: BezelProps): ReactElement {
  const palette = usePalette();
  const middlePt = (facePt + sizePt / 2) / 2;
  const letterPt = 8 * markScale;
  const ticks = (isMajor: boolean, halfPt: number): string =>
    TICKS_DEG.filter((deg) => (deg % 45 === 0) === isMajor)
      .map((deg) =>
        linePath([
          polar(deg, middlePt - halfPt),
          polar(deg, middlePt + halfPt),
        ]),
      )
      .join('');
  return (
    <>
      <View style={squareAround(sizePt / 2)}>
        <Canvas radiusPt={sizePt / 2}>
          <Path
            d={ticks(false, 1.6 * markScale)}
            stroke={palette.pencil}
            strokeOpacity={0.45}
            strokeWidth={markScale}
            strokeLinecap="round"
          />
          <Path
            d={ticks(true, 3 * markScale)}
            stroke={palette.pencil}
            strokeWidth={1.6 * markScale}
            strokeLinecap="round"
          />
        </Canvas>
      </View>
      {CARDINALS.map((letter, quarter) => (
        <Pin key={letter} at={polar(quarter * 90, middlePt)}>
          <Turning by={up} isTiny style={squareAround(letterPt)}>
            <Text
              allowFontScaling={false}
              style={{
                color: quarter === 0 ? palette.print : palette.pencil,
                fontFamily: quarter === 0 ? TYPEFACES.heavy : TYPEFACES.firm,
                fontSize: 11 * markScale,
                lineHeight: 2 * letterPt,
                textAlign: 'center',
              }}
            >
              {letter}
            </Text>
          </Turning>
        </Pin>
      ))}
    </>
  );
});
