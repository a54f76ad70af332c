import { Directory, File, Paths } from 'expo-file-system';

/** Returns a store of JPEGs by name, in the document directory, which the system never purges. */
export function openPhotoDirectory(directoryName) {
  const directory = new Directory(Paths.document, directoryName);
  const getFile = (name) => new File(directory, `${name}.jpg`);
  return {
    async write(name, base64) {
      const file = getFile(name);
      file.create({ intermediates: true, overwrite: true });
      file.write(base64, { encoding: 'base64' });
    },

    /** Resolves to the file's base64, or to null if it does not exist. */
    async read(name) {
      const file = getFile(name);
      return file.exists ? file.base64() : null;
    },

    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },

    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}

/** Deletes the copy that the picker or the compressor left in the app's cache. */
export function deleteTemporaryImage(uri) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
