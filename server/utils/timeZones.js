import { DateTime } from 'luxon';

/** Returns the instant at which clocks in `timeZone` show `time` (HH:mm) on `date` (YYYY-MM-DD). */
export function toInstant(date, time, timeZone) {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

/** Returns the date (YYYY-MM-DD) in `timeZone` at `instant`. */
export function toCalendarDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
}
