import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../services/accountStore';
import { listRecords } from '../../services/cachedRecords';
import { MEMORY_ONLY_QUERY_META, PINNED_QUERY_META } from '../../services/cachePersistence';
import { getCursorListOptions, useCursorList } from '../../services/pagination';
import { queryClient } from '../../services/queryClient';
import { startPrefetch } from '../../services/refetchDeferral';
import { toCalendarDate } from '../../utils/dates';
import { useSessionListSelector } from '../sessions/hooks';
import { fetchSchedulePage, fetchSessionsInRange } from './api';
import { listPastSessions, listUpcomingSessions, mergeSessionLists } from './sessionLists';

function getPeriodOptions(playerId, period) {
  return {
    queryKey: ['sessions', 'schedule', playerId, period],
    fetchPage: (page) => fetchSchedulePage(playerId, period, page),
    meta: period === 'upcoming' ? PINNED_QUERY_META : undefined,
  };
}

/** Returns `{ query, sessions }` for the periods `upcoming` and `past`. `sessions` is undefined until loaded. */
export function useSchedule(playerId, now) {
  const select = useSessionListSelector();
  const upcomingQuery = useCursorList({ ...getPeriodOptions(playerId, 'upcoming'), select });
  const pastQuery = useCursorList({ ...getPeriodOptions(playerId, 'past'), select });

  return {
    upcoming: {
      query: upcomingQuery,
      sessions: upcomingQuery.data && listUpcomingSessions(upcomingQuery.data, playerId, now),
    },
    past: {
      query: pastQuery,
      // A session that took place after the last fetch is only in the upcoming query.
      sessions: pastQuery.data && listPastSessions([upcomingQuery.data ?? [], pastQuery.data], now),
    },
  };
}

/** Returns the player's session in progress or next one, if one is planned and loaded. */
export function useNextSession(playerId, now) {
  const { data = [] } = useCursorList(getPeriodOptions(playerId, 'upcoming'));
  return listUpcomingSessions(data, playerId, now).find((session) => !session.cancelled_at);
}

/** Caches the upcoming sessions of every linked child, so that the player switcher works offline. */
export function useSchedulePrefetch() {
  const { players } = useAccount();

  useEffect(() => {
    const prefetchSchedule = (player) =>
      queryClient.infiniteQuery(getCursorListOptions(getPeriodOptions(player.id, 'upcoming')));
    return startPrefetch(() => Promise.all(players.map(prefetchSchedule)));
  }, [players]);
}

/** Returns the player's cached upcoming sessions, or undefined if they may stop before `endDate` ends. */
function findCachedSessionsUntil(playerId, endDate) {
  const queryData = queryClient.getQueryData(getPeriodOptions(playerId, 'upcoming').queryKey);
  if (!queryData) {
    return undefined;
  }
  const sessions = listRecords(queryData);
  const hasNextPage = Boolean(queryData.pages.at(-1).meta.next_cursor);
  return !hasNextPage || toCalendarDate(sessions.at(-1).starts_at) > endDate ? sessions : undefined;
}

/**
 * Queries a list that holds every session of `playerIds` in `dateRange`. It starts from the cached
 * schedules, so it works offline, and may then hold sessions outside the range too.
 */
export function useSessionsCovering(playerIds, dateRange, options) {
  async function fetchSessions() {
    const requests = playerIds.map((playerId) => fetchSessionsInRange(playerId, dateRange));
    return mergeSessionLists(await Promise.all(requests));
  }

  function findCachedSessions() {
    const sessionLists = playerIds.map((playerId) => findCachedSessionsUntil(playerId, dateRange.end_date));
    return sessionLists.every(Boolean) ? mergeSessionLists(sessionLists) : undefined;
  }

  return useQuery({
    queryKey: ['sessions', 'range', playerIds, dateRange],
    queryFn: fetchSessions,
    initialData: findCachedSessions,
    initialDataUpdatedAt: 0,
    // A retained range would later take precedence over a fresher schedule.
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    select: useSessionListSelector(),
    ...options,
  });
}
