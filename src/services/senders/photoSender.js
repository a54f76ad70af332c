import { photoPayloadSchema } from '@chalkpost/domain/schemas/trackingPayloads';
import { ConnectionError, OfflineError } from '../../utils/errors';
import { createMissingPhotoError, toJpegUri } from '../../utils/photos';
import { deletePendingPhoto, readPendingPhoto } from '../PendingPhotoService';
import { buildPhotoQuery } from '../queries/tracking';

/** The first attempt and three retries. */
const MAX_UPLOAD_ATTEMPTS = 4;

function getMediaPath(userId, photoId) {
  return `users/${userId}/media/${photoId}`;
}

/** Covers a network with no internet access, which the device reports as connected. */
function rethrowAsOffline(error) {
  throw error instanceof ConnectionError ? new OfflineError(error) : error;
}

async function uploadPhoto(photo, { database, mediaStore, userId }) {
  const photoQuery = buildPhotoQuery(userId, photo.id);
  // An earlier attempt may have finished, and deleted the files, without being recorded.
  if (await database.read(photoQuery).catch(rethrowAsOffline)) return;

  const base64 = await readPendingPhoto(userId, photo.id, 'full');
  const thumbnailBase64 = await readPendingPhoto(userId, photo.id, 'thumbnail');
  if (!base64 || !thumbnailBase64) throw createMissingPhotoError();

  const file = { base64, linkId: photo.linkId };
  const storagePath = await mediaStore.upload(file, getMediaPath(userId, photo.id));
  await database.write(photoQuery.path, {
    ...photo,
    ownerId: userId,
    storagePath,
    context: 'checkin',
    thumbnail: toJpegUri(thumbnailBase64),
  });
}

async function deleteStoredPhoto({ id }, { database, mediaStore, userId }) {
  // With this tombstone in place, the rules deny an upload that timed out but is still in flight.
  await database.write(`users/${userId}/deletedPhotos/${id}`, { deletedAt: Date.now() });
  await database.remove(buildPhotoQuery(userId, id).path);
  await mediaStore.remove(getMediaPath(userId, id));
}

/**
 * A payload is an upload, `{ id, linkId, takenAt, width, height }`, or a deletion,
 * `{ id, isDeleted }`. Both use the photo's id as the item's, so a deletion replaces its upload.
 */
export const photoSender = {
  isValidPayload: (payload) => photoPayloadSchema.safeParse(payload).success,
  getMaxAttempts: (payload) => (payload.isDeleted ? Infinity : MAX_UPLOAD_ATTEMPTS),

  async send([payload], context) {
    if (payload.isDeleted) await deleteStoredPhoto(payload, context);
    else await uploadPhoto(payload, context);
    await deletePendingPhoto(context.userId, payload.id);
  },

  discard: (payload, { userId }) => deletePendingPhoto(userId, payload.id),
};
