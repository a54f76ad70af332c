import { listThreadRows } from '@chalkpost/domain/thread';
import { useMemo, useState } from 'react';
import { createId } from '../../services/DeviceService';
import { buildMessagesQuery } from '../../services/queries/chat';
import { useUserId } from '../auth/useAccount';
import { useIsOnline } from '../common/useIsOnline';
import { useLiveQuery } from '../common/useLiveQuery';
import { useOutbox, useOutboxItems } from '../common/useOutbox';
import { useReadCursors } from './useReadCursors';

const FIRST_PAGE = { limit: 30, previousMessages: [], requestedAt: 0 };

/** Returns this thread's outbox messages, less those that synced before `lastReceivedAt`. */
function useQueuedMessages(linkId, lastReceivedAt) {
  const isOnline = useIsOnline();
  const items = useOutboxItems((item) => item.kind === 'message' && item.payload.linkId === linkId);
  return useMemo(() => {
    const hasFailed = items.some((item) => item.syncState === 'pending' && item.attemptCount > 0);
    const deliveryBySyncState = {
      pending: isOnline && !hasFailed ? 'sending' : 'waiting',
      synced: 'sent',
      refused: 'refused',
    };
    return items
      .filter((item) => item.syncState !== 'synced' || item.syncedAt > lastReceivedAt)
      .map((item) => ({
        ...item.payload,
        reason: item.reason,
        delivery: deliveryBySyncState[item.syncState],
      }));
  }, [items, isOnline, lastReceivedAt]);
}

export function useThread(linkId) {
  const userId = useUserId();
  const outbox = useOutbox();
  const [page, setPage] = useState(FIRST_PAGE);
  const messagesQuery = useLiveQuery(buildMessagesQuery(linkId, page.limit), {
    isPersisted: page === FIRST_PAGE,
  });
  const messages = messagesQuery.data ?? page.previousMessages;
  const queuedMessages = useQueuedMessages(linkId, messagesQuery.dataUpdatedAt || page.requestedAt);
  const readCursor = useReadCursors(linkId, messages);
  const rows = useMemo(
    () => listThreadRows({ messages, queuedMessages, userId, readCursor }),
    [messages, queuedMessages, userId, readCursor],
  );

  // One listener covers all loaded messages, so a new one opens no gap between pages. Doubling
  // the limit keeps the total reads proportional to the messages shown.
  function loadOlder() {
    if (messages.length < page.limit) return;
    setPage({ limit: page.limit * 2, previousMessages: messages, requestedAt: Date.now() });
  }

  function sendMessage(body) {
    const payload = { id: createId(), linkId, body, sentAt: Date.now() };
    return outbox.enqueue({ kind: 'message', id: payload.id, payload, label: `Message: ${body}` });
  }

  return { messagesQuery, rows, loadOlder, sendMessage };
}
