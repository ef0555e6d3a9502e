import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sendToSky } from './useSky';

const START_PT = 16;
const COMMIT_PT = 48;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_S = 0.1;
const ENTRY_PT = 56;
const SETTLE = { duration: 260, easing: Easing.out(Easing.cubic) };

function swipe(isLeft: boolean): void {
  sendToSky({ kind: 'swipe', toward: isLeft ? 'farther' : 'nearer' });
}

/**
 * A horizontal swipe that moves the focus; `shiftPt` follows the finger. It is
 * never disabled, because a browser is slow to give the gesture back.
 */
export function useSwipe(
  shiftPt: SharedValue<number>,
  hasOthers: boolean,
): PanGesture {
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .maxPointers(1)
        .activeOffsetX([-START_PT, START_PT])
        .failOffsetY([-2 * START_PT, 2 * START_PT])
        .onUpdate(({ translationX }) => shiftPt.set(translationX))
        .onEnd(({ translationX, velocityX }, isFinished) => {
          const thrownPt = translationX + velocityX * FLICK_S;
          const settle = withTiming(0, SETTLE);
          if (!isFinished || !hasOthers || Math.abs(thrownPt) < COMMIT_PT) {
            shiftPt.set(settle);
            return;
          }
          // The next card comes in from the side that the finger left.
          const entryPt = -Math.sign(thrownPt) * ENTRY_PT;
          shiftPt.set(
            withSequence(withTiming(entryPt, { duration: 0 }), settle),
          );
          scheduleOnRN(swipe, thrownPt < 0);
        }),
    [shiftPt, hasOthers],
  );
}
