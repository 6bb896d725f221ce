// A quarter is a calendar quarter, written `2025-Q3`. That form sorts chronologically as text.

import { addDays } from './calendar.js';

export const QUARTER_PATTERN = /^20\d\d-Q[1-4]$/;

const QUARTERS_PER_YEAR = 4;
const MONTHS_PER_QUARTER = 3;

const MONTH_RANGES_BY_LOCALE = {
  en: ['January – March', 'April – June', 'July – September', 'October – December'],
  fr: ['Janvier – mars', 'Avril – juin', 'Juillet – septembre', 'Octobre – décembre'],
};

function parseQuarter(quarter) {
  const [year, quarterNumber] = quarter.split('-Q').map(Number);
  return { year, quarterIndex: quarterNumber - 1 };
}

function getStartDate(quarter) {
  const { year, quarterIndex } = parseQuarter(quarter);
  return `${year}-${String(quarterIndex * MONTHS_PER_QUARTER + 1).padStart(2, '0')}-01`;
}

/** Returns the quarter that contains the calendar `date`. */
export function getQuarter(date) {
  const [year, month] = date.split('-').map(Number);
  return `${year}-Q${Math.ceil(month / MONTHS_PER_QUARTER)}`;
}

export function addQuarters(quarter, quarterCount) {
  const { year, quarterIndex } = parseQuarter(quarter);
  const absoluteIndex = year * QUARTERS_PER_YEAR + quarterIndex + quarterCount;
  return `${Math.floor(absoluteIndex / QUARTERS_PER_YEAR)}-Q${(absoluteIndex % QUARTERS_PER_YEAR) + 1}`;
}

/** Both dates are included. */
export function getQuarterRange(quarter) {
  return { start_date: getStartDate(quarter), end_date: addDays(getStartDate(addQuarters(quarter, 1)), -1) };
}

/** "January – March 2027" */
export function formatQuarter(quarter, locale) {
  const { year, quarterIndex } = parseQuarter(quarter);
  return `${MONTH_RANGES_BY_LOCALE[locale][quarterIndex]} ${year}`;
}
