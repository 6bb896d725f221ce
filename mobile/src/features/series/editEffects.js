import {
  getDateInSameWeek,
  getWeekStartDate,
  hasSessionStarted,
  isSeriesActiveOn,
  listSeriesDates,
} from '@tamis/domain';

/** Lists the sessions that are still to take place on or after `fromDate`. */
export function listRemainingSessions(sessions, now, fromDate = '') {
  return sessions.filter(
    (session) => session.series_date >= fromDate && !session.cancelled_at && !hasSessionStarted(session, now),
  );
}

/** Predicts what `changes` from `fromDate` do to `series`, whose sessions from `todayDate` on are `sessions`. */
export function getEditEffects({ series, sessions, changes, fromDate, todayDate, now }) {
  const { end_date, skipped_ranges, ...sessionChanges } = changes;
  const editedSeries = { ...series, ...changes };

  function isDropped({ series_date }) {
    const isMoved = 'weekday_index' in changes && series_date >= fromDate;
    const editedDate = isMoved ? getDateInSameWeek(series_date, changes.weekday_index) : series_date;
    return isSeriesActiveOn(series, series_date) && !isSeriesActiveOn(editedSeries, editedDate);
  }

  const knownDates = [
    ...listSeriesDates(series),
    ...listRemainingSessions(sessions, now).map((session) => session.series_date),
  ];
  const knownWeeks = new Set(knownDates.map(getWeekStartDate));
  const addedCount = listSeriesDates(editedSeries).filter(
    (date) => date >= todayDate && !knownWeeks.has(getWeekStartDate(date)),
  ).length;
  const cancelledCount = listRemainingSessions(sessions, now).filter(isDropped).length;
  const keptSessions = listRemainingSessions(sessions, now, fromDate).filter(
    (session) => !isDropped(session),
  );
  const changedCount = Object.keys(sessionChanges).length > 0 ? keptSessions.length : 0;
  const isRescheduled = changedCount > 0 && ('start_time' in changes || 'court' in changes);

  return {
    changedCount,
    cancelledCount,
    addedCount,
    isNotable: isRescheduled || cancelledCount + addedCount > 0,
  };
}
