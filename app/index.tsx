import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LocationGate } from '../src/features/observer/components/LocationGate';
import { useObserver } from '../src/features/observer/useObserver';
import { SkyScreen } from '../src/features/sky/components/SkyScreen';

export default function HomeRoute(): ReactElement {
  const hasPlace = useObserver((state) => state.observer !== null);
  return (
    <View role="main" className="flex-1">
      {hasPlace ? <SkyScreen /> : <LocationGate />}
    </View>
  );
}
