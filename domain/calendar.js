// Arithmetic on calendar dates (`YYYY-MM-DD`). It runs in UTC, so no result depends on the time zone.

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const SEASON_START_MONTH = 9;

/** Weekday indexes (0 is Sunday) in display order, Monday first. */
export const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getWeekdayIndex(date) {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStartDate(date) {
  return addDays(date, -WEEKDAY_INDEXES.indexOf(getWeekdayIndex(date)));
}

/** Returns the date with `weekdayIndex` in the Monday-to-Sunday week that contains `date`. */
export function getDateInSameWeek(date, weekdayIndex) {
  return addDays(getWeekStartDate(date), WEEKDAY_INDEXES.indexOf(weekdayIndex));
}

/** Both bounds of the range are included. */
export function isDateInRange(date, { start_date, end_date }) {
  return start_date <= date && date <= end_date;
}

/** Returns the season, 1 September to 31 August, that contains `date`. */
export function getSeasonRange(date) {
  const [year, month] = date.split('-').map(Number);
  const startYear = month >= SEASON_START_MONTH ? year : year - 1;
  return { start_date: `${startYear}-09-01`, end_date: `${startYear + 1}-08-31` };
}

/** `season` is the year in which the season starts. */
export function getSeasonDates(season) {
  return getSeasonRange(`${season}-12-31`);
}
