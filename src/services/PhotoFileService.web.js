import { del, delMany, get, keys, set } from 'idb-keyval';

export function openPhotoDirectory(directoryName) {
  const prefix = `${directoryName}/`;
  return {
    write: (name, base64) => set(prefix + name, base64),
    read: async (name) => (await get(prefix + name)) ?? null,
    remove: (name) => del(prefix + name),
    clear: async () => delMany((await keys()).filter((key) => key.startsWith(prefix))),
  };
}

export function deleteTemporaryImage(uri) {
  URL.revokeObjectURL(uri);
}
