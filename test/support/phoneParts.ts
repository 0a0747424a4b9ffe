/** AsyncStorage over a map. Writes fail while `full` is set. */
export function memoryStorage(values = new Map()) {
  return {
    values,
    full: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      if (this.full) throw new Error('database or disk is full');
      for (const [key, value] of pairs) values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function memoryVault(token = null) {
  return {
    read: async () => token,
    write: async (next) => void (token = next),
    clear: async () => void (token = null),
  };
}

/** Leaves a phone's storage and vault as a sign-in would. */
export async function plantToken({ storage, vault, serverUrl }, token) {
  await storage.multiSet([['divit/token-server', serverUrl]]);
  await vault.write(token);
}
