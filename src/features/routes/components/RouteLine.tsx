import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Words } from '../../../shared/components/Words';
import type { RouteState } from '../types';
import { codeOf, NO_ROUTE, routeLabel, shortName } from '../wording';

const MAX_TEXT_SCALE = 1.4;
const COMPACT_DETAIL = { fontSize: 12, lineHeight: 16 };

interface PairProps {
  readonly lines: readonly [main: string, detail: string];
  readonly isCompact: boolean;
  readonly isMuted?: boolean;
  readonly className?: string;
}

/** Every state is two single lines, so the card keeps its height. */
export function Pair({
  lines: [main, detail],
  isCompact,
  isMuted = false,
  className,
}: PairProps): ReactElement {
  const line = {
    className,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
  };
  return (
    <View className="flex-1">
      <Words
        {...line}
        size={isCompact ? 'control' : 'heading'}
        hue={isMuted ? 'hero-pencil' : 'hero-print'}
      >
        {main}
      </Words>
      <Words
        {...line}
        size="note"
        hue="hero-pencil"
        style={isCompact && COMPACT_DETAIL}
      >
        {detail}
      </Words>
    </View>
  );
}

interface RouteLineProps {
  readonly state: RouteState;
  readonly isCompact?: boolean;
}

/** Drawn on the hero card. */
export function RouteLine({
  state,
  isCompact = false,
}: RouteLineProps): ReactElement {
  if (state.kind !== 'found') {
    return (
      <View testID="route-card" className="flex-row">
        <Pair lines={NO_ROUTE[state.kind]} isCompact={isCompact} isMuted />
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
      className="flex-row gap-3"
    >
      <Pair lines={[codeOf(origin), shortName(origin)]} isCompact={isCompact} />
      <Pair
        lines={[codeOf(destination), shortName(destination)]}
        isCompact={isCompact}
        className="text-right"
      />
      <View
        className={`absolute inset-x-[76px] flex-row items-center gap-2 ${isCompact ? 'h-[20px]' : 'h-[24px]'}`}
      >
        <View className="h-px flex-1 bg-hero-pencil opacity-40" />
        <Glyph name="next" hue="hero-pencil" sizePt={16} />
        <View className="h-px flex-1 bg-hero-pencil opacity-40" />
      </View>
    </View>
  );
}
