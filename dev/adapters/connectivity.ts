import type { Connectivity } from '@/adapters/connectivity';

/** In Chromium, NetInfo listens to `navigator.connection` alone, which does not report every loss of connection. */
export const browserConnectivity: Connectivity = {
  isConnected: () => navigator.onLine,
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
