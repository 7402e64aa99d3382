import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/src/types/device.types';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
