import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from '../ports/connectivity';

/** An unknown state counts as online, so that the request is attempted. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  return {
    isOnline: async () => hasConnection(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
      return () => subscription.remove();
    },
  };
}
