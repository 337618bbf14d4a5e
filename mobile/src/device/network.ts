import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './types';

// An unknown state counts as online, and so does a network without internet: the server may be on it.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
