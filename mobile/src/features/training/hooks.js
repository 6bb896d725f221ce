import { addDays, getWeekStartDate } from '@tamis/domain';
import { useMemo } from 'react';
import { useQueueStore } from '../../services/offlineQueue';
import { useCursorList } from '../../services/pagination';
import { getTodayDate } from '../../utils/dates';
import { fetchLogPage } from './api';
import { overlayLogs } from './logQueue';

export const CHART_WEEK_COUNT = 8;

const PAGE_SIZE = 30;

/** Extends a page until it covers the chart's weeks, whose totals the phone computes. */
async function fetchPageCoveringChart(playerId, cursor) {
  const chartStartDate = addDays(getWeekStartDate(getTodayDate()), -7 * (CHART_WEEK_COUNT - 1));
  const page = await fetchLogPage({ player_id: playerId, limit: PAGE_SIZE, cursor });
  if (!page.meta.next_cursor || page.data.at(-1).date < chartStartDate) {
    return page;
  }
  const nextPage = await fetchPageCoveringChart(playerId, page.meta.next_cursor);
  return { data: [...page.data, ...nextPage.data], meta: nextPage.meta };
}

export function getLogsQueryKey(playerId) {
  return ['training-logs', playerId];
}

export function getLogListOptions(playerId) {
  return {
    queryKey: getLogsQueryKey(playerId),
    fetchPage: ({ cursor }) => fetchPageCoveringChart(playerId, cursor),
  };
}

/** Returns the `query` and its `logs`, which include unsent writes even before the query has data. */
export function useTrainingLogs(playerId) {
  const query = useCursorList(getLogListOptions(playerId));
  const items = useQueueStore((queue) => queue.items);
  const logs = useMemo(() => overlayLogs(query.data ?? [], items, playerId), [query.data, items, playerId]);
  return { query, logs };
}
