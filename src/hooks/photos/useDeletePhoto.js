import { useMutation } from '@tanstack/react-query';
import { useOutbox } from '../common/useOutbox';

/** Returns a mutation that takes a photo id. The deletion replaces any queued upload of it. */
export function useDeletePhoto() {
  const outbox = useOutbox();
  return useMutation({
    mutationFn: (id) =>
      outbox.enqueue({
        kind: 'photo',
        id,
        payload: { id, isDeleted: true },
        label: 'Delete a progress photo',
      }),
  });
}
