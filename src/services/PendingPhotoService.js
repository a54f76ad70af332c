// A pending photo is on this device only: in a check-in draft, or waiting in the outbox.
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX, MAX_THUMBNAIL_LENGTH } from '@chalkpost/domain/limits';
import { toJpegUri } from '../utils/photos';
import { createId } from './DeviceService';
import { compressImage } from './ImageService';
import { deleteTemporaryImage, openPhotoDirectory } from './PhotoFileService';

const FULL_SIZE_LIMITS = { maxSidePx: MAX_PHOTO_SIDE_PX, maxBytes: MAX_PHOTO_BYTES };
const THUMBNAIL_LIMITS = {
  maxSidePx: 360,
  maxBytes: ((MAX_THUMBNAIL_LENGTH - toJpegUri('').length) * 3) / 4,
};

function openUserDirectory(userId) {
  return openPhotoDirectory(`pending-photos-${userId}`);
}

/** Compresses and stores a picked image. Resolves to `{ id, width, height }`. */
export async function savePendingPhoto(userId, image) {
  const { base64, width, height } = await compressImage(image, FULL_SIZE_LIMITS);
  const thumbnail = await compressImage(image, THUMBNAIL_LIMITS);
  const id = createId();
  const directory = openUserDirectory(userId);
  await directory.write(`${id}-full`, base64);
  await directory.write(`${id}-thumbnail`, thumbnail.base64);
  deleteTemporaryImage(image.uri);
  return { id, width, height };
}

/** Resolves to the base64 of the photo's `variant`, 'full' or 'thumbnail', or to null. */
export function readPendingPhoto(userId, photoId, variant) {
  return openUserDirectory(userId).read(`${photoId}-${variant}`);
}

export async function deletePendingPhoto(userId, photoId) {
  const directory = openUserDirectory(userId);
  await directory.remove(`${photoId}-full`);
  await directory.remove(`${photoId}-thumbnail`);
}

export function deletePendingPhotos(userId) {
  return openUserDirectory(userId).clear();
}
