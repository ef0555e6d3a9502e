import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import type { RouteState } from '../types';
import { codeOf, NO_ROUTE, routeLabel, shortName } from '../wording';
import { Line, Pair, type RouteSize } from './Pair';

const RULE = <View className="h-px flex-1 bg-hero-pencil opacity-40" />;

interface RouteLineProps {
  readonly state: RouteState;
  readonly size: RouteSize;
}

/** Drawn on the hero card. */
export function RouteLine({ state, size }: RouteLineProps): ReactElement {
  if (state.kind !== 'found') {
    return (
      <View testID="route-card" className="flex-row">
        <Pair lines={NO_ROUTE[state.kind]} size={size} />
      </View>
    );
  }
  const { origin, destination } = state;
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
        <Line size={size} part="detail">
          {shortName(origin)}
        </Line>
        <Line size={size} part="detail">
          {shortName(destination)}
        </Line>
      </View>
    </View>
  );
}
