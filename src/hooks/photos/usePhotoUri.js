import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { readPendingPhoto } from '../../services/PendingPhotoService';
import { createMissingPhotoError, toJpegUri } from '../../utils/photos';
import { useUserId } from '../auth/useAccount';

/** A full-size data URI takes about a megabyte, so it leaves memory soon after its last use. */
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: 60_000 };

function getPendingFileOptions(userId, photoId, variant) {
  return {
    queryKey: ['pendingPhoto', photoId, variant],
    networkMode: 'always',
    async queryFn() {
      const base64 = await readPendingPhoto(userId, photoId, variant);
      if (!base64) throw createMissingPhotoError();
      return toJpegUri(base64);
    },
  };
}

/** Returns the thumbnail of a stored or pending photo, or undefined until it has loaded. */
export function useThumbnailUri(photo) {
  const options = getPendingFileOptions(useUserId(), photo.id, 'thumbnail');
  const { data } = useQuery({ ...CACHE_OPTIONS, ...options, enabled: Boolean(photo.syncState) });
  return photo.thumbnail ?? data;
}

export function useFullSizeUriQuery({ id, storagePath, syncState }) {
  const { mediaStore } = useServices();
  const userId = useUserId();
  const options = storagePath
    ? { queryKey: ['photoUrl', storagePath], queryFn: () => mediaStore.getUrl(storagePath) }
    : getPendingFileOptions(userId, id, 'full');
  return useQuery({ ...CACHE_OPTIONS, ...options, enabled: Boolean(storagePath ?? syncState) });
}
