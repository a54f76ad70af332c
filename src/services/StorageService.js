/** Returns the part of an AsyncStorage-compatible `backend` whose keys start with `prefix`. */
export function createStorageService(backend, prefix = 'chalkpost:') {
  async function listKeys() {
    const keys = await backend.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  return {
    getItem: (key) => backend.getItem(prefix + key),
    setItem: (key, value) => backend.setItem(prefix + key, value),
    removeItem: (key) => backend.removeItem(prefix + key),
    createScope: (name) => createStorageService(backend, `${prefix}${name}:`),

    async listScopeNames() {
      const keys = await listKeys();
      return [...new Set(keys.map((key) => key.slice(prefix.length).split(':')[0]))];
    },

    async entries() {
      const pairs = await backend.multiGet(await listKeys());
      return pairs.map(([key, value]) => [key.slice(prefix.length), value]);
    },

    async clear() {
      await backend.multiRemove(await listKeys());
    },
  };
}
