import { getSeasonDates } from '@tamis/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../services/pagination';
import { getTodayDate } from '../../utils/dates';
import { fetchSeriesPage } from '../series/api';
import { useScheduleMutation } from '../sessions/hooks';
import { copySeries } from './api';
import { getSeason } from './sources';

/** Queries every series from the previous season on, ended or not. */
export function useRecentSeries() {
  function fetchPage(page) {
    const previousSeason = getSeason(getTodayDate()) - 1;
    return fetchSeriesPage({ ...page, from_date: getSeasonDates(previousSeason).start_date });
  }

  return useQuery({ queryKey: ['session-series', 'recent'], queryFn: () => fetchAllPages(fetchPage) });
}

export function useCopySeries() {
  return useScheduleMutation(copySeries);
}
