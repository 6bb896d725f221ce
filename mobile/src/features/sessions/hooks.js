import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { listRecords } from '../../services/cachedRecords';
import { useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { getServerNow } from '../../services/serverClock';
import { useDetailQuery } from '../../services/useDetailQuery';
import { useSessionOverlay } from '../attendance/hooks';
import { createSession, fetchSession, fetchSessionPage, updateSession } from './api';

export const NEXT_SESSION_COUNT = 3;

/** Returns the `select` option of a list of sessions: a flat array that shows unsent attendance. */
export function useSessionListSelector() {
  const overlaySession = useSessionOverlay();
  return useCallback((queryData) => listRecords(queryData).map(overlaySession), [overlaySession]);
}

/** Queries sessions page by page. `filters` are the parameters of `GET /sessions`, and part of the key. */
export function useSessions(filters) {
  return useCursorList({
    queryKey: ['sessions', 'list', filters],
    fetchPage: (page) => fetchSessionPage({ ...filters, ...page }),
    select: useSessionListSelector(),
  });
}

export function useNextSessions(playerId) {
  async function fetchNextSessions() {
    const page = await fetchSessionPage({
      player_id: playerId,
      from: getServerNow().toISOString(),
      limit: NEXT_SESSION_COUNT,
    });
    return page.data;
  }

  return useQuery({
    queryKey: ['sessions', 'next', playerId],
    queryFn: fetchNextSessions,
    select: useSessionListSelector(),
  });
}

/** Queries one session. It starts from the newest cached list that holds it, so it opens offline. */
export function useSession(sessionId) {
  return useDetailQuery('sessions', sessionId, {
    queryFn: () => fetchSession(sessionId),
    enabled: Boolean(sessionId),
    select: useSessionOverlay(),
  });
}

function invalidateSchedule() {
  invalidateResources(['players', 'session-series', 'sessions', 'setup']);
}

/** A write to a session or a series. A refusal refetches too, since it often means that the data is old. */
export function useScheduleMutation(mutationFn) {
  return useMutation({ mutationFn, onSettled: invalidateSchedule });
}

export function useCreateSession() {
  return useScheduleMutation(createSession);
}

export function useUpdateSession(sessionId) {
  return useScheduleMutation((changes) => updateSession(sessionId, changes));
}
