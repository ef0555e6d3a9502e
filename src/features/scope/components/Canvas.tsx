/** @jsxImportSource react */
import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

interface CanvasProps {
  readonly radiusPt: number;
  readonly children: ReactNode;
}

/** A square SVG whose origin is its middle. */
export function Canvas({ radiusPt, children }: CanvasProps): ReactElement {
  const sizePt = 2 * radiusPt;
  return (
    <Svg
      width={sizePt}
      height={sizePt}
      viewBox={`${-radiusPt} ${-radiusPt} ${sizePt} ${sizePt}`}
    >
      {children}
    </Svg>
  );
}
