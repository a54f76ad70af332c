import { openPhotoDirectory } from '../../src/services/PhotoFileService';
import { createMissingPhotoError, toJpegUri } from '../../src/utils/photos';

function toFileName(path) {
  return path.replaceAll('/', '_');
}

/** A MediaStore on this device's file system. Another device cannot read what it holds. */
export function createFileSystemMediaStore() {
  const directory = openPhotoDirectory('dev-media');
  return {
    async upload({ base64 }, path) {
      await directory.write(toFileName(path), base64);
      return path;
    },

    async getUrl(storagePath) {
      const base64 = await directory.read(toFileName(storagePath));
      if (!base64) throw createMissingPhotoError();
      return toJpegUri(base64);
    },

    remove: (storagePath) => directory.remove(toFileName(storagePath)),
  };
}
