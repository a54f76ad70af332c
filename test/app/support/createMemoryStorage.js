import { createStorageService } from '../../../src/services/StorageService';

/** Returns a storage service over `entries`, a Map that a test can inspect, corrupt or reuse. */
export function createMemoryStorage(entries = new Map()) {
  const backend = {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key)]),
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async (key) => entries.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  return createStorageService(backend, '');
}
