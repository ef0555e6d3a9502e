import { type ReactElement, useMemo } from 'react';
import { Panel } from '../../../shared/components/Panel';
import { identify } from '../../identity/identify';
import { RouteLine } from '../../routes/components/RouteLine';
import { useRoute } from '../../routes/useRoute';
import type { Sighting } from '../../visibility/types';
import type { Density } from '../layout';
import { cardSentence } from '../wording';
import { SIZES } from './density';
import { LookCue } from './LookCue';
import { Nameplate } from './Nameplate';

interface FocusCardProps {
  readonly sighting: Sighting;
  readonly density: Density;
}

export function FocusCard({ sighting, density }: FocusCardProps): ReactElement {
  const { aircraft } = sighting.track;
  const identity = useMemo(() => identify(aircraft), [aircraft]);
  return (
    <Panel
      look="hero"
      box={`grow justify-between ${SIZES[density].card}`}
      testID="focus-card"
    >
      <Nameplate
        identity={identity}
        sentence={cardSentence(identity, sighting)}
        density={density}
      />
      <RouteLine state={useRoute(sighting)} isCompact={density === 'compact'} />
      <LookCue sighting={sighting} density={density} />
    </Panel>
  );
}
