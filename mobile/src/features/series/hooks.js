import { MAX_PAGE_SIZE } from '@tamis/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../services/pagination';
import { createDetailQueryOptions } from '../../services/queryClient';
import { getTodayDate, toTimestamp } from '../../utils/dates';
import { useSessions } from '../sessions/hooks';
import { fetchSeries, fetchSeriesPage } from './api';

/** Queries every series that has not ended, by weekday and time, with `search` and `coach_id` if given. */
export function useSeriesList({ search, ...otherFilters } = {}, options) {
  const filters = { ...otherFilters, search: search || undefined };
  return useQuery({
    // The key leaves out from_date, so that yesterday's list still opens offline.
    queryKey: ['session-series', 'list', filters],
    queryFn: () =>
      fetchAllPages((page) => fetchSeriesPage({ ...filters, ...page, from_date: getTodayDate() })),
    placeholderData: keepPreviousData,
    ...options,
  });
}

export function useSeries(seriesId) {
  return useQuery({
    ...createDetailQueryOptions('session-series', seriesId),
    queryFn: () => fetchSeries(seriesId),
  });
}

/** Queries the sessions of a series from today on. A series has few enough to fit in one page. */
export function useUpcomingSeriesSessions(seriesId) {
  return useSessions({
    series_id: seriesId,
    from: toTimestamp(getTodayDate(), '00:00'),
    limit: MAX_PAGE_SIZE,
  });
}

export function usePastSeriesSessions(seriesId) {
  return useSessions({ series_id: seriesId, to: toTimestamp(getTodayDate(), '00:00'), order: 'desc' });
}
