import { countDaysBetween } from './calendar.js';
import { getRankingIndex, RANKINGS } from './rankings.js';

const MIN_RANKING_INTERVAL_COUNT = 4;
const MAX_RANKING_INTERVAL_COUNT = 5;
const MIN_DAYS_FOR_MONTH_TICKS = 62;
const MAX_AXIS_PADDING_DAYS = 7;
const DAYS_PER_YEAR = 365;
const MONTHS_PER_YEAR = 12;
const MONTH_STEPS = [1, 2, 3, 6];

/** Returns evenly spaced indexes of `RANKINGS`, ascending, whose range contains `rankingIndexes`. */
function listTickIndexes(rankingIndexes) {
  const minIndex = Math.min(...rankingIndexes);
  const span = Math.max(...rankingIndexes) - minIndex;
  const step = Math.max(1, Math.ceil(span / MAX_RANKING_INTERVAL_COUNT));
  const intervalCount = step === 1 ? Math.max(span, MIN_RANKING_INTERVAL_COUNT) : Math.ceil(span / step);
  const axisSpan = step * intervalCount;
  const centeredIndex = minIndex - Math.floor((axisSpan - span) / 2);
  const firstIndex = Math.max(0, Math.min(centeredIndex, RANKINGS.length - 1 - axisSpan));
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    Math.min(firstIndex + index * step, RANKINGS.length - 1),
  );
}

/** Counts the months from January of the year 0 to the month of `date`. */
function toMonthIndex(date) {
  const [year, month] = date.split('-').map(Number);
  return year * MONTHS_PER_YEAR + month - 1;
}

function toMonthStartDate(monthIndex) {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`;
}

// Rankings are published early in the month. Starting the axis on the 1st gives that month its tick.
function getAxisStartDate(firstDate, endDate) {
  const hasMonthTicks = countDaysBetween(firstDate, endDate) >= MIN_DAYS_FOR_MONTH_TICKS;
  const monthStartDate = toMonthStartDate(toMonthIndex(firstDate));
  const isEarlyInMonth = countDaysBetween(monthStartDate, firstDate) <= MAX_AXIS_PADDING_DAYS;
  return hasMonthTicks && isEarlyInMonth ? monthStartDate : firstDate;
}

function listDateTicks(startDate, endDate, maxTickCount) {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount < MIN_DAYS_FOR_MONTH_TICKS) {
    return [...new Set([startDate, endDate])].map((date) => ({ date, unit: 'day' }));
  }

  const firstMonthIndex = toMonthIndex(startDate) + (startDate.endsWith('-01') ? 0 : 1);
  const lastMonthIndex = toMonthIndex(endDate);
  const minStep = (lastMonthIndex - firstMonthIndex + 1) / maxTickCount;
  const step =
    MONTH_STEPS.find((monthCount) => monthCount >= minStep) ??
    Math.ceil(minStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;

  const ticks = [];
  for (let index = Math.ceil(firstMonthIndex / step) * step; index <= lastMonthIndex; index += step) {
    const isYear = dayCount > DAYS_PER_YEAR && index % MONTHS_PER_YEAR === 0;
    ticks.push({ date: toMonthStartDate(index), unit: isYear ? 'year' : 'month' });
  }
  return ticks;
}

/**
 * Scales `entries` (`{ date, ranking }`, oldest first, at least one) to a unit square: `x` is proportional to
 * time, and `y` is higher for a better ranking. Returns the entries as `points`, the `rankingTicks`
 * (`{ ranking, y }`) and the `dateTicks` (`{ date, unit, x }`), whose `unit` is `day`, `month` or `year`.
 */
export function getRankingChartScale(entries, { maxDateTickCount = 6 } = {}) {
  const endDate = entries.at(-1).date;
  const startDate = getAxisStartDate(entries[0].date, endDate);
  const dayCount = countDaysBetween(startDate, endDate);
  const tickIndexes = listTickIndexes(entries.map((entry) => getRankingIndex(entry.ranking)));

  const getX = (date) => (dayCount === 0 ? 0.5 : countDaysBetween(startDate, date) / dayCount);
  const getY = (index) => (index - tickIndexes[0]) / (tickIndexes.at(-1) - tickIndexes[0]);

  return {
    points: entries.map((entry) => ({
      ...entry,
      x: getX(entry.date),
      y: getY(getRankingIndex(entry.ranking)),
    })),
    rankingTicks: tickIndexes.map((index) => ({ ranking: RANKINGS[index], y: getY(index) })),
    dateTicks: listDateTicks(startDate, endDate, maxDateTickCount).map((tick) => ({
      ...tick,
      x: getX(tick.date),
    })),
  };
}
