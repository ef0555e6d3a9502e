import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { AIRLINER_MARK } from '../../../shared/design/mark';
import { usePalette } from '../../../shared/design/usePalette';

/** Others in the same sky: x, y, turn and scale. */
const PASSERS = [
  [74, 112, -52, 0.2],
  [128, 58, 108, 0.15],
  [272, 146, 200, 0.16],
] as const;

/** The dome of sky over one person, and their line of sight to an aircraft. */
export function SkyDome(): ReactElement {
  const palette = usePalette();
  const faint = palette['hero-pencil'];
  const accent = palette['hero-beacon'];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 236" aria-hidden>
      <Path d="M8 186a152 168 0 0 1 304 0Z" fill={faint} opacity={0.07} />
      <Ellipse cx={160} cy={186} rx={152} ry={40} fill={palette['hero-well']} />
      <G fill="none" stroke={faint} strokeOpacity={0.35}>
        <Path d="M8 186a152 168 0 0 1 304 0" />
        <Ellipse cx={160} cy={186} rx={152} ry={40} />
        <Ellipse cx={160} cy={186} rx={100} ry={25} />
        <Ellipse cx={160} cy={186} rx={48} ry={11.5} />
      </G>
      {PASSERS.map(([x, y, turn, scale]) => (
        <Path
          key={x}
          d={AIRLINER_MARK}
          fill={faint}
          transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`}
        />
      ))}
      <G fill="none" strokeLinecap="round">
        <Path d="M160 186L203 106" stroke={accent} strokeWidth={2} />
        <Path
          d="M218 110V186H160"
          stroke={faint}
          strokeWidth={1.5}
          strokeDasharray="0.1 5"
        />
        <Circle cx={218} cy={78} r={31} stroke={accent} strokeWidth={2} />
      </G>
      <Path
        d={AIRLINER_MARK}
        fill={accent}
        transform="translate(218 78) rotate(58) scale(0.42)"
      />
      <Circle cx={160} cy={186} r={6} fill={palette['hero-print']} />
    </Svg>
  );
}
