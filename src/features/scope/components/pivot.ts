import { StyleSheet, type ViewStyle } from 'react-native';

export const { PIVOT } = StyleSheet.create({
  /** A point without size, for things to hang from and turn about. */
  PIVOT: { position: 'absolute', width: 0, height: 0 },
});

export function squareAround(radiusPt: number): ViewStyle {
  return {
    position: 'absolute',
    left: -radiusPt,
    top: -radiusPt,
    width: 2 * radiusPt,
    height: 2 * radiusPt,
  };
}
