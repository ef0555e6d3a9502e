import type { ReactElement } from 'react';
import { LocationGate } from '../src/features/observer/components/LocationGate';
import { useObserver } from '../src/features/observer/useObserver';
import { SkyScreen } from '../src/features/sky/components/SkyScreen';

export default function HomeRoute(): ReactElement {
  const hasPlace = useObserver((state) => state.observer !== null);
  return hasPlace ? <SkyScreen /> : <LocationGate />;
}
