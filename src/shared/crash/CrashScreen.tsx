import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Panel } from '../components/Panel';
import { Pill } from '../components/Pill';
import { Words } from '../components/Words';
import { reportFault } from './reports';

/** A display on a shelf has nobody to tap the button. */
const RESTART_AFTER_S = 10;

export function CrashScreen({
  error,
  retry,
}: Readonly<ErrorBoundaryProps>): ReactElement {
  useEffect(() => {
    reportFault(error);
    const timer = setInterval(retry, RESTART_AFTER_S * 1000);
    return () => clearInterval(timer);
  }, [error, retry]);
  return (
    <View className="flex-1 justify-center bg-page p-4" testID="crash">
      <View className="w-full max-w-[480px] gap-5 self-center">
        <Panel role="alert" look="hero" className="gap-2">
          <Words size="title" hue="hero-print">
            Something went wrong
          </Words>
          <Words hue="hero-pencil">
            {`The app starts again by itself in ${RESTART_AFTER_S} seconds.`}
          </Words>
        </Panel>
        <Pill label="Restart now" look="lead" size="large" onPress={retry} />
      </View>
    </View>
  );
}
