import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL. `configure` drops existing listeners, so it runs first.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let isSubscribed = true;
      let wasConnected: boolean | null = null;
      const removeListener = addEventListener(state => {
        // `isInternetReachable` stays false without the probe; `isConnected` is null while unknown.
        const isConnected = state.isConnected !== false;
        // NetInfo delivers its first state asynchronously, even to a removed listener.
        if (isSubscribed && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
      return () => {
        isSubscribed = false;
        removeListener();
      };
    },
  };
}
