import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/adapters/connectivity';

function createConnectivity(): Connectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  // The default reachability check sends a request to Google, also in the demo.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const isNowConnected = state.isConnected ?? true;
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    listeners.forEach((listener) => listener(isNowConnected));
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const nativeConnectivity = createConnectivity();
