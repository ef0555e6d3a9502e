import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { CrashScreen } from '../../../shared/crash/CrashScreen';
import { sendToSky } from '../useSky';

/** Forgets the traffic, or an aircraft that broke the screen would again. */
export function SkyCrashScreen(
  props: Readonly<ErrorBoundaryProps>,
): ReactElement {
  useEffect(() => sendToSky({ kind: 'restart' }), []);
  return <CrashScreen {...props} />;
}
