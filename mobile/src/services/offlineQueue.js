import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createMutex, ignoreError } from './async';
import { writeJsonEvictingCache } from './cachePersistence';
import { readJson } from './storage';

/**
 * The signed-in account's unsent writes. An item is `{ id, type, sequence, payload }`, where `sequence`
 * rises with every item. A refusal is an item with the `code` of the error that refused it.
 */
export const useQueueStore = create(() => ({ accountId: null, items: [], refusals: [], nextSequence: 1 }));

const runExclusive = createMutex();

function getStorageKey(accountId) {
  return `queue:${accountId}`;
}

function writeQueue(queue) {
  return writeJsonEvictingCache(queue.accountId, getStorageKey(queue.accountId), queue);
}

export function loadQueue(accountId) {
  return runExclusive(async () => {
    const storedQueue = await readJson(getStorageKey(accountId));
    useQueueStore.setState(storedQueue ?? { ...useQueueStore.getInitialState(), accountId });
  });
}

/** Empties the queue in memory. Stored items wait for their account's next sign-in. */
export function unloadQueue() {
  return runExclusive(() => useQueueStore.setState(useQueueStore.getInitialState()));
}

/** Appends one item per payload. Resolves once they are stored, or rejects with `STORAGE_FAILED`. */
export function enqueueItems(type, payloads) {
  return runExclusive(async () => {
    const queue = useQueueStore.getState();
    if (!queue.accountId) {
      throw new Error(`Cannot queue items of type ${type} while signed out`);
    }
    const newItems = payloads.map((payload, index) => ({
      id: randomUUID(),
      type,
      sequence: queue.nextSequence + index,
      payload,
    }));
    const nextQueue = {
      ...queue,
      items: [...queue.items, ...newItems],
      nextSequence: queue.nextSequence + newItems.length,
    };
    await writeQueue(nextQueue);
    useQueueStore.setState(nextQueue);
  });
}

// A lost write is harmless here: after a restart, the server ignores the items that it already applied.
function updateQueue(getChanges) {
  return runExclusive(() => {
    useQueueStore.setState(getChanges);
    return writeQueue(useQueueStore.getState()).catch(ignoreError);
  });
}

/** Removes `answeredItems` from the queue and records the `refusals` among them. */
export function settleItems(answeredItems, refusals) {
  const answeredIds = new Set(answeredItems.map((item) => item.id));
  return updateQueue((queue) => ({
    items: queue.items.filter((item) => !answeredIds.has(item.id)),
    refusals: [...queue.refusals, ...refusals],
  }));
}

export function dismissRefusals(refusals) {
  const dismissedIds = new Set(refusals.map((refusal) => refusal.id));
  return updateQueue((queue) => ({
    refusals: queue.refusals.filter((refusal) => !dismissedIds.has(refusal.id)),
  }));
}
