import { addDays } from '@tamis/domain';
import { toInstant } from '@tamis/server/utils/timeZones.js';
import dayjs from 'dayjs';

export const DEMO_TIME_ZONE = 'Europe/Paris';

/** Returns the instant of `clockTime` on the day that is `dayOffset` days from `todayDate`. */
export function getDemoInstant(todayDate, dayOffset, clockTime) {
  return toInstant(addDays(todayDate, dayOffset), clockTime, DEMO_TIME_ZONE);
}

export function subtractDays(instant, dayCount) {
  return dayjs(instant).subtract(dayCount, 'day').toDate();
}
