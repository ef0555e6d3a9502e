import type { ViewStyle } from 'react-native';

/** A point without size, for things to hang from and turn about. */
export const PIVOT = { position: 'absolute', width: 0, height: 0 } as const;

export function squareAround(radiusPt: number): ViewStyle {
  return {
    position: 'absolute',
    left: -radiusPt,
    top: -radiusPt,
    width: 2 * radiusPt,
    height: 2 * radiusPt,
  };
}
