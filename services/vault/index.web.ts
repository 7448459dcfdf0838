import { TOKEN_KEY, type Vault } from './types';

/** Browsers have no keychain. The content security policy keeps other scripts away from the origin's storage. */
export const vault: Vault = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
};
