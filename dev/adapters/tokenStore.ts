import type { TokenStore } from '@/adapters/tokenStore';

const TOKEN_KEY = 'lintel.sessionToken';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
};
