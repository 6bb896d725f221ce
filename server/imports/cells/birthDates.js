import { isCalendarDate, MIN_BIRTH_DATE } from '@tamis/domain';
import { CellError } from './CellError.js';
import { parseDateParts } from './dates.js';

const MONTH_COUNT = 12;

// Excel completes "12/04" with the current year.
const MIN_AGE_YEARS = 2;

// Beyond this age, a two-digit year is more likely a day: "15-04-28".
const MAX_TWO_DIGIT_AGE_YEARS = 85;

// A cell formatted as a date shows the number 2015 as a day of 1905.
const YEAR_AS_SERIAL_NUMBER = '1905';

// With this many day-first dates for each month-first one, the latter are typing errors.
const DAY_FIRST_MAJORITY = 10;
const MIN_MONTH_FIRST_COUNT = 2;
const MIN_SWAPPED_COUNT = 5;

function canSwapDayAndMonth({ day, month }) {
  return day <= MONTH_COUNT && month <= MONTH_COUNT && day !== month;
}

function isAmbiguous(parts) {
  return parts?.format === 'numeric' && canSwapDayAndMonth(parts);
}

function inferOrder(numericDates) {
  const dayFirstCount = numericDates.filter(
    ({ day, month }) => day > MONTH_COUNT && month <= MONTH_COUNT,
  ).length;
  const monthFirstCount = numericDates.filter(
    ({ day, month }) => month > MONTH_COUNT && day <= MONTH_COUNT,
  ).length;
  if (dayFirstCount >= monthFirstCount * DAY_FIRST_MAJORITY) {
    return 'day_first';
  }
  return dayFirstCount === 0 && monthFirstCount >= MIN_MONTH_FIRST_COUNT ? 'month_first' : null;
}

// An Excel set to the other order converts, and swaps, the dates that it can, and leaves the rest as text.
function detectSwappedDates(isoDates, numericDates) {
  return (
    isoDates.length >= MIN_SWAPPED_COUNT &&
    isoDates.every(({ day }) => day <= MONTH_COUNT) &&
    numericDates.length > 0 &&
    !numericDates.some(canSwapDayAndMonth)
  );
}

// "120415" is a date without separators. Excel shortens "010415" to 10415, the serial number of a day in 1928.
function detectCompactDates(texts) {
  const countMatches = (pattern) => texts.filter((text) => pattern.test(text)).length;
  return countMatches(/^\d{6}$/) > countMatches(/^\d{5}$/) / 2;
}

/**
 * Returns what a whole column says about its dates: their `order`, null if the column contradicts itself;
 * the first `ambiguousText` that depends on it; and whether the column `hasSwappedDates` or `hasCompactDates`.
 */
export function inspectBirthDates(texts) {
  const dates = texts.map(parseDateParts);
  const numericDates = dates.filter((parts) => parts?.format === 'numeric');
  const isoDates = dates.filter((parts) => parts?.format === 'iso');
  return {
    order: inferOrder(numericDates),
    ambiguousText: texts[dates.findIndex(isAmbiguous)],
    hasSwappedDates: detectSwappedDates(isoDates, numericDates),
    hasCompactDates: detectCompactDates(texts),
  };
}

function applyOrder(parts, dateOrder) {
  if (!dateOrder && isAmbiguous(parts)) {
    throw new CellError('DATE_ORDER_UNKNOWN');
  }
  const isMonthFirst = dateOrder ? dateOrder === 'month_first' : parts.month > MONTH_COUNT;
  return parts.format === 'numeric' && isMonthFirst
    ? { ...parts, day: parts.month, month: parts.day }
    : parts;
}

function expandYear(year, currentYear) {
  if (year.length === 4) {
    return year;
  }
  const age = (currentYear - Number(year)) % 100;
  if (age > MAX_TWO_DIGIT_AGE_YEARS) {
    throw new CellError('DATE_OUT_OF_RANGE');
  }
  return currentYear - age;
}

/** Returns the birth date that `text` spells, as YYYY-MM-DD. */
export function parseBirthDate(text, { todayDate, dateOrder, hasSwappedDates, hasCompactDates }) {
  const parts = parseDateParts(text);
  if (/^(19|20)\d\d([.,]0+)?$/.test(text) || parts?.year === YEAR_AS_SERIAL_NUMBER) {
    throw new CellError('DATE_YEAR_ONLY');
  }
  if (!parts || (hasCompactDates && /^\d{5}$/.test(text))) {
    throw new CellError('DATE_INVALID');
  }
  if (hasSwappedDates && parts.format === 'iso' && canSwapDayAndMonth(parts)) {
    throw new CellError('DATE_POSSIBLY_SWAPPED');
  }

  const currentYear = Number(todayDate.slice(0, 4));
  const { month, day } = applyOrder(parts, dateOrder);
  const year = expandYear(parts.year, currentYear);
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (!isCalendarDate(date)) {
    throw new CellError('DATE_INVALID');
  }
  if (date < MIN_BIRTH_DATE || date > `${currentYear - MIN_AGE_YEARS}${todayDate.slice(4)}`) {
    throw new CellError('DATE_OUT_OF_RANGE');
  }
  return date;
}
