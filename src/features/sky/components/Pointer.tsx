import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FitWords } from '../../../shared/components/FitWords';
import type { Density } from '../layout';
import { discPt, SIZES } from './density';

interface PointerProps {
  readonly arrow: ReactNode;
  readonly density: Density;
  readonly children: ReactNode;
}

/** The arrow, and beside it the words on where to look. */
export function Pointer({
  arrow,
  density,
  children,
}: PointerProps): ReactElement {
  const sizePt = discPt(density);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View
        className="items-center justify-center rounded-full bg-hero-beacon"
        style={{ width: sizePt, height: sizePt }}
      >
        {arrow}
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

interface PointerLineProps {
  readonly part: keyof typeof PARTS;
  readonly density: Density;
  readonly children: string;
}

const PARTS = {
  cue: { size: 'heading', hue: 'hero-print' },
  detail: { size: 'note', hue: 'hero-pencil' },
} as const;

export function PointerLine({
  part,
  density,
  children,
}: PointerLineProps): ReactElement {
  return (
    <FitWords {...PARTS[part]} maxPt={SIZES[density][`${part}Pt`]}>
      {children}
    </FitWords>
  );
}
