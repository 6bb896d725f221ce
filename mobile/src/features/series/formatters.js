import { getSeasonRange } from '@tamis/domain';
import { i18n } from '../../i18n';
import {
  formatClockTimeRange,
  formatMediumDate,
  formatShortDate,
  formatWeekday,
  getTodayDate,
} from '../../utils/dates';

/** "From 6 Sep 2027" for a series of a later season, which tells a copy from its source; otherwise null. */
export function formatLaterStart({ start_date }) {
  const isLaterSeason = start_date > getSeasonRange(getTodayDate()).end_date;
  return isLaterSeason ? i18n.t('series:startsOn', { date: formatMediumDate(start_date) }) : null;
}

/** "Wednesday · 17:00 – 18:30" */
export function formatSeriesSlot(series) {
  const parts = [formatWeekday(series.weekday_index), formatClockTimeRange(series), formatLaterStart(series)];
  return parts.filter(Boolean).join(' · ');
}

/** "32 sessions, from 8 Sep to 29 Jun", for sorted `dates`. */
export function describeSessionDates(dates) {
  if (dates.length === 0) return i18n.t('errors:SERIES_EMPTY');
  return i18n.t('series:new.sessionCount', {
    count: dates.length,
    firstDate: formatShortDate(dates[0]),
    lastDate: formatShortDate(dates.at(-1)),
  });
}
