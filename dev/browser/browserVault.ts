import type { Vault } from '@divit/mobile-app/src/lib/storage/stores';

const KEY = 'divit.token';

export const browserVault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
