import { addDays } from '@tamis/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { PINNED_QUERY_META } from '../../services/cachePersistence';
import { fetchAllPages } from '../../services/pagination';
import { toTimestamp } from '../../utils/dates';
import { fetchSessionPage } from '../sessions/api';
import { useSessionListSelector } from '../sessions/hooks';

/** The sessions of `coachId` in the week of Monday `weekStartDate`; without `coachId`, the organisation's. */
export function getWeekQueryOptions(weekStartDate, coachId) {
  function fetchPage(page) {
    const from = toTimestamp(weekStartDate, '00:00');
    const to = toTimestamp(addDays(weekStartDate, 7), '00:00');
    return fetchSessionPage({ from, to, coach_id: coachId, ...page });
  }

  return queryOptions({
    queryKey: ['sessions', 'week', { weekStartDate, coachId }],
    queryFn: () => fetchAllPages(fetchPage),
    meta: coachId ? PINNED_QUERY_META : undefined,
  });
}

export function useWeekSessions(weekStartDate, coachId, options) {
  return useQuery({
    ...getWeekQueryOptions(weekStartDate, coachId),
    select: useSessionListSelector(),
    ...options,
  });
}
