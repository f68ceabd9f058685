import type { TokenStore } from '../src/services/tokenStore';

const TOKEN_KEY = 'previewSessionToken';

/** The browser preview has no secure store. */
export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
