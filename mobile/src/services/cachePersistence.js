import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, focusManager, hydrate } from '@tanstack/react-query';
import { useAccountStore } from './accountStore';
import { ignoreError } from './async';
import { DeviceError } from './DeviceError';
import { queryClient } from './queryClient';
import { countJsonBytes, MAX_VALUE_BYTES, readJson, writeJson } from './storage';

/** Increment when a release cannot read the records that the previous release cached. */
const CACHE_VERSION = 1;

const MAX_QUERY_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const WRITE_DELAY_MS = 1_000;

/** The `meta` of a query that is needed offline: the size cap evicts every other query first. */
export const PINNED_QUERY_META = { isPinned: true };

/** The `meta` of a query whose key or data must never be stored on the phone. */
export const MEMORY_ONLY_QUERY_META = { isMemoryOnly: true };

function getStorageKey(accountId) {
  return `cache:${accountId}`;
}

function isPersistable(query) {
  return query.state.data !== undefined && !query.meta?.isMemoryOnly;
}

function getPriority(query) {
  return query.meta?.isPinned ? 1 : 0;
}

function compareQueries(first, second) {
  return getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

// After the phone's clock is set back, a fetch dated in the future would make every later one look older.
function capFetchTime(query) {
  return {
    ...query,
    state: { ...query.state, dataUpdatedAt: Math.min(query.state.dataUpdatedAt, Date.now()) },
  };
}

// Age counts from the last fetch, not from now, so that nothing expires while the phone is offline.
function removeExpiredQueries(queries) {
  const lastFetchTime = Math.max(...queries.map((query) => query.state.dataUpdatedAt));
  return queries.filter((query) => lastFetchTime - query.state.dataUpdatedAt <= MAX_QUERY_AGE_MS);
}

function applySizeCap(queries) {
  const keptQueries = [];
  let totalBytes = 0;
  for (const query of [...queries].sort(compareQueries)) {
    const queryBytes = countJsonBytes(query);
    if (totalBytes + queryBytes <= MAX_VALUE_BYTES) {
      keptQueries.push(query);
      totalBytes += queryBytes;
    }
  }
  return keptQueries;
}

// Data whose last refetch failed is still worth showing, and all restored data is fetched again.
function resetQueryStatus(query) {
  const status = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...query, state: { ...query.state, ...status } };
}

/** A query whose data can grow without limit stores only what its `meta.selectStoredData(data)` returns. */
function selectStoredData(query) {
  const { meta, state } = query;
  return { ...query, state: { ...state, data: meta?.selectStoredData?.(state.data) ?? state.data } };
}

/** Writes the signed-in account's cache now. A failed write keeps the previous copy. */
export async function persistCache() {
  const { account } = useAccountStore.getState();
  if (!account) {
    return;
  }
  const cache = dehydrate(queryClient, { shouldDehydrateQuery: isPersistable });
  const queries = applySizeCap(
    removeExpiredQueries(cache.queries.map(capFetchTime)).map(resetQueryStatus).map(selectStoredData),
  );
  await writeJson(getStorageKey(account.id), { version: CACHE_VERSION, queries }).catch(ignoreError);
}

export async function restoreCache(accountId) {
  const cache = await readJson(getStorageKey(accountId)).catch(ignoreError);
  if (cache?.version === CACHE_VERSION) {
    hydrate(queryClient, { queries: cache.queries });
  }
}

export function removePersistedCache(accountId) {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}

/**
 * Stores an account's unsent work, or rejects with `QUEUE_FULL` or `STORAGE_FAILED`. If storage is full, the
 * account's cache makes room: cached reads can be fetched again.
 */
export async function writeJsonEvictingCache(accountId, key, value) {
  if (countJsonBytes(value) > MAX_VALUE_BYTES) {
    throw new DeviceError('QUEUE_FULL', `The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  try {
    await writeJson(key, value);
  } catch {
    await removePersistedCache(accountId).catch(ignoreError);
    await writeJson(key, value);
  }
}

/** Persists the cache shortly after each change, or on leaving the foreground. Returns a stop function. */
export function startCachePersistence() {
  let timer = null;

  function flushChanges() {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      persistCache();
    }
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'removed' || ['success', 'setState'].includes(event.action?.type)) {
      timer ??= setTimeout(flushChanges, WRITE_DELAY_MS);
    }
  });
  const unsubscribeFromFocus = focusManager.subscribe(flushChanges);

  return () => {
    clearTimeout(timer);
    unsubscribeFromCache();
    unsubscribeFromFocus();
  };
}
