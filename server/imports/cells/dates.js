import { addDays, foldText } from '@tamis/domain';

const MAX_DATE_LENGTH = 60;

// Excel counts days from here, for every date after February 1900.
const EXCEL_EPOCH = '1899-12-30';

const MONTH_PATTERNS = [
  /^jan(v|vier|uary)?$/,
  /^(fev(r|rier)?|feb(ruary)?)$/,
  /^mar(s|ch)?$/,
  /^a[vp]r(il)?$/,
  /^ma[iy]$/,
  /^(juin|june?)$/,
  /^(juil(l|let)?|july?)$/,
  /^(aout?|aug(ust)?)$/,
  /^sep(t|tembre|tember)?$/,
  /^oct(obre|ober)?$/,
  /^nov(embre|ember)?$/,
  /^dec(embre|ember)?$/,
];

// "mar." is left out: it is also March.
const WEEKDAY_PATTERN =
  /^((lun|mar|mercre|jeu|vendre|same)di|dimanche|[a-z]+day|lun|mer|jeu|ven|sam|dim|mon|tue|wed|thu|fri|sat|sun)\b/;

// With an offset, only midnight is safe: 22:00 UTC is already the next day in France.
const TIME_PATTERN =
  /[t\s](\d\d?[:h]\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?|00:00(:00(\.0+)?)? ?(z|utc|[+-]\d\d:?(\d\d)?))$/;

/** Returns the number of the month that `word` names in French or English, or null. */
export function parseMonthName(word) {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1 || null;
}

/** Returns the numbers and words of a date, without its weekday, ordinal suffix and time. */
export function listDateTokens(text) {
  const dateText = foldText(text)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(er|st|nd|rd|th)\b|\b(le|of)\b/g, '');
  return dateText.match(/\d+|[^\d\s.,/\\_–-]+/g) ?? [];
}

function expandNumericDate(text) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return addDays(EXCEL_EPOCH, parseInt(text, 10));
  }
  return text
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1/$2/$3');
}

function createParts(year, month, day, format) {
  const isWellFormed = /^(\d\d){1,2}$/.test(year) && /^\d\d?$/.test(month) && /^\d\d?$/.test(day);
  return isWellFormed ? { year, month: Number(month), day: Number(day), format } : null;
}

/**
 * Splits a date into `{ year, month, day, format }`, or returns null. `year` is a string of two or four
 * digits. `format` is `iso`, `spelled` or `numeric`; a numeric date is split as if the day came first.
 */
export function parseDateParts(text) {
  const tokens = text.length <= MAX_DATE_LENGTH ? listDateTokens(expandNumericDate(text)) : [];
  if (tokens.length !== 3) {
    return null;
  }
  const [first, second, third] = tokens;
  if (/^\d{4}$/.test(first)) {
    return createParts(first, parseMonthName(second) ?? second, third, 'iso');
  }
  if (parseMonthName(first)) {
    return createParts(third, parseMonthName(first), second, 'spelled');
  }
  if (parseMonthName(second)) {
    return createParts(third, parseMonthName(second), first, 'spelled');
  }
  return createParts(third, second, first, 'numeric');
}
