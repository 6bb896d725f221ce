import { i18n } from '../../i18n';
import { countClockMinutes, formatClockTimeRange, formatMinuteCount } from '../../utils/dates';

const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_LAST_HOUR = 20;
const TICK_INTERVAL_HOURS = 4;

/** 17.5 for "17:30". */
export function toDecimalHour(clockTime) {
  return countClockMinutes('00:00', clockTime) / 60;
}

/** Returns the evenly spaced hours of a time axis that covers the daytime and every slot. */
export function listAxisHours(slots) {
  const earliestHour = Math.min(DEFAULT_FIRST_HOUR, ...slots.map((slot) => toDecimalHour(slot.start)));
  const latestHour = Math.max(DEFAULT_LAST_HOUR, ...slots.map((slot) => toDecimalHour(slot.end)));
  const hours = [Math.floor(earliestHour / TICK_INTERVAL_HOURS) * TICK_INTERVAL_HOURS];
  while (hours.at(-1) < latestHour) {
    hours.push(hours.at(-1) + TICK_INTERVAL_HOURS);
  }
  return hours;
}

export function formatSlotTimes({ start, end }) {
  return formatClockTimeRange({ start_time: start, end_time: end });
}

/** "4 h 30 a week" */
export function formatWeeklyDuration(slots) {
  const totalMinutes = slots.reduce((sum, { start, end }) => sum + countClockMinutes(start, end), 0);
  return i18n.t('profile:week.duration', { duration: formatMinuteCount(totalMinutes) });
}
