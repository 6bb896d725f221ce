// Each `value` is an ISO timestamp, a Date or a calendar date (`YYYY-MM-DD`). Timestamps are shown in the
// device's time zone. dayjs parses a calendar date as local midnight, so it never shifts to another day.

import { getSeasonRange, isDateInRange } from '@tamis/domain';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { i18n } from '../i18n';
import { getServerNow } from '../services/serverClock';

dayjs.extend(relativeTime);

const MINUTES_PER_DAY = 24 * 60;
const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats `value` with a dayjs `template`, writing the first of the month as "1er" in French. */
function formatWithTemplate(value, template) {
  const date = dayjs(value);
  const hasOrdinal = date.locale() === 'fr' && date.date() === 1;
  return date.format(hasOrdinal ? template.replace('D', 'D[er]') : template);
}

export function toCalendarDate(value) {
  return dayjs(value).format('YYYY-MM-DD');
}

/** Returns the API's `HH:mm` form. */
export function toClockTime(value) {
  return dayjs(value).format('HH:mm');
}

/** Returns the ISO timestamp of `clockTime` (`HH:mm`) on `calendarDate` in the device's time zone. */
export function toTimestamp(calendarDate, clockTime) {
  return dayjs(`${calendarDate}T${clockTime}`).toISOString();
}

function toMinuteOfDay(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Counts the minutes from `startTime` to the next `endTime`, which may fall after midnight. */
export function countClockMinutes(startTime, endTime) {
  return (toMinuteOfDay(endTime) - toMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the `HH:mm` that is `minuteCount` minutes after `clockTime`, wrapping at midnight. */
export function addClockMinutes(clockTime, minuteCount) {
  const minuteOfDay = (toMinuteOfDay(clockTime) + minuteCount) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function getTodayDate() {
  return toCalendarDate(getServerNow());
}

/** "16 January 2027" */
export function formatDate(value) {
  return formatWithTemplate(value, 'D MMMM YYYY');
}

/** "16 Jan" */
export function formatShortDate(value) {
  return formatWithTemplate(value, 'D MMM');
}

/** "16 Jan 2027" */
export function formatMediumDate(value) {
  return formatWithTemplate(value, 'D MMM YYYY');
}

/** "January 2027" */
export function formatMonth(value) {
  return capitalizeText(dayjs(value).format('MMMM YYYY'));
}

/** "Jan" */
export function formatShortMonth(value) {
  return dayjs(value).format('MMM');
}

/** The result of `formatMediumDate` with non-breaking spaces, for the end of a text that may wrap. */
export function formatNonBreakingDate(value) {
  return formatMediumDate(value).replaceAll(' ', '\u00a0');
}

/** The result of `formatShortDate` with a non-breaking space. */
export function formatNonBreakingShortDate(value) {
  return formatShortDate(value).replace(' ', '\u00a0');
}

/** "samedi 16 janvier", for use inside a sentence. */
export function formatDay(value) {
  return formatWithTemplate(value, 'dddd D\u00a0MMMM');
}

/** "Samedi 16 janvier", for the start of a line. */
export function formatDayTitle(value) {
  return capitalizeText(formatDay(value));
}

function getDayOffset(value, now) {
  return dayjs(value).startOf('day').diff(dayjs(now).startOf('day'), 'day');
}

/** "Yesterday", "Today", "Tomorrow", otherwise the result of `formatDayTitle`. */
export function formatRelativeDay(value, now = getServerNow()) {
  const key = RELATIVE_DAY_KEYS[getDayOffset(value, now)];
  return key ? i18n.t(key) : formatDayTitle(value);
}

/** "9:30" today, then "Yesterday", "Monday" within a week, "16 Jan", and "16 Jan 2026" in another year. */
export function formatPastTime(value, now = getServerNow()) {
  const dayOffset = getDayOffset(value, now);
  if (dayOffset >= 0) return formatTime(value);
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (dayOffset > -7) return formatWeekday(dayjs(value).day());
  return dayjs(value).isSame(now, 'year') ? formatNonBreakingShortDate(value) : formatNonBreakingDate(value);
}

/** "20 Feb – 7 Mar", or one date when both bounds fall on the same day. */
export function formatDateRange(startValue, endValue) {
  if (dayjs(startValue).isSame(endValue, 'day')) return formatShortDate(startValue);
  return `${formatShortDate(startValue)} – ${formatShortDate(endValue)}`;
}

/**
 * "30 – 31 January" or "30 January – 2 February", with the year of an end that is not in the current season.
 * `hasShortMonths` gives "30 – 31 Jan".
 */
export function formatCompactDateRange(
  { start_date, end_date },
  { hasShortMonths, todayDate = getTodayDate() } = {},
) {
  const template = hasShortMonths ? 'D MMM' : 'D MMMM';
  const isThisSeason = isDateInRange(end_date, getSeasonRange(todayDate));
  const endText = formatWithTemplate(end_date, isThisSeason ? template : `${template} YYYY`);
  if (start_date === end_date) return endText;
  return `${formatWithTemplate(start_date, dayjs(start_date).isSame(end_date, 'month') ? 'D' : template)} – ${endText}`;
}

/** "Wednesday"; `weekdayIndex` 0 is Sunday. */
export function formatWeekday(weekdayIndex) {
  return capitalizeText(dayjs().day(weekdayIndex).format('dddd'));
}

/** "Wed"; `weekdayIndex` 0 is Sunday. */
export function formatShortWeekday(weekdayIndex) {
  return formatWeekday(weekdayIndex).slice(0, 3);
}

/** "9:30" */
export function formatTime(value) {
  return dayjs(value).format('H:mm');
}

/** "9:30" for the `clockTime` "09:30". */
export function formatClockTime(clockTime) {
  return clockTime.replace(/^0/, '');
}

/** "9:30 – 11:00" */
export function formatTimeRange(startValue, endValue) {
  return `${formatTime(startValue)} – ${formatTime(endValue)}`;
}

/** "9:30 – 11:00" for a record with the clock times `start_time` and `end_time`. */
export function formatClockTimeRange({ start_time, end_time }) {
  return `${formatClockTime(start_time)} – ${formatClockTime(end_time)}`;
}

/** "45 min", "2 h" or "1 h 05" */
export function formatMinuteCount(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** "in 7 hours" or "5 minutes ago", with non-breaking spaces. */
export function formatRelativeTime(value, now = getServerNow()) {
  return dayjs(value).from(now).replaceAll(' ', '\u00a0');
}

/** "11 years" */
export function formatAge(birthDate, now = getServerNow()) {
  return i18n.t('dates.age', { count: dayjs(now).diff(birthDate, 'year') });
}
