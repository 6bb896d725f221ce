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

async function storeQueue(queue) {
  await writeQueue(queue);
  useQueueStore.setState(queue);
}

function appendItems(queue, type, payloads) {
  if (!queue.accountId) {
    throw new Error(`Cannot queue items of type ${type} while signed out`);
  }
  const newItems = payloads.map((payload, index) => ({
    id: randomUUID(),
    type,
    sequence: queue.nextSequence + index,
    payload,
  }));
  return storeQueue({
    ...queue,
    items: [...queue.items, ...newItems],
    nextSequence: queue.nextSequence + newItems.length,
  });
}

/** Appends one item per payload. Resolves once they are stored, or rejects with a `DeviceError`. */
export function enqueueItems(type, payloads) {
  return runExclusive(() => appendItems(useQueueStore.getState(), type, payloads));
}

/**
 * Like `enqueueItems`, for one payload of a type whose `maxBatchSize` is 1. If the last item has that type,
 * and `mergeWith(itsPayload)` returns a payload, that payload replaces it.
 */
export function enqueueOrMergeItem(type, payload, mergeWith) {
  return runExclusive(() => {
    const queue = useQueueStore.getState();
    // The first item of a type may already have reached the server.
    const firstIndex = queue.items.findIndex((item) => item.type === type);
    const lastItem = queue.items.slice(firstIndex + 1).at(-1);
    const mergedPayload = lastItem?.type === type && mergeWith(lastItem.payload);
    return mergedPayload
      ? appendItems({ ...queue, items: queue.items.slice(0, -1) }, type, [mergedPayload])
      : appendItems(queue, type, [payload]);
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

/** Removes `refusals`, except those that `shouldKeep(refusal)` selects, which get `isAcknowledged`. */
export function acknowledgeRefusals(refusals, shouldKeep) {
  const acknowledgedIds = new Set(refusals.map((refusal) => refusal.id));
  return updateQueue((queue) => ({
    refusals: queue.refusals
      .map((refusal) => (acknowledgedIds.has(refusal.id) ? { ...refusal, isAcknowledged: true } : refusal))
      .filter((refusal) => !refusal.isAcknowledged || shouldKeep(refusal)),
  }));
}
