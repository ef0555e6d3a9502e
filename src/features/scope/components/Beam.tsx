import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { wedgePath } from '../drawing/paths';
import type { Point } from '../types';
import { Canvas } from './Canvas';

interface BeamProps {
  readonly radiusPt: number;
  readonly fromDeg: number;
  readonly toDeg: number;
  readonly colour: string;
  readonly opacity: number;
  readonly strongAt: Point;
  readonly goneAt: Point;
}

/** A wedge of light that fades from one point to another. */
export function Beam(beam: BeamProps): ReactElement {
  const { radiusPt, fromDeg, toDeg, colour, opacity, strongAt, goneAt } = beam;
  const id = useId();
  return (
    <Canvas radiusPt={radiusPt}>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={strongAt.x}
          y1={strongAt.y}
          x2={goneAt.x}
          y2={goneAt.y}
        >
          <Stop offset={0} stopColor={colour} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={colour} stopOpacity={opacity * 0.36} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={wedgePath(fromDeg, toDeg, radiusPt)} fill={`url(#${id})`} />
    </Canvas>
  );
}
