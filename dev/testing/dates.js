import { addDays } from '@tamis/domain';
import { toCalendarDate } from '@tamis/server/utils/timeZones.js';

/** Returns the date `dayCount` days from today in Paris, the time zone of the fixtures and the test browser. */
export function getDateInDays(dayCount) {
  return addDays(toCalendarDate(new Date(), 'Europe/Paris'), dayCount);
}
