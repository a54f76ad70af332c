import { useMutation } from '@tanstack/react-query';
import { deletePendingPhoto } from '../../services/PendingPhotoService';
import { useUserId } from '../auth/useAccount';
import { useOutbox } from '../common/useOutbox';

/** Returns a mutation that takes a photo id. The deletion replaces any queued upload of it. */
export function useDeletePhoto() {
  const userId = useUserId();
  const outbox = useOutbox();
  return useMutation({
    async mutationFn(id) {
      const payload = { id, isDeleted: true };
      await outbox.enqueue({ kind: 'photo', id, payload, label: 'Delete a progress photo' });
      await deletePendingPhoto(userId, id);
    },
  });
}
