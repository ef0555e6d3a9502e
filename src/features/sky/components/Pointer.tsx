import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FitWords } from '../../../shared/components/FitWords';
import type { Density } from '../layout';
import { SIZES } from './density';
import { LookArrow } from './LookArrow';

interface PointerProps {
  /** Null for straight up. */
  readonly bearingDeg: number | null;
  readonly line: string;
  readonly detail: string;
  readonly density: Density;
  readonly children?: ReactNode;
}

/** The arrow, and beside it the words on where to look. */
export function Pointer({
  bearingDeg,
  line,
  detail,
  density,
  children,
}: PointerProps): ReactElement {
  const { cuePt, detailPt } = SIZES[density];
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <LookArrow bearingDeg={bearingDeg} sizePt={Math.round(cuePt * 2.2)} />
      <View className="flex-1">
        <FitWords size="heading" hue="hero-print" maxPt={cuePt}>
          {line}
        </FitWords>
        <FitWords size="note" hue="hero-pencil" maxPt={detailPt}>
          {detail}
        </FitWords>
        {children}
      </View>
    </View>
  );
}
