import { type ReactElement, useMemo } from 'react';
import { Panel } from '../../../shared/components/Panel';
import { identify } from '../../identity/identify';
import type { Sighting } from '../../visibility/types';
import type { Density } from '../layout';
import { cardSentence } from '../wording';
import { SIZES } from './density';
import { GatedRoute } from './GatedRoute';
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
      <GatedRoute sighting={sighting} size={density} />
      <LookCue sighting={sighting} density={density} />
    </Panel>
  );
}
