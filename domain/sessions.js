import dayjs from 'dayjs';
import { addDays, getDateInSameWeek, isDateInRange } from './calendar.js';

export function hasSessionStarted(session, now) {
  return !dayjs(now).isBefore(session.starts_at);
}

export function hasSessionEnded(session, now) {
  return !dayjs(now).isBefore(session.ends_at);
}

/** Clubs type either a number ("3") or a name ("Gymnase"). "Court" is the same word in both locales. */
export function formatCourt(court) {
  return /^(\d+|[A-Z])$/.test(court) ? `Court ${court}` : court;
}

/** Tells whether `date` lies within the series' dates and outside its `skipped_ranges`. */
export function isSeriesActiveOn(series, date) {
  return isDateInRange(date, series) && !series.skipped_ranges.some((range) => isDateInRange(date, range));
}

/** Lists the session dates of a series with `weekday_index`, `start_date`, `end_date`, `skipped_ranges`. */
export function listSeriesDates(series) {
  const weeklyDates = [];
  const firstDate = getDateInSameWeek(series.start_date, series.weekday_index);
  for (let date = firstDate; date <= series.end_date; date = addDays(date, 7)) {
    weeklyDates.push(date);
  }
  return weeklyDates.filter((date) => isSeriesActiveOn(series, date));
}
