import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pill } from '../../../shared/components/Pill';
import { useObserver } from '../../observer/useObserver';
import { usePreferences } from '../../settings/usePreferences';
import { activeSectors } from '../myView';
import { MY_VIEW } from './viewWording';

export function MyViewChip(): ReactElement | null {
  const observer = useObserver((state) => state.observer);
  const myView = usePreferences((stored) => stored.myView);
  if (!observer || !activeSectors(myView, observer)) return null;
  return (
    <Pill
      label={MY_VIEW.chip}
      onPress={() => router.navigate('/settings')}
      testID="chip-my-view"
    />
  );
}
