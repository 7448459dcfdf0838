import * as SecureStore from 'expo-secure-store';
import { TOKEN_KEY, type Vault } from './types';

// Readable while the phone is locked, so that "Got it" can sync, and never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
};
