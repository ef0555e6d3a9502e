/** @jsxImportSource react */
import {
  type CSSProperties,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react';
import { createStore } from 'zustand/vanilla';
import { type Angle, FADE_IN_MS, STEP_MS, type TurningProps } from './types';

const BOX = { display: 'grid', willChange: 'transform' };

export function createAngle(): Angle {
  return createStore(() => 0);
}

/**
 * A browser has no UI thread, and repaints for each turn made by a script. An
 * animation leaves the frames between two steps to its compositor.
 */
export function Turning({
  by,
  isReversed,
  fadesIn,
  style,
  testID,
  children,
}: TurningProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    const rotate = (deg: number): string =>
      `rotate(${isReversed ? -deg : deg}deg)`;
    element.style.transform = rotate(by.getState());
    if (fadesIn) element.animate({ opacity: [0, 1] }, FADE_IN_MS);
    const effect = new KeyframeEffect(element, null, STEP_MS);
    const step = new Animation(effect);
    return by.subscribe((deg, fromDeg) => {
      element.style.transform = rotate(deg);
      effect.setKeyframes({ transform: [rotate(fromDeg), rotate(deg)] });
      step.currentTime = 0;
      step.play();
    });
  }, [by, isReversed, fadesIn]);
  return (
    <div
      ref={ref}
      data-testid={testID}
      style={{ ...BOX, ...(style as CSSProperties) }}
    >
      {children}
    </div>
  );
}
