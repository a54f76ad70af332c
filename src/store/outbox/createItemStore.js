import { MS_PER_DAY } from '@chalkpost/domain/dates';
import * as z from 'zod';
import { readEntries, writeEntry } from '../storedEntries';

/** A delivered item is kept until the cached server data can be trusted to include it. */
const SYNCED_RETENTION_MS = 2 * MS_PER_DAY;

const itemSchema = z.looseObject({
  kind: z.string(),
  label: z.string(),
  payload: z.looseObject({}),
  sequence: z.number(),
  attemptCount: z.number(),
  syncState: z.enum(['pending', 'synced', 'refused']),
});

function createCorruptItem(key) {
  return {
    key,
    kind: 'corrupt',
    label: 'Unreadable item',
    payload: {},
    sequence: 0,
    syncState: 'refused',
    reason: 'It was damaged on this device',
  };
}

/** Holds the outbox items. A change reaches `storage` before `onChange(items)` reports it. */
export async function createItemStore({ storage, isValidPayload, onChange, getTime }) {
  const itemsByKey = new Map();
  for (const [key, item] of await readEntries(storage)) {
    const isValid = itemSchema.safeParse(item).success && isValidPayload(item);
    const isExpired = isValid && item.syncedAt && getTime() - item.syncedAt > SYNCED_RETENTION_MS;
    if (isExpired) await storage.removeItem(key);
    else itemsByKey.set(key, isValid ? { ...item, key } : createCorruptItem(key));
  }

  function listItems() {
    return [...itemsByKey.values()].sort((left, right) => left.sequence - right.sequence);
  }

  async function writeItem(item, { isWriteOptional }) {
    try {
      await writeEntry(storage, item.key, item);
    } catch (error) {
      if (!isWriteOptional) throw error;
    }
  }

  async function applyUpdate(key, getNext, options) {
    const current = itemsByKey.get(key) ?? null;
    const next = getNext(current);
    if (next === current) return;
    if (next) {
      await writeItem(next, options);
      itemsByKey.set(key, next);
    } else {
      await storage.removeItem(key);
      itemsByKey.delete(key);
    }
    onChange(listItems());
  }

  let previousUpdate = Promise.resolve();

  /**
   * Stores `getNext(currentItemOrNull)`; null removes the item. Updates run one at a time. With
   * `isWriteOptional`, an update that storage rejects still takes effect in memory.
   */
  function updateItem(key, getNext, options = {}) {
    previousUpdate = Promise.allSettled([previousUpdate]).then(() =>
      applyUpdate(key, getNext, options),
    );
    return previousUpdate;
  }

  return { listItems, updateItem };
}
