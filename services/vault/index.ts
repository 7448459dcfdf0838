import * as SecureStore from 'expo-secure-store';
import type { Vault } from './types';

// Readable while the phone is locked, so that "Got it" can sync, and never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
};
