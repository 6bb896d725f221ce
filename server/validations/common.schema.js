import { randomUUID } from 'node:crypto';
import {
  isCalendarDate,
  LOCALES,
  MAX_EMAIL_LENGTH,
  MAX_PAGE_SIZE,
  MAX_ROSTER_SIZE,
  MAX_SEARCH_LENGTH,
  QUARTER_PATTERN,
} from '@tamis/domain';
import Joi from 'joi';
import { decodeCursor } from '../utils/pagination.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_CURSOR_LENGTH = 2000;
const MAX_SQL_INTEGER = 2 ** 31 - 1;
const MAX_UTC_OFFSET = '+14:00';
const TIMESTAMP_PATTERN =
  /^(19|20|21)\d\d-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

function requireCalendarDate(text) {
  if (!isCalendarDate(text)) {
    throw new Error(`${text} is not a calendar date`);
  }
  return text;
}

function requirePastDate(date) {
  if (new Date(`${date}T00:00${MAX_UTC_OFFSET}`) > new Date()) {
    throw new Error(`${date} is in the future`);
  }
  return date;
}

function parseTimestamp(text) {
  requireCalendarDate(text.slice(0, 10));
  return new Date(text);
}

/** One line of text. PostgreSQL cannot store NUL or an unpaired surrogate. */
export function createLineSchema(maxLength) {
  return Joi.string()
    .trim()
    .normalize()
    .max(maxLength)
    .pattern(/^[^\p{Cc}\p{Cs}]*$/u, 'single line of text');
}

/** Text that may span several lines. */
export function createTextSchema(maxLength) {
  return Joi.string()
    .trim()
    .normalize()
    .max(maxLength)
    .pattern(/^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u, 'text without control characters');
}

export const uuid = Joi.string().guid({ separator: '-', wrapper: false }).lowercase();

/** A client that retries a write repeats this id, and the write applies once. */
export const idempotencyKey = uuid.default(() => randomUUID());

export const playerIds = Joi.array().items(uuid).max(MAX_ROSTER_SIZE).unique();

export const email = createLineSchema(MAX_EMAIL_LENGTH).lowercase().email({ tlds: false });

export const search = createLineSchema(MAX_SEARCH_LENGTH).empty('');

/** Stays a string, so that no time zone shifts it. */
export const calendarDate = Joi.string()
  .pattern(/^(19|20|21)\d\d-\d\d-\d\d$/, 'YYYY-MM-DD')
  .custom(requireCalendarDate);

/** A date that has begun in some time zone, so the caller's today always passes. */
export const pastDate = calendarDate.custom(requirePastDate);

export const locale = Joi.string().valid(...LOCALES);

export const quarter = Joi.string().pattern(QUARTER_PATTERN, 'YYYY-Qn');

/** Fits PostgreSQL's `integer`. */
export const nonNegativeInteger = Joi.number().integer().min(0).max(MAX_SQL_INTEGER);

export const recordVersion = Joi.number().integer().min(0);

export const clockTime = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/, 'HH:mm');

export const weekdayIndex = Joi.number().integer().min(0).max(6);

/** Becomes a Date. The offset is required, because a timestamp without one is ambiguous. */
export const timestamp = Joi.string()
  .pattern(TIMESTAMP_PATTERN, 'ISO 8601 timestamp with offset')
  .custom(parseTimestamp);

export const sortOrder = Joi.string().valid('asc', 'desc').default('asc');

export const idParams = Joi.object({ id: uuid.required() });

/** The `limit` and `cursor` of a list whose ORDER BY columns have the given schemas. */
export function createPageSchema(...sortKeySchemas) {
  const sortKey = Joi.array().ordered(...sortKeySchemas.map((schema) => schema.required()));
  return Joi.object({
    limit: Joi.number().integer().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: Joi.string()
      .max(MAX_CURSOR_LENGTH)
      .custom((cursor) => Joi.attempt(decodeCursor(cursor), sortKey))
      .message('"cursor" must be a next_cursor of this list'),
  });
}

/** A text column of a sort key. */
export const sortText = createLineSchema(MAX_CURSOR_LENGTH).trim(false).allow('');

export const pageByText = createPageSchema(sortText, uuid);

export const pageByDate = createPageSchema(calendarDate, uuid);

export const pageByQuarter = createPageSchema(quarter, uuid);

export const pageByTime = createPageSchema(timestamp, uuid);
