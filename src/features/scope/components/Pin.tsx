/** @jsxImportSource react */
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { Point } from '../types';
import { PIVOT } from './pivot';

interface PinProps {
  readonly at: Point;
  readonly children: ReactNode;
}

/** Holds views at a point of the dial. A transform, so that no layout runs. */
export function Pin({ at, children }: PinProps): ReactElement {
  if (Platform.OS === 'web') {
    // A score of these move at each draw, and a bare element is far cheaper.
    const transform = `translate(${at.x}px, ${at.y}px)`;
    return <div style={{ ...PIVOT, transform }}>{children}</div>;
  }
  const transform = [{ translateX: at.x }, { translateY: at.y }];
  return <View style={[PIVOT, { transform }]}>{children}</View>;
}
