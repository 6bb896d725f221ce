import { toCalendarDate } from '../../utils/dates';

/**
 * Returns the rows of a schedule, each `{ id, date }` with a `session` or a programme `entry`. With `entries`,
 * `sessions` must be earliest first: a tournament leads its first day, or today once it has started.
 */
export function createScheduleItems({ sessions, entries, hasNextPage, now }) {
  const sessionItems = sessions.map((session) => ({
    id: session.id,
    date: toCalendarDate(session.starts_at),
    session,
  }));
  if (entries.length === 0) return sessionItems;

  const todayDate = toCalendarDate(now);
  const entryItems = entries
    .map((entry) => {
      const { start_date } = entry.tournament;
      return { id: entry.id, date: start_date < todayDate ? todayDate : start_date, entry };
    })
    // The sessions of the next page would otherwise appear above a later tournament.
    .filter((item) => !hasNextPage || item.date <= sessionItems.at(-1)?.date);
  return [...entryItems, ...sessionItems].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
}
