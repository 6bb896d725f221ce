import { onlineManager } from '@tanstack/react-query';
import { persistCache } from './cachePersistence';
import { addResumeListener } from './connectivity';
import { settleItems, useQueueStore } from './offlineQueue';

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
 * - `updateCache(results)`: writes the accepted results into the query cache.
 */
export function startQueueReplay(handlers) {
  let isStopped = false;
  let isReplaying = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer = null;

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
        await settleItems(batch, [{ ...batch[0], code: error.code }]);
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
      while (!isStopped && onlineManager.isOnline() && useQueueStore.getState().items.length > 0) {
        const { items } = useQueueStore.getState();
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
  replayQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeResumeListener();
    unsubscribeFromQueue();
  };
}
