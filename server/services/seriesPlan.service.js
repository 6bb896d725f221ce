import {
  getDateInSameWeek,
  getWeekStartDate,
  hasSessionStarted,
  isSeriesActiveOn,
  listSeriesDates,
} from '@tamis/domain';
import { toInstant } from '../utils/timeZones.js';

// Works out which sessions a weekly series has, without touching the database. A series has at most one
// session per Monday-to-Sunday week.

function planTimes(series, date, timeZone) {
  const startsAt = toInstant(date, series.start_time, timeZone);
  // A fixed duration keeps ends_at after starts_at even on the night that the clocks change.
  const durationMs = toInstant(date, series.end_time, 'UTC') - toInstant(date, series.start_time, 'UTC');
  return { series_date: date, starts_at: startsAt, ends_at: new Date(startsAt.getTime() + durationMs) };
}

export function planSessions(series, timeZone) {
  const { id, title, court, coach_id } = series;
  return listSeriesDates(series).map((date) => ({
    series_id: id,
    title,
    court,
    coach_id,
    ...planTimes(series, date, timeZone),
  }));
}

function applyChanges(session, changes, { timeZone, now }) {
  const { title = session.title, court = session.court, coach_id = session.coach_id } = changes;
  const editedSession = { ...session, title, court, coach_id };
  if (!changes.start_time) {
    return editedSession;
  }
  const times = planTimes(changes, getDateInSameWeek(session.series_date, changes.weekday_index), timeZone);
  // When this week's new slot has already passed, this week's session keeps its time.
  return hasSessionStarted(times, now) ? editedSession : { ...editedSession, ...times };
}

function editSession(session, { series, editedSeries, changes, fromDate, timeZone, now }) {
  const editedSession =
    session.series_date >= fromDate ? applyChanges(session, changes, { timeZone, now }) : session;
  const isBackInSeries =
    !isSeriesActiveOn(series, session.series_date) &&
    isSeriesActiveOn(editedSeries, editedSession.series_date);
  return isBackInSeries ? { ...editedSession, cancelled_at: null } : editedSession;
}

function isBeforeNewStart({ series_date }, { series, editedSeries }) {
  return series.start_date <= series_date && series_date < editedSeries.start_date;
}

// A session that was restored manually on a skipped date stays, until the series ends before it or starts after it.
function isDropped({ previous, current }, { series, editedSeries }) {
  if (isSeriesActiveOn(series, previous.series_date)) {
    return !isSeriesActiveOn(editedSeries, current.series_date);
  }
  const isAfterNewEnd =
    editedSeries.end_date < series.end_date && editedSeries.end_date < current.series_date;
  return isAfterNewEnd || isBeforeNewStart(current, { series, editedSeries });
}

function planAddedSessions(sessions, { series, editedSeries, fromDate, timeZone, now }) {
  const knownDates = [...listSeriesDates(series), ...sessions.map((session) => session.series_date)];
  const knownWeeks = new Set(knownDates.map(getWeekStartDate));
  // An earlier start_date adds past sessions too, as it does when a series is created.
  const isAdded = (session) =>
    !knownWeeks.has(getWeekStartDate(session.series_date)) &&
    (!hasSessionStarted(session, now) || session.series_date < series.start_date);
  const isFollowing = (session) => getDateInSameWeek(session.series_date, series.weekday_index) >= fromDate;

  // Before fromDate, only the dates of the series change.
  const { start_date, end_date, skipped_ranges } = editedSeries;
  return {
    addedEarlierSessions: planSessions({ ...series, start_date, end_date, skipped_ranges }, timeZone).filter(
      (session) => isAdded(session) && !isFollowing(session),
    ),
    addedFollowingSessions: planSessions(editedSeries, timeZone).filter(
      (session) => isAdded(session) && isFollowing(session),
    ),
  };
}

/**
 * Plans a "this and following" edit of `series`, whose stored sessions are `sessions`. Sessions that have
 * started never change; those before a later `start_date` are the `deletedSessions`. A session that was deleted
 * manually does not come back.
 */
export function planSeriesEdit({ series, sessions, changes, fromDate, timeZone, now }) {
  const seriesEdit = { series, editedSeries: { ...series, ...changes }, changes, fromDate, timeZone, now };
  const edits = sessions
    .filter((session) => !hasSessionStarted(session, now))
    .map((session) => ({ previous: session, current: editSession(session, seriesEdit) }));

  return {
    keptSessions: edits.filter((edit) => !isDropped(edit, seriesEdit)).map((edit) => edit.current),
    droppedSessions: edits.filter((edit) => isDropped(edit, seriesEdit)).map((edit) => edit.previous),
    deletedSessions: sessions.filter(
      (session) => hasSessionStarted(session, now) && isBeforeNewStart(session, seriesEdit),
    ),
    ...planAddedSessions(sessions, seriesEdit),
  };
}
