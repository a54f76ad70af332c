import { Bytes } from 'firebase/firestore';
import { createMissingPhotoError, toJpegUri } from '../src/utils/photos';

const UPLOAD_TIMEOUT_MS = 90_000;

/** A MediaStore that keeps each JPEG in one Firestore document, under the app's security rules. */
export function createFirestoreMediaStore(database) {
  return {
    /** The file's `linkId` names the link whose trainer may read it. Resolves to a storagePath. */
    async upload({ base64, linkId }, path) {
      const fields = { linkId, bytes: Bytes.fromBase64String(base64) };
      await database.write(path, fields, { timeoutMs: UPLOAD_TIMEOUT_MS });
      return path;
    },

    async getUrl(storagePath) {
      const media = await database.read({ path: storagePath });
      if (!media) throw createMissingPhotoError();
      return toJpegUri(media.bytes.toBase64());
    },

    remove: (storagePath) => database.remove(storagePath),
  };
}
