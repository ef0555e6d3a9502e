import type { ReactElement } from 'react';
import { backendAddress, useDemoChoice } from '../../../shared/api/backend';
import { Pill } from '../../../shared/components/Pill';
import type { Density } from '../layout';
import type { Idle } from '../outlook';
import type { SkyState } from '../types';
import { FAULTS, SKY } from '../wording';
import { EmptyCard } from './EmptyCard';
import { FocusCard } from './FocusCard';
import { IdleCard } from './IdleCard';

interface HeroCardProps {
  readonly sky: SkyState;
  readonly idle: Idle | null;
  readonly density: Density;
}

export function HeroCard({ sky, idle, density }: HeroCardProps): ReactElement {
  const { focused, health, traffic } = sky;
  const isDemoChosen = useDemoChoice((demo) => demo.isChosen);
  if (focused) return <FocusCard sighting={focused} density={density} />;
  if (idle) return <IdleCard why={idle.why} density={density} />;
  if (!('fault' in health)) {
    return (
      <EmptyCard
        eyebrow={SKY.moment}
        title={SKY.starting}
        line={SKY.startingLine}
        density={density}
        testID="sky-starting"
      />
    );
  }
  return (
    <EmptyCard
      eyebrow={SKY.retrying}
      title={FAULTS[health.fault].title}
      line={
        backendAddress() === null ? SKY.noAddress : FAULTS[health.fault].why
      }
      density={density}
      testID="sky-down"
    >
      {traffic.feedAtMs === null && !isDemoChosen && (
        <Pill
          look="lead"
          label={SKY.tryDemo}
          onPress={() => useDemoChoice.setState({ isChosen: true })}
          testID="try-demo"
        />
      )}
    </EmptyCard>
  );
}
