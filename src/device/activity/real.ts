import { AppState, type AppStateStatus } from 'react-native';
import type { Activity } from './types';

// iOS is "inactive" under a system dialog, where the app can still be seen.
function isOnScreen(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const realActivity: Activity = {
  watch(listener) {
    let wasOnScreen = isOnScreen(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isOnScreen(state) === wasOnScreen) return;
      wasOnScreen = !wasOnScreen;
      listener(wasOnScreen);
    });
    listener(wasOnScreen);
    return () => subscription.remove();
  },
};
