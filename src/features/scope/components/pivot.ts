import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** Without its own compositor layer, a browser repaints a view to turn it. */
export const OWN_LAYER = Platform.select<object>({
  web: { willChange: 'transform' },
  default: {},
}) as ViewStyle;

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
