import type { Vault } from './types';

/** Browsers have no keychain. The content security policy keeps other scripts away from the origin's storage. */
export const vault: Vault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
};
