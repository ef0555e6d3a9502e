import { memo, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import type { Units } from '../../../shared/units';
import { isTappable } from '../touch';
import type { ScopeSky } from '../types';
import { fartherLine, SCOPE_WORDS, spokenRow } from '../wording';

interface RowProps {
  readonly icao24: string;
  readonly words: string;
  readonly isFocus: boolean;
  readonly onPick: ((icao24: string) => void) | null;
}

const Row = memo(function Row({
  icao24,
  words,
  isFocus,
  onPick,
}: RowProps): ReactElement {
  const pick = (): void => onPick?.(icao24);
  return (
    <Pressable
      role="button"
      aria-label={isFocus ? `${words}, ${SCOPE_WORDS.inFocus}` : words}
      className="flex-1"
      disabled={!onPick}
      // On Android this would also stop TalkBack from pressing the row.
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      onAccessibilityTap={pick}
      onPress={pick}
    />
  );
});

interface SpokenListProps
  extends Pick<ScopeSky, 'inView' | 'marks' | 'focused'> {
  readonly units: Units;
  readonly onPick: (icao24: string) => void;
}

/** Nobody listens further down; stepping the focus reaches the rest. */
const MOST_ROWS = 20;

/** Each answer renews the list; at each tick a screen reader would only chatter. */
function isSameNews(a: SpokenListProps, b: SpokenListProps): boolean {
  return (
    a.focused?.track === b.focused?.track &&
    a.marks[0]?.track === b.marks[0]?.track &&
    a.inView.length === b.inView.length &&
    a.marks.length === b.marks.length &&
    a.units === b.units &&
    a.onPick === b.onPick
  );
}

/** Clear bands behind the dial: VoiceOver skips views without size or opacity. */
export const SpokenList = memo(function SpokenList(
  props: SpokenListProps,
): ReactElement {
  const { inView, marks, focused, units, onPick } = props;
  const listed = [...inView.slice(0, MOST_ROWS), ...marks.slice(0, MOST_ROWS)];
  const unlisted = inView.length - MOST_ROWS;
  return (
    <View
      role="group"
      aria-label={listed.length > 0 ? SCOPE_WORDS.list : SCOPE_WORDS.empty}
      accessible={listed.length === 0}
      testID="scope-list"
      className="pointer-events-none absolute inset-0"
    >
      {listed.map((sighting) => {
        const isOutOfView = marks.includes(sighting);
        return (
          <Row
            key={sighting.icao24}
            icao24={sighting.icao24}
            words={spokenRow(sighting, isOutOfView, units)}
            isFocus={sighting.icao24 === focused?.icao24}
            onPick={isTappable(sighting, isOutOfView) ? onPick : null}
          />
        );
      })}
      {unlisted > 0 && (
        <Row
          icao24=""
          words={fartherLine(unlisted)}
          isFocus={false}
          onPick={null}
        />
      )}
    </View>
  );
}, isSameNews);
