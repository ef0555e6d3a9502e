/** @jsxImportSource react */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Point } from '../types';
import { PIVOT } from './pivot';

interface PinProps {
  readonly at: Point;
  readonly children: ReactNode;
}

/** Holds views at a point of the dial. A transform, so that no layout runs. */
export function Pin({ at, children }: PinProps): ReactElement {
  const transform = [{ translateX: at.x }, { translateY: at.y }];
  return <View style={[PIVOT, { transform }]}>{children}</View>;
}
