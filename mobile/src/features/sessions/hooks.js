import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { listRecords } from '../../services/cachedRecords';
import { useCursorList } from '../../services/pagination';
import { createDetailQueryOptions, findCachedRecord, queryClient } from '../../services/queryClient';
import { useSessionOverlay } from '../attendance/hooks';
import { fetchSession, fetchSessionPage } from './api';

/** Returns the `select` option of a list of sessions: a flat array that shows unsent attendance. */
export function useSessionListSelector() {
  const overlaySession = useSessionOverlay();
  return useCallback((queryData) => listRecords(queryData).map(overlaySession), [overlaySession]);
}

/** Queries sessions page by page. `filters` are the parameters of `GET /sessions`, and part of the key. */
export function useSessions(filters, options) {
  return useCursorList({
    queryKey: ['sessions', 'list', filters],
    fetchPage: (page) => fetchSessionPage({ ...filters, ...page }),
    select: useSessionListSelector(),
    ...options,
  });
}

/** Queries one session. It starts from the newest cached list that holds it, so it opens offline. */
export function useSession(sessionId) {
  const query = useQuery({
    ...createDetailQueryOptions('sessions', sessionId),
    queryFn: () => fetchSession(sessionId),
    enabled: Boolean(sessionId),
    select: useSessionOverlay(),
  });

  // A list can be newer than the copy from the last visit, which no refetch replaces while offline.
  useEffect(() => {
    const { queryKey } = createDetailQueryOptions('sessions', sessionId);
    const cachedSession = queryClient.getQueryData(queryKey);
    const newestSession = findCachedRecord('sessions', sessionId);
    if (cachedSession && cachedSession !== newestSession) {
      queryClient.setQueryData(queryKey, newestSession, { updatedAt: 0 });
    }
  }, [sessionId]);

  return query;
}
