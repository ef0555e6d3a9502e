import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Turning } from '../../../shared/turning';
import { heading, useCompassStatus } from '../../observer/useHeading';
import type { Density } from '../layout';
import { discPt } from './density';

interface LookArrowProps {
  /** Null when the aircraft is straight up. */
  readonly bearingDeg: number | null;
  readonly density: Density;
}

/** Points at the aircraft; with no compass, as on a north-up map. */
export function LookArrow({
  bearingDeg,
  density,
}: LookArrowProps): ReactElement {
  const hasCompass = useCompassStatus((status) => status.kind === 'live');
  const arrow = (
    <View
      style={{ transform: [{ rotate: `${bearingDeg ?? 0}deg` }] }}
      testID="look-arrow"
    >
      <Glyph
        name={bearingDeg === null ? 'zenith' : 'arrow'}
        hue="on-beacon"
        sizePt={Math.round(discPt(density) * 0.6)}
      />
    </View>
  );
  return hasCompass && bearingDeg !== null ? (
    <Turning by={heading} isReversed>
      {arrow}
    </Turning>
  ) : (
    arrow
  );
}
