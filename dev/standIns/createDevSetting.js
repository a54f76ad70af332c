/** Returns `{ read, write }` for a stand-in's setting, which survives a restart. */
export function createDevSetting(storage, name, defaultValue) {
  const key = `dev:${name}`;
  return {
    read: async () => JSON.parse(await storage.getItem(key)) ?? defaultValue,
    write: (value) => storage.setItem(key, JSON.stringify(value)),
  };
}
