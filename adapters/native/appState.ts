import { AppState } from 'react-native';

import type { AppStateAdapter } from '@/adapters/appState';

export const nativeAppState: AppStateAdapter = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
