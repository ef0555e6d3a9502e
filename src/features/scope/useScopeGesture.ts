import { useMemo, useRef } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { Frame } from './frame';
import { clampZoom } from './lens';
import { nextTap, type Tap } from './touch';

interface Handlers {
  readonly lastFrame: () => Frame | null;
  readonly upDeg: () => number;
  readonly onPick: (icao24: string) => void;
  readonly onZoom: (zoom: number) => void;
}

const TAP_SLOP_PT = 10;

/** Tap and pinch only: a one-finger drag is left to the screen's swipe. */
export function useScopeGesture(handlers: Handlers): ComposedGesture {
  const latest = useRef(handlers);
  latest.current = handlers;

  return useMemo(() => {
    let lastTap: Tap | null = null;
    let startZoom = 1;
    const tap = Gesture.Tap()
      .withTestId('scope-tap')
      .runOnJS(true)
      .maxDistance(TAP_SLOP_PT)
      .onEnd(({ x, y }, isDone) => {
        const { lastFrame, upDeg, onPick } = latest.current;
        const frame = lastFrame();
        if (!frame || !isDone) return;
        const middlePt = frame.plot.input.dial.sizePt / 2;
        const at = { x: x - middlePt, y: y - middlePt };
        const touch = { at, upDeg: upDeg() };
        lastTap = nextTap(lastTap, frame, touch, performance.now());
        if (lastTap.cluster[0]) onPick(lastTap.cluster[0]);
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => {
        startZoom = latest.current.lastFrame()?.plot.input.zoom ?? 1;
      })
      // The stretch is logarithmic, so the square keeps pace with the fingers.
      .onUpdate(({ scale }) =>
        latest.current.onZoom(clampZoom(startZoom * scale ** 2)),
      );
    return Gesture.Race(pinch, tap);
  }, []);
}
