import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { PINNED_QUERY_META } from '../../services/cachePersistence';
import { useQueueStore } from '../../services/offlineQueue';
import { fetchRoster } from './api';
import { overlayRosterRow, overlaySession } from './overlay';
import { indexPendingUpdates, queueAttendanceChanges } from './queueItems';

function usePendingUpdateIndex() {
  const items = useQueueStore((queue) => queue.items);
  return useMemo(() => indexPendingUpdates(items), [items]);
}

/** Also for prefetching: `queryClient.query(getRosterQueryOptions(sessionId))`. */
export function getRosterQueryOptions(sessionId) {
  return queryOptions({
    queryKey: ['attendance', sessionId],
    queryFn: () => fetchRoster(sessionId),
    meta: PINNED_QUERY_META,
  });
}

/** Queries a session's attendance rows. A row with an unsent change shows it, with `is_pending`. */
export function useRoster(sessionId) {
  const listPendingUpdates = usePendingUpdateIndex();
  const select = useCallback(
    (rows) => rows.map((row) => overlayRosterRow(row, listPendingUpdates)),
    [listPendingUpdates],
  );
  return useQuery({ ...getRosterQueryOptions(sessionId), select });
}

/** Returns a function that applies the unsent changes to a session's `players`. */
export function useSessionOverlay() {
  const listPendingUpdates = usePendingUpdateIndex();
  return useCallback((session) => overlaySession(session, listPendingUpdates), [listPendingUpdates]);
}

/**
 * Returns a mutation of `[{ session, player, status, reason, source }]`, where `player` is a roster row or
 * an entry of `session.players`. It succeeds once the changes are stored on the phone, online or not.
 */
export function useQueueAttendance() {
  return useMutation({ mutationFn: queueAttendanceChanges });
}
