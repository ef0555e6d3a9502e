import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

/** An angle is stepped this often, and its views ease between the steps. */
export const STEP_MS = 100;
export const FADE_IN_MS = 250;

/** Degrees, unwrapped. Stepping it causes no React render. */
export interface Angle extends StoreApi<number> {
  /** On a phone, its eased value on the UI thread. */
  readonly eased?: SharedValue<number>;
}

export interface Turn {
  readonly by: Angle;
  /** Turns anticlockwise. */
  readonly isReversed?: boolean;
  readonly fadesIn?: boolean;
  /** Too small for a short step to show, so a browser is spared its easing. */
  readonly isTiny?: boolean;
}

export interface TurningProps extends Turn {
  readonly style?: ViewStyle;
  readonly testID?: string;
  readonly children: ReactNode;
}
