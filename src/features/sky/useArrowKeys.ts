import { useEffect } from 'react';
import { Platform } from 'react-native';
import { sendToSky } from './useSky';

function onKey(event: KeyboardEvent): void {
  // With a modifier, the arrows belong to the browser's history.
  if (event.altKey || event.metaKey || event.ctrlKey) return;
  if (event.key === 'ArrowRight')
    sendToSky({ kind: 'swipe', toward: 'farther' });
  if (event.key === 'ArrowLeft') sendToSky({ kind: 'swipe', toward: 'nearer' });
}

export function useArrowKeys(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [isEnabled]);
}
