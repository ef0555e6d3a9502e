import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Glyph } from '../../../shared/components/Glyph';
import type { RouteState } from '../types';
import { codeOf, NO_ROUTE, routeLabel, shortName } from '../wording';
import { Line, Pair, type RouteSize } from './Pair';

const RULE = <View className="h-px flex-1 bg-hero-pencil opacity-40" />;

/** The shorter name stays whole, up to half the line; the longer has the rest. */
function share(name: string, other: string): string {
  return name.length < other.length ? 'max-w-[50%] shrink-0' : 'shrink';
}

interface RouteLineProps {
  readonly state: RouteState;
  readonly size: RouteSize;
}

function isSame(a: RouteLineProps, b: RouteLineProps): boolean {
  return a.size === b.size && shallow(a.state, b.state);
}

/** Drawn on the hero card. */
export const RouteLine = memo(function RouteLine({
  state,
  size,
}: RouteLineProps): ReactElement {
  if (state.kind !== 'found') {
    return (
      <View testID="route-card" className="flex-row">
        <Pair lines={NO_ROUTE[state.kind]} size={size} />
      </View>
    );
  }
  const { origin, destination } = state;
  const from = shortName(origin);
  const to = shortName(destination);
  return (
    <View
      testID="route-card"
      accessible
      role="group"
      aria-label={routeLabel(origin, destination)}
    >
      <View className="flex-row items-center gap-3">
        <Line size={size} part="main">
          {codeOf(origin)}
        </Line>
        {RULE}
        <Glyph name="next" hue="hero-pencil" sizePt={16} />
        {RULE}
        <Line size={size} part="main">
          {codeOf(destination)}
        </Line>
      </View>
      <View className="flex-row justify-between gap-4">
        <Line size={size} part="detail" className={share(from, to)}>
          {from}
        </Line>
        <Line size={size} part="detail" className={share(to, from)}>
          {to}
        </Line>
      </View>
    </View>
  );
}, isSame);
