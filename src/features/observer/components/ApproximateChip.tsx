import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pill } from '../../../shared/components/Pill';
import { useObserver } from '../useObserver';
import { PLACE } from '../wording';

export function ApproximateChip(): ReactElement | null {
  if (!useObserver((state) => state.observer?.isApproximate)) return null;
  return (
    <Pill
      label={PLACE.approximate}
      glyph="location"
      onPress={() => router.navigate('/location')}
      testID="chip-approximate"
    />
  );
}
