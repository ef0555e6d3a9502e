import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import type { Network } from './types';

export const realNetwork: Network = {
  watch(listener) {
    let wasOnline: boolean | undefined;
    let isWatching = true;
    const report = (state: NetworkState): void => {
      // Android is "connected" before its link can carry anything.
      const isOnline =
        state.isConnected !== false && state.isInternetReachable !== false;
      if (!isWatching || isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    };
    const subscription = addNetworkStateListener(report);
    void getNetworkStateAsync().then((state) => {
      if (wasOnline === undefined) report(state);
    });
    return () => {
      isWatching = false;
      subscription.remove();
    };
  },
};
