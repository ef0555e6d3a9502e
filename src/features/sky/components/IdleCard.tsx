import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pill } from '../../../shared/components/Pill';
import type { EmptySky } from '../../focus/types';
import { emptySkyLine, IDLE_TITLE, widenLabel } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { usePreferences } from '../../settings/usePreferences';
import type { Density } from '../layout';
import { SKY } from '../wording';
import { EmptyCard } from './EmptyCard';

interface IdleCardProps {
  readonly why: EmptySky;
  readonly density: Density;
}

export function IdleCard({ why, density }: IdleCardProps): ReactElement {
  const name =
    why.kind === 'arrival' ? identify(why.sighting.track.aircraft).title : '';
  const wider = 'widerReach' in why ? why.widerReach : null;
  return (
    <EmptyCard
      eyebrow={SKY.clear}
      title={IDLE_TITLE}
      line={emptySkyLine(why, name)}
      density={density}
      testID="sky-idle"
    >
      {wider && (
        <Pill
          look="hero"
          label={widenLabel(wider)}
          onPress={() => usePreferences.setState({ reach: wider })}
        />
      )}
      {why.kind === 'blocked' && (
        <Pill
          look="hero"
          label={SKY.editMyView}
          onPress={() => router.navigate('/settings')}
        />
      )}
    </EmptyCard>
  );
}
