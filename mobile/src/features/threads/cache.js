import { mapRecords } from '../../services/cachedRecords';
import { createRecordFilters, listCachedRecords, queryClient } from '../../services/queryClient';

export const UNREAD_COUNTS_QUERY_KEY = ['threads', 'unread-count'];

export function findCachedDirectThread({ playerId, staffId }) {
  return listCachedRecords(['threads']).find(
    ({ player_id, staff }) => player_id === playerId && staff.length === 1 && staff[0].id === staffId,
  );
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
