import { getDateInZone } from '../dates.js';

/**
 * Applies the outbox's photo `items` to `storedPhotos`, newest first. An unsent photo has
 * `syncState` and `outboxKey`. A synced upload is not added, since another device may have
 * deleted it since.
 */
export function applyPhotoItems(storedPhotos, items) {
  const photosById = new Map(storedPhotos.map((photo) => [photo.id, photo]));
  for (const { key, payload, syncState } of items) {
    if (payload.isDeleted) {
      photosById.delete(payload.id);
    } else if (syncState !== 'synced' && !photosById.get(payload.id)?.storagePath) {
      photosById.set(payload.id, { ...payload, syncState, outboxKey: key });
    }
  }
  return [...photosById.values()].sort((left, right) => right.takenAt - left.takenAt);
}

/** Groups `photos`, newest first, into `{ date, photos }`. Each day's are in the order taken. */
export function groupPhotosByDate(photos, timeZone) {
  const groups = [];
  for (const photo of photos) {
    const date = getDateInZone(photo.takenAt, timeZone);
    if (groups.at(-1)?.date === date) groups.at(-1).photos.unshift(photo);
    else groups.push({ date, photos: [photo] });
  }
  return groups;
}
