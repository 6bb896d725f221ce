import { MAX_PAGE_SIZE } from '@tamis/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { fetchAllPages, useCursorList } from '../../services/pagination';
import { useDetailQuery } from '../../services/useDetailQuery';
import { formatWeekday, getTodayDate, toTimestamp } from '../../utils/dates';
import { matchesSearch } from '../../utils/search';
import { fetchSessionPage } from '../sessions/api';
import { useScheduleMutation, useSessionListSelector } from '../sessions/hooks';
import {
  createSeries,
  deleteSeries,
  endSeries,
  fetchSeries,
  fetchSeriesPage,
  transferPlayer,
  updateSeries,
} from './api';

function toSearchText(series) {
  return [series.title, formatWeekday(series.weekday_index), series.coach_name].join(' ');
}

/** Queries every series that has not ended, by weekday and time. `search` filters them on the phone. */
export function useSeriesList(search = '') {
  return useQuery({
    // The key leaves out from_date, so that yesterday's list still opens offline.
    queryKey: ['session-series', 'list'],
    queryFn: () => fetchAllPages((page) => fetchSeriesPage({ ...page, from_date: getTodayDate() })),
    select: useCallback(
      (records) => records.filter((series) => matchesSearch(toSearchText(series), search)),
      [search],
    ),
  });
}

export function useSeries(seriesId) {
  return useDetailQuery('session-series', seriesId, { queryFn: () => fetchSeries(seriesId) });
}

function getPeriodParams(period) {
  const dayStart = toTimestamp(getTodayDate(), '00:00');
  // A series has few enough sessions to fit in one page.
  return period === 'past' ? { to: dayStart, order: 'desc' } : { from: dayStart, limit: MAX_PAGE_SIZE };
}

function useSeriesSessions(seriesId, period) {
  return useCursorList({
    queryKey: ['sessions', 'series', seriesId, period],
    fetchPage: (page) => fetchSessionPage({ series_id: seriesId, ...getPeriodParams(period), ...page }),
    select: useSessionListSelector(),
  });
}

/** Queries the sessions of a series from today on. */
export function useUpcomingSeriesSessions(seriesId) {
  return useSeriesSessions(seriesId, 'upcoming');
}

export function usePastSeriesSessions(seriesId) {
  return useSeriesSessions(seriesId, 'past');
}

export function useCreateSeries() {
  return useScheduleMutation(createSeries);
}

export function useUpdateSeries(seriesId) {
  return useScheduleMutation((body) => updateSeries(seriesId, body));
}

export function useEnrolPlayer(playerId) {
  return useScheduleMutation((seriesId) => updateSeries(seriesId, { added_player_ids: [playerId] }));
}

export function useTransferPlayer(seriesId) {
  return useScheduleMutation((body) => transferPlayer(seriesId, body));
}

export function useEndSeries(seriesId) {
  return useScheduleMutation(({ from_date }) => endSeries(seriesId, from_date));
}

/** Returns a function that asks for confirmation, deletes `series` whole, and resolves to true on success. */
export function useDeleteSeries(series) {
  const { t } = useTranslation('series');
  const deletion = useScheduleMutation(deleteSeries);
  const isNotified = series.upcoming_session_count > 0 && series.player_ids.length > 0;
  const notificationNote = isNotified ? t('sessions:notes.notified') : t('sessions:notes.notNotified');

  return useConfirmedDeletion({
    title: t('delete.title'),
    message: `${t('delete.message')} ${notificationNote}`,
    successMessage: t('delete.done'),
    deleteRecord: () => deletion.mutateAsync(series.id),
  });
}
