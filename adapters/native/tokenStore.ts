import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'lintel.sessionToken';
// iOS may launch the app while the device is locked, to prewarm it or for a notification action.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  read: () => getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  remove: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
