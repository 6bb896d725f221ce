import { addDays, countDaysBetween, getWeekStartDate } from '@tamis/domain';
import dayjs from 'dayjs';
import { i18n } from '../../i18n';
import { formatDateRange, toCalendarDate } from '../../utils/dates';

const KEYS_BY_DAY_OFFSET = { '-7': 'lastWeek', 0: 'thisWeek', 7: 'nextWeek' };

/** Names the week of `timestamp`: "This week", "25 Jan – 31 Jan", or in another year "4 May – 10 May 2026". */
export function formatWeekTitle(timestamp, now) {
  const startDate = getWeekStartDate(toCalendarDate(timestamp));
  const key = KEYS_BY_DAY_OFFSET[countDaysBetween(getWeekStartDate(toCalendarDate(now)), startDate)];
  if (key) {
    return i18n.t(`schedule:weeks.${key}`);
  }
  const endDate = dayjs(addDays(startDate, 6));
  const dateRange = formatDateRange(startDate, endDate);
  return endDate.isSame(now, 'year') ? dateRange : `${dateRange} ${endDate.year()}`;
}
