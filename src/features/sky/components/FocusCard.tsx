import type { ReactElement } from 'react';
import { Panel } from '../../../shared/components/Panel';
import type { Density } from '../layout';
import { SIZES } from './density';
import { GatedRoute } from './GatedRoute';
import { LookCue } from './LookCue';
import { Nameplate } from './Nameplate';

interface FocusCardProps {
  readonly density: Density;
}

export function FocusCard({ density }: FocusCardProps): ReactElement {
  return (
    <Panel
      look="hero"
      box={`grow justify-between ${SIZES[density].card}`}
      testID="focus-card"
    >
      <Nameplate density={density} />
      <GatedRoute size={density} />
      <LookCue density={density} />
    </Panel>
  );
}
