import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';
import { clampZoom } from './lens';

const ZOOM_PER_PIXEL = 0.01;

/** Browsers report a trackpad's pinch as the wheel with Ctrl held. */
export function useWheelZoom(
  onZoom: (change: (zoom: number) => number) => void,
): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    const element: unknown = view.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const onWheel = (event: WheelEvent): void => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onZoom((zoom) =>
        clampZoom(zoom * Math.exp(-event.deltaY * ZOOM_PER_PIXEL)),
      );
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [onZoom]);
  return view;
}
