import { listRecords, mapRecords } from '../../services/cachedRecords';
import { createDetailQueryOptions, createRecordFilters, queryClient } from '../../services/queryClient';

export const UNREAD_COUNTS_QUERY_KEY = ['threads', 'unread-count'];

export function findCachedDirectThread({ playerId, staffId }) {
  return queryClient
    .getQueriesData({ queryKey: ['threads'] })
    .flatMap(([, queryData]) => (queryData ? listRecords(queryData) : []))
    .find(({ player_id, staff }) => player_id === playerId && staff.length === 1 && staff[0].id === staffId);
}

export function cacheThread(thread) {
  queryClient.setQueryData(createDetailQueryOptions('threads', thread.id).queryKey, thread);
}

/** Removes the unread messages of `thread` from its rows and from the total, ahead of the server. */
export function clearCachedUnreadCount({ id, audience, unread_count }) {
  queryClient.setQueriesData(createRecordFilters('threads', [id]), (queryData) =>
    mapRecords(queryData, (thread) => (thread.id === id ? { ...thread, unread_count: 0 } : thread)),
  );
  queryClient.setQueryData(
    UNREAD_COUNTS_QUERY_KEY,
    (counts) => counts && { ...counts, [audience]: Math.max(counts[audience] - unread_count, 0) },
  );
}
