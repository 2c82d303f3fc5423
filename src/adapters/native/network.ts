import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../../ports/network';

/** Android requires a validated network, so a captive portal is offline; iOS only a route. */
function isOnline({ isInternetReachable }: NetworkState): boolean {
  return isInternetReachable !== false;
}

export function createNativeNetwork(): Network {
  return {
    isOnline: async () => isOnline(await getNetworkStateAsync()),

    watchConnectivity(listener) {
      let wasOnline: boolean | null = null;
      // Android also emits an event for each change of signal strength or bandwidth.
      const subscription = addNetworkStateListener((networkState) => {
        if (isOnline(networkState) === wasOnline) return;
        wasOnline = isOnline(networkState);
        listener(wasOnline);
      });
      return () => subscription.remove();
    },
  };
}
