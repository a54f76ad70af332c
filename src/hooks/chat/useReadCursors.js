import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import { buildReadCursorsQuery } from '../../services/queries/chat';
import { useUserId } from '../auth/useAccount';
import { useIsOnline } from '../common/useIsOnline';
import { useLiveQuery } from '../common/useLiveQuery';

function useIsInView() {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}

/** Marks `messages` as read while the thread is in view. Returns the other party's cursor. */
export function useReadCursors(linkId, messages) {
  const { database } = useServices();
  const userId = useUserId();
  const isInView = useIsInView();
  const isOnline = useIsOnline();
  const source = buildReadCursorsQuery(linkId);
  const cursors = useLiveQuery(source).data;
  const { mutate: saveCursor } = useMutation({
    mutationFn: (messageCursor) =>
      database.write(
        `${source.path}/${userId}`,
        { messageCursor, readAt: Date.now() },
        { merge: true },
      ),
    retry: 2,
    // Sequential, so that an older cursor never lands after a newer one.
    scope: { id: source.path },
  });

  const ownCursor = cursors?.find(({ id }) => id === userId)?.messageCursor ?? 0;
  const newestSentAt = messages.find(({ senderId }) => senderId !== userId)?.sentAt ?? 0;
  const shouldAdvance = cursors !== undefined && isInView && isOnline && newestSentAt > ownCursor;
  useEffect(() => {
    if (shouldAdvance) saveCursor(newestSentAt);
  }, [shouldAdvance, newestSentAt, saveCursor]);

  return cursors?.find(({ id }) => id !== userId)?.messageCursor ?? 0;
}
