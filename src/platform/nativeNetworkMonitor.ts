import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../lib/system/NetworkMonitor';

// On Android, `isConnected` is false for a transport that expo-network does not know, such as satellite.
function hasNetworkInterface(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  isConnected: async () => hasNetworkInterface(await getNetworkStateAsync()),
  onChange(listener) {
    let wasConnected: boolean | undefined;
    // Android also emits an event for each change of signal strength.
    const subscription = addNetworkStateListener((state) => {
      const isConnected = hasNetworkInterface(state);
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
    return () => subscription.remove();
  },
};
