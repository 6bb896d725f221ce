import { onlineManager } from '@tanstack/react-query';
import { persistCache } from './cachePersistence';
import { addResumeListener } from './connectivity';
import { settleItems, useQueueStore } from './offlineQueue';
import { useUploadStore } from './uploadQueue';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the first items of the queue that have the same type, at most `maxSize` of them. */
function getNextBatch(items, maxSize) {
  const candidates = items.slice(0, maxSize);
  const otherTypeIndex = candidates.findIndex((item) => item.type !== items[0].type);
  return otherTypeIndex === -1 ? candidates : candidates.slice(0, otherTypeIndex);
}

function listRefusals(batch, results) {
  return batch.flatMap((item, index) => {
    const { error } = results[index];
    return error ? [{ ...item, code: error.code }] : [];
  });
}

/**
 * Sends the loaded queue in order, until the returned function is called. `handlers` maps each item type to:
 * - `maxBatchSize`: the number of items that one request carries;
 * - `sendItems(items)`: resolves to one result per item, with `error: { code }` for a refused item;
 * - `updateCache(results)`: writes the accepted results into the query cache;
 * - `isBlocked(item)`, optional: whether the item waits for an upload, while later items go ahead;
 * - `isSilent`, optional: the user did not ask for the write, so its refusal is not recorded.
 */
export function startQueueReplay(handlers) {
  let isStopped = false;
  let isReplaying = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer = null;

  function listReadyItems() {
    return useQueueStore.getState().items.filter((item) => !handlers[item.type].isBlocked?.(item));
  }

  async function sendBatch(handler, batch) {
    const results = await handler.sendItems(batch);
    const refusals = listRefusals(batch, results);
    // The items overlay the cache until it holds their results, in memory and in storage.
    await handler.updateCache(results.filter((result) => !result.error));
    await persistCache();
    if (!isStopped) {
      await settleItems(batch, refusals);
    }
  }

  async function replayBatch(handler, batch) {
    try {
      await sendBatch(handler, batch);
    } catch (error) {
      if (!error.isRefusal) {
        throw error;
      }
      if (batch.length === 1) {
        await settleItems(batch, handler.isSilent ? [] : [{ ...batch[0], code: error.code }]);
      } else {
        // One invalid item fails its whole request. Halving the batch isolates that item.
        await replayBatch(handler, batch.slice(0, Math.ceil(batch.length / 2)));
      }
    }
  }

  async function replayQueue() {
    if (isReplaying) {
      return;
    }
    clearTimeout(retryTimer);
    isReplaying = true;
    try {
      while (!isStopped && onlineManager.isOnline() && listReadyItems().length > 0) {
        const items = listReadyItems();
        const handler = handlers[items[0].type];
        await replayBatch(handler, getNextBatch(items, handler.maxBatchSize));
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      }
    } catch {
      scheduleRetry();
    } finally {
      isReplaying = false;
    }
  }

  function scheduleRetry() {
    if (!isStopped) {
      retryTimer = setTimeout(replayQueue, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  const removeResumeListener = addResumeListener(() => {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    replayQueue();
  });
  const unsubscribeFromQueue = useQueueStore.subscribe(replayQueue);
  const unsubscribeFromUploads = useUploadStore.subscribe(replayQueue);
  replayQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeResumeListener();
    unsubscribeFromQueue();
    unsubscribeFromUploads();
  };
}
