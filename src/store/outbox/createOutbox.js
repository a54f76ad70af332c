import { RefusalError } from '@chalkpost/domain/refusal';
import { createItemStore } from './createItemStore';
import { createSendQueue } from './createSendQueue';

const PENDING_FIELDS = { syncState: 'pending', attemptCount: 0, reason: null, syncedAt: null };

/** Loads one user's durable write queue from `storage`. Nothing is sent before `start()`. */
export async function createOutbox({
  storage,
  senders,
  context,
  isOnline,
  onChange,
  freeStorage,
  getTime = Date.now,
}) {
  let isRunning = false;
  const itemStore = await createItemStore({
    storage,
    getTime,
    isValidPayload: ({ kind, payload }) =>
      kind in senders && (senders[kind].isValidPayload?.(payload) ?? true),
    onChange: (items) => isRunning && onChange(items),
  });
  const queues = Object.entries(senders).map(([kind, sender]) =>
    createSendQueue({
      kind,
      sender,
      context,
      itemStore,
      isRunning: () => isRunning,
      isOnline,
      getTime,
    }),
  );
  let lastSequence = itemStore.listItems().at(-1)?.sequence ?? 0;

  async function flushQueues() {
    await Promise.all(queues.map((queue) => queue.flush()));
  }

  async function storeItem(item) {
    const writeItem = () => itemStore.updateItem(item.key, () => item);
    try {
      await writeItem();
    } catch {
      await freeStorage();
      await writeItem();
    }
  }

  return {
    flush: flushQueues,

    start() {
      isRunning = true;
      onChange(itemStore.listItems());
      flushQueues();
    },

    stop() {
      isRunning = false;
      queues.forEach((queue) => queue.cancelRetry());
    },

    /**
     * Resolves once the item is stored on the device. It replaces an item of the same `kind` and
     * `id`. `label` describes its content in the "Not synced" list.
     */
    async enqueue({ kind, id, payload, label, batchId = null }) {
      lastSequence += 1;
      const item = { key: `${kind}:${id}`, kind, payload, label, batchId, sequence: lastSequence };
      try {
        await storeItem({ ...item, ...PENDING_FIELDS });
      } catch {
        throw new RefusalError(
          'storage-full',
          "Couldn't save on this device",
          'Free up some storage and try again.',
        );
      }
      const { delayMs } = senders[kind];
      if (delayMs) setTimeout(flushQueues, delayMs);
      else flushQueues();
    },

    async retry(key) {
      await itemStore.updateItem(key, (item) =>
        senders[item?.kind] ? { ...item, ...PENDING_FIELDS } : item,
      );
      flushQueues();
    },

    async discard(key) {
      const item = itemStore.listItems().find((candidate) => candidate.key === key);
      await itemStore.updateItem(key, () => null);
      await senders[item?.kind]?.discard?.(item.payload, context);
    },
  };
}
