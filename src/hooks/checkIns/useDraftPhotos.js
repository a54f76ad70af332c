import { useMutation } from '@tanstack/react-query';
import { pickImages } from '../../services/ImageService';
import { deletePendingPhoto, savePendingPhoto } from '../../services/PendingPhotoService';
import { useAccount } from '../auth/useAccount';
import { useOutbox, useOutboxItems } from '../common/useOutbox';
import { useStoredState } from '../common/useStoredState';

const NO_PHOTOS = [];

/** The photos chosen for a check-in that has not been sent. They stay on the device until then. */
export function useDraftPhotos() {
  const { id: userId, linkId } = useAccount();
  const outbox = useOutbox();
  const [storedPhotos, setStoredPhotos] = useStoredState(`checkInDraftPhotos:${linkId}`, NO_PHOTOS);
  // A submission that was interrupted leaves photos in the draft that are already queued.
  const queuedIds = useOutboxItems(({ kind }) => kind === 'photo').map(({ payload }) => payload.id);
  const unqueuedPhotos = storedPhotos.filter(({ id }) => !queuedIds.includes(id));

  const addition = useMutation({
    async mutationFn({ source, limit }) {
      for (const image of await pickImages({ source, limit })) {
        const photo = await savePendingPhoto(userId, image);
        await setStoredPhotos((photos) => [...photos, photo]);
      }
    },
  });

  async function removePhoto(photoId) {
    await setStoredPhotos((photos) => photos.filter(({ id }) => id !== photoId));
    await deletePendingPhoto(userId, photoId);
  }

  async function enqueueUploads(now) {
    for (const [index, photo] of unqueuedPhotos.entries()) {
      const payload = { ...photo, linkId, takenAt: now + index };
      await outbox.enqueue({ kind: 'photo', id: photo.id, payload, label: 'Progress photo' });
    }
    await setStoredPhotos(null);
  }

  const photos = unqueuedPhotos.map((photo) => ({ ...photo, syncState: 'draft' }));
  return { photos, addition, removePhoto, enqueueUploads };
}
