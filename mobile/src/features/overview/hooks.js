import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { useCursorList } from '../../services/pagination';
import {
  fetchDueCertificatePage,
  fetchOverview,
  fetchPlayerAttendancePage,
  fetchUnmarkedSessionPage,
} from './api';
import { getPeriodDates } from './periods';

// The keys hold a period's name instead of its dates, so that yesterday's figures open from the cache.

// Writes to most resources change the figures, so a screen refetches whenever it regains focus.
function useFocusRefetchOptions() {
  return { subscribed: useIsFocused(), staleTime: 0 };
}

export function useOverview(periodName) {
  return useQuery({
    queryKey: ['overview', 'figures', periodName],
    queryFn: () => fetchOverview(getPeriodDates(periodName)),
    ...useFocusRefetchOptions(),
  });
}

/** Queries the overview of any `dates`, which are `{ from, to }` or null. */
export function useOverviewByDates(dates) {
  return useQuery({
    queryKey: ['overview', 'figures', dates],
    queryFn: () => fetchOverview(dates),
    enabled: Boolean(dates),
  });
}

/** `filters` are `class_id` and `has_repeated_absences`, both optional. */
export function usePlayerAttendance(periodName, filters) {
  return useCursorList({
    queryKey: ['overview', 'players', periodName, filters],
    fetchPage: (page) => fetchPlayerAttendancePage({ ...getPeriodDates(periodName), ...filters, ...page }),
    ...useFocusRefetchOptions(),
  });
}

export function useUnmarkedSessions(periodName) {
  return useCursorList({
    queryKey: ['overview', 'unmarked-sessions', periodName],
    fetchPage: (page) => fetchUnmarkedSessionPage({ ...getPeriodDates(periodName), ...page }),
    ...useFocusRefetchOptions(),
  });
}

export function useDueCertificates() {
  return useCursorList({
    queryKey: ['overview', 'certificates'],
    fetchPage: fetchDueCertificatePage,
    // Not persisted, because the response holds the end dates of medical documents.
    meta: MEMORY_ONLY_QUERY_META,
    ...useFocusRefetchOptions(),
  });
}
