import { randomUUID } from 'node:crypto';
import { encodeCursor } from '../../utils/pagination.js';
import { DEEPLY_NESTED_ARRAY, getValue } from './requests.js';

// Invalid values are keyed by their description.

const DEFAULT_MAX_LENGTH = 10_000;
const DEFAULT_MAX_ITEM_COUNT = 1000;

function getType(schema) {
  return [schema.type].flat()[0];
}

function matchesPattern({ pattern }, text) {
  return new RegExp(pattern, 'u').test(text);
}

function isDateOrTime(schema) {
  return !matchesPattern(schema, 'text');
}

function getInvalidStrings({ path, schema }, example) {
  const validText = getValue(example, path) ?? 'a';
  const isSanitized = example.sanitizedFields?.includes(path[1]);
  return {
    'an oversized string': 'x'.repeat((schema.maxLength ?? DEFAULT_MAX_LENGTH) + 1),
    ...(!isSanitized && { 'a NUL': `${validText}\0` }),
    ...(!isSanitized && path[0] === 'body' && { 'a lone surrogate': `${validText}\ud800` }),
    ...(isDateOrTime(schema) && {
      'an impossible date': '2025-02-30',
      'an impossible timestamp': '2025-02-30T10:00:00Z',
      'an impossible time': '24:60',
      'year 0': '0000-01-01',
    }),
    ...(path[1] === 'cursor' && {
      'a cursor that is not an array': encodeCursor(null),
      'a cursor with a NUL': encodeCursor(['\0', randomUUID()]),
    }),
  };
}

function getInvalidNumbers({ schema }) {
  return {
    'a huge number': 1e308,
    ...(getType(schema) === 'integer' && { 'a fraction': 1.5 }),
    ...('minimum' in schema && { 'less than the minimum': schema.minimum - 1 }),
    ...('maximum' in schema && { 'more than the maximum': schema.maximum + 1 }),
  };
}

function getInvalidArrays({ path, schema }, example) {
  const itemCount = (schema.maxItems ?? DEFAULT_MAX_ITEM_COUNT) + 1;
  return { 'an oversized array': Array(itemCount).fill(getValue(example, [...path, 0]) ?? randomUUID()) };
}

/** Returns the values that the server must refuse in `field`. */
export function getInvalidValues(field, example) {
  const [location] = field.path;
  const type = getType(field.schema);
  return {
    ...(type === 'string' ? getInvalidStrings(field, example) : { 'a string': 'text' }),
    ...(['integer', 'number'].includes(type) && getInvalidNumbers(field)),
    ...(type === 'array' && getInvalidArrays(field, example)),
    ...(location === 'query' && { 'a repeated parameter': ['1', '1'] }),
    ...(location === 'body' && {
      'an object': { toString: 1 },
      'a deeply nested array': DEEPLY_NESTED_ARRAY,
    }),
  };
}

/** Returns the extreme values that the schema of `field` allows, and that can therefore reach a query. */
export function listBoundaryValues({ path, schema }) {
  const dates = ['1900-01-01', '2199-12-31', '1900-01-01T00:00+19:59', '2199-12-31T23:59-19:59'];
  const values = [];
  if (schema.type?.includes('null')) {
    values.push(null);
  }
  if (getType(schema) === 'integer' && path[1] !== 'limit') {
    values.push(schema.minimum ?? Number.MIN_SAFE_INTEGER, schema.maximum ?? Number.MAX_SAFE_INTEGER);
  }
  if (getType(schema) === 'array' && !schema.minItems) {
    values.push([]);
  }
  if (isDateOrTime(schema)) {
    values.push(...dates.filter((date) => matchesPattern(schema, date)));
  }
  if (path[1] === 'cursor') {
    values.push(encodeCursor(['2025-02-30', randomUUID()]), encodeCursor([2 ** 31, randomUUID()]));
  } else if (schema.maxLength) {
    // These characters are special in SQL, LIKE patterns, array literals and templates.
    values.push(''.padEnd(schema.maxLength, `'"%_$1{{é\\`));
  }
  return values;
}
