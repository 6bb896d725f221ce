import dayjs from 'dayjs';
import { MANAGER_ROLES } from './accounts.js';
import { addDays, getDateInSameWeek, isDateInRange } from './calendar.js';
import { toMatchKey } from './matching.js';

export function hasSessionStarted(session, now) {
  return !dayjs(now).isBefore(session.starts_at);
}

export function hasSessionEnded(session, now) {
  return !dayjs(now).isBefore(session.ends_at);
}

export function hasTimeChanged(previousSession, session) {
  return (
    !dayjs(previousSession.starts_at).isSame(session.starts_at) ||
    !dayjs(previousSession.ends_at).isSame(session.ends_at)
  );
}

/** Tells whether families need to hear about an edit. */
export function isNotableChange(previousSession, session) {
  const hasChanged = hasTimeChanged(previousSession, session) || previousSession.court !== session.court;
  return hasChanged && !session.cancelled_at;
}

/** A manager changes any field of a session, and deletes it. */
export function canManageSession(account, session) {
  return MANAGER_ROLES.includes(account.role) && session.org_id === account.org_id;
}

/** A session's own coach also changes its time and court, and cancels or restores it. */
export function canRescheduleSession(account, session) {
  return canManageSession(account, session) || session.coach_id === account.id;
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

function isSameClass(first, second) {
  return (
    first.weekday_index === second.weekday_index &&
    first.start_time === second.start_time &&
    toMatchKey(first.title) === toMatchKey(second.title) &&
    toMatchKey(first.court) === toMatchKey(second.court)
  );
}

/**
 * Tells whether one of `seriesList` continues `source` during `period`: a copy of it, however edited since, or
 * a series with the same title, weekday, start time and court.
 */
export function hasSuccessor(source, seriesList, period) {
  return seriesList
    .filter((series) => series.start_date <= period.end_date && series.end_date >= period.start_date)
    .some((series) => series.source_series_id === source.id || isSameClass(series, source));
}
