import { ConnectionError, describeError, OfflineError } from '../../utils/errors';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Sends the pending items of one `kind` in order. A failure delays no other kind. */
export function createSendQueue({
  kind,
  sender,
  context,
  itemStore,
  isRunning,
  isOnline,
  getTime,
}) {
  const canSend = () => isRunning() && isOnline();
  let activeFlush = null;
  let retryTimer = null;
  let failureCount = 0;

  function getNextBatch() {
    const pendingItems = itemStore
      .listItems()
      .filter((item) => item.kind === kind && item.syncState === 'pending');
    const batchId = pendingItems[0]?.batchId;
    if (!batchId) return pendingItems.slice(0, 1);
    return pendingItems.filter((item) => item.batchId === batchId);
  }

  async function recordOutcome(batch, getChanges) {
    for (const item of batch) {
      // An item that was edited during its upload is a new object, and stays pending. After a
      // sign-out, storage may hold such an edit from the next sign-in.
      const getNext = (current) =>
        current === item && isRunning() ? { ...item, ...getChanges(item) } : current;
      // Full storage must not stall the queue. An outcome that is lost only repeats the send.
      await itemStore.updateItem(item.key, getNext, { isWriteOptional: true });
    }
  }

  function countFailedAttempt(item) {
    const attemptCount = item.attemptCount + 1;
    const isExhausted = attemptCount >= (sender.getMaxAttempts?.(item.payload) ?? Infinity);
    return isExhausted
      ? { attemptCount, syncState: 'refused', reason: "Couldn't upload" }
      : { attemptCount };
  }

  /** Rejects if the batch must be sent again later. */
  async function sendBatch(batch) {
    try {
      const payloads = batch.map((item) => item.payload);
      await sender.send(payloads, context);
    } catch (error) {
      await handleFailure(batch, error);
      return;
    }
    await recordOutcome(batch, () => ({ syncState: 'synced', syncedAt: getTime() }));
  }

  async function handleFailure(batch, error) {
    // A failure while offline or after sign-out says nothing about the item.
    if (!canSend() || error instanceof OfflineError) throw error;
    if (error instanceof ConnectionError) {
      await recordOutcome(batch.slice(0, 1), countFailedAttempt);
      throw error;
    }
    if (batch.length === 1) {
      const reason = describeError(error).message;
      await recordOutcome(batch, () => ({ syncState: 'refused', reason }));
      return;
    }
    for (const item of batch) {
      if (canSend()) await sendBatch([item]);
    }
  }

  async function sendPendingItems() {
    try {
      while (canSend() && getNextBatch().length > 0) {
        await sendBatch(getNextBatch());
        failureCount = 0;
      }
    } catch {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      if (canSend()) retryTimer = setTimeout(flushQueue, delayMs);
    }
    activeFlush = null;
  }

  async function flushQueue() {
    if (!activeFlush && canSend() && getNextBatch().length > 0) {
      clearTimeout(retryTimer);
      activeFlush = sendPendingItems();
    }
    await activeFlush;
  }

  return { flush: flushQueue, cancelRetry: () => clearTimeout(retryTimer) };
}
