import { MAX_PAGE_SIZE, MESSAGE_PAGE_SIZE } from '@tamis/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ignoreError } from '../../services/async';
import { invalidateQueries, invalidateResources, queryClient } from '../../services/queryClient';
import { fetchMessagePage } from './api';
import {
  addOlderPage,
  applyChanges,
  createHistory,
  hasOlderMessages,
  keepLatestMessages,
  mergeMessages,
} from './history';

const MAX_STORED_MESSAGE_COUNT = 100;

const QUERY_META = { selectStoredData: (history) => keepLatestMessages(history, MAX_STORED_MESSAGE_COUNT) };

function getQueryKey(threadId) {
  return ['messages', threadId];
}

function getCachedHistory(threadId) {
  return queryClient.getQueryData(getQueryKey(threadId));
}

/** Fetches only what changed since the cached history, or starts again if that is more than one page. */
async function fetchHistory(threadId) {
  const history = getCachedHistory(threadId);
  if (history) {
    const changes = await fetchMessagePage(threadId, {
      after_revision: history.revision,
      limit: MAX_PAGE_SIZE,
    });
    if (!changes.meta.next_cursor) {
      // A sent message or an older page may have been cached during the request.
      return applyChanges(getCachedHistory(threadId) ?? history, changes.data);
    }
  }
  return createHistory(await fetchMessagePage(threadId, { limit: MESSAGE_PAGE_SIZE }));
}

function getQueryOptions(threadId) {
  return {
    queryKey: getQueryKey(threadId),
    queryFn: () => fetchHistory(threadId),
    meta: QUERY_META,
    staleTime: 0,
    // Structural sharing compares by index, so an older page would replace every message object.
    structuralSharing: false,
  };
}

export function useMessageHistory(threadId) {
  return useQuery(getQueryOptions(threadId));
}

/** Fetches the unread messages of a listed `thread`, and keeps its cached history current, for use offline. */
export function useHistoryPrefetch({ id, last_revision, unread_count }) {
  const isUnread = unread_count > 0;

  useEffect(() => {
    const history = getCachedHistory(id);
    const isOutdated = history ? history.revision < last_revision : isUnread;
    if (isOutdated) queryClient.query(getQueryOptions(id)).catch(ignoreError);
  }, [id, isUnread, last_revision]);
}

async function loadOlderMessages(threadId) {
  const { firstSequence } = getCachedHistory(threadId);
  const page = await fetchMessagePage(threadId, { before_sequence: firstSequence, limit: MESSAGE_PAGE_SIZE });
  // If the history has started again meanwhile, the page would leave a gap.
  queryClient.setQueryData(getQueryKey(threadId), (history) =>
    history?.firstSequence === firstSequence ? addOlderPage(history, page) : history,
  );
}

/** Caches a `message` that the account has just sent or deleted. Resolves once an open thread shows it. */
export async function cacheMessage(message) {
  const queryKey = getQueryKey(message.thread_id);
  const history = queryClient.setQueryData(queryKey, (cached) => cached && mergeMessages(cached, [message]));
  const refetchPromise = invalidateQueries({ queryKey });
  invalidateResources(['threads']);
  if (!history) {
    await refetchPromise;
  }
}

function getLoadStatus({ isPaused, isError }) {
  if (isPaused) return 'offline';
  return isError ? 'failed' : 'loading';
}

/** Returns `loadPage`, which extends the history upwards, `retry`, and the `status` of what lies above it. */
export function useOlderMessages(threadId, historyQuery) {
  const pageRequest = useMutation({ mutationFn: () => loadOlderMessages(threadId), networkMode: 'online' });
  const history = historyQuery.data;

  // Unsent messages show even before the first page.
  if (!history) {
    return { status: getLoadStatus(historyQuery), retry: () => historyQuery.refetch() };
  }
  if (!hasOlderMessages(history)) {
    return { status: 'complete' };
  }
  const loadPage = () => pageRequest.isPending || pageRequest.mutate();
  return { status: getLoadStatus(pageRequest), loadPage, retry: loadPage };
}
