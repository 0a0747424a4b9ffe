import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { Vault } from './stores';

const KEY = 'divit.token';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureVault: Vault = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (token) => setItemAsync(KEY, token, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
