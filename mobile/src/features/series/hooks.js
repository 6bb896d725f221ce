import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../services/pagination';
import { getTodayDate } from '../../utils/dates';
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
    queryKey: ['session-series', 'detail', seriesId],
    queryFn: () => fetchSeries(seriesId),
  });
}
