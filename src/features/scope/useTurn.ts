import { useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { GLIDE_MS } from '../../shared/design/tokens';
import { signedDeg } from '../../shared/geo/angles';
import { headingDeg } from '../observer/useHeading';
import { RELAYOUT_DEG } from './frame';

export type TurnStyle = ReturnType<
  typeof useAnimatedStyle<{ transform: { rotate: string }[] }>
>;

export interface Turn {
  /** The bearing at the top of the screen. */
  readonly upDeg: DerivedValue<number>;
  readonly dial: TurnStyle;
  /** Undoes the dial's turn. Every label shares this one style. */
  readonly upright: TurnStyle;
}

const GLIDE = { duration: GLIDE_MS, easing: Easing.out(Easing.cubic) };

/** The dial turns on the UI thread: a compass sample costs no React render. */
export function useTurn(
  isHeadingUp: boolean,
  onTurn: (upDeg: number) => void,
): Turn {
  const follows = useSharedValue(false);
  const slackDeg = useSharedValue(0);
  const upDeg = useDerivedValue(
    () => (follows.get() ? headingDeg.get() : 0) + slackDeg.get(),
  );

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (follows.get() === isHeadingUp) return;
      follows.set(isHeadingUp);
      slackDeg.set(
        signedDeg(upDeg.get() - (isHeadingUp ? headingDeg.get() : 0)),
      );
      slackDeg.set(withTiming(0, GLIDE));
    });
  }, [isHeadingUp, follows, slackDeg, upDeg]);

  useAnimatedReaction(
    () => Math.round(upDeg.get() / RELAYOUT_DEG) * RELAYOUT_DEG,
    (deg, before) => {
      if (deg !== before) scheduleOnRN(onTurn, deg);
    },
  );

  const dial = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-upDeg.get()}deg` }],
  }));
  const upright = useAnimatedStyle(() => ({
    transform: [{ rotate: `${upDeg.get()}deg` }],
  }));
  return useMemo(() => ({ upDeg, dial, upright }), [upDeg, dial, upright]);
}
