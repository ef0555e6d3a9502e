import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Turning } from '../../../shared/turning';
import { heading, useCompassStatus } from '../../observer/useHeading';

interface LookArrowProps {
  /** Null when the aircraft is straight up. */
  readonly bearingDeg: number | null;
  readonly sizePt: number;
}

/** Points at the aircraft; with no compass, as on a north-up map. */
export function LookArrow({
  bearingDeg,
  sizePt,
}: LookArrowProps): ReactElement {
  const hasCompass = useCompassStatus((status) => status.kind === 'live');
  const name = bearingDeg === null ? 'zenith' : 'arrow';
  const arrow = (
    <View
      style={{ transform: [{ rotate: `${bearingDeg ?? 0}deg` }] }}
      testID="look-arrow"
    >
      <Glyph name={name} hue="on-beacon" sizePt={Math.round(sizePt * 0.6)} />
    </View>
  );
  return (
    <View
      className="items-center justify-center rounded-full bg-hero-beacon"
      style={{ width: sizePt, height: sizePt }}
    >
      {hasCompass && bearingDeg !== null ? (
        <Turning by={heading} isReversed>
          {arrow}
        </Turning>
      ) : (
        arrow
      )}
    </View>
  );
}
