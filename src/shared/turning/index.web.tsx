/** @jsxImportSource react */
import {
  type CSSProperties,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react';
import { createStore } from 'zustand/vanilla';
import { turnElement } from './turnElement';
import type { Angle, TurningProps } from './types';

export function createAngle(): Angle {
  return createStore(() => 0);
}

export function Turning({
  by,
  isReversed,
  fadesIn,
  isTiny,
  style,
  testID,
  children,
}: TurningProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (!ref.current) return;
    return turnElement(ref.current, { by, isReversed, fadesIn, isTiny });
  }, [by, isReversed, fadesIn, isTiny]);
  return (
    <div
      ref={ref}
      data-testid={testID}
      style={{ display: 'grid', ...(style as CSSProperties) }}
    >
      {children}
    </div>
  );
}
