import { MAX_NAME_LENGTH } from '@tamis/domain';
import { removeDuplicates } from '../../utils/collections.js';
import { email as emailSchema } from '../../validations/common.schema.js';
import { CellError } from './CellError.js';

const MAX_GUARDIAN_COUNT = 2;

// "Claire Martin <claire@example.org>", as a mail program copies it.
const NAMED_ADDRESS_PATTERN = /(?<=^|[>,;\n])[^<>@,;\n]*<([^<>]+)>/g;
const SEPARATOR_PATTERN = /\s(?:et|and|ou|or|&|\+|-)\s|[\s,;/|]/i;

function parseEmail(text) {
  const { value, error } = emailSchema.validate(text.replace(/^mailto:/i, ''));
  if (error) {
    throw new CellError('EMAIL_INVALID');
  }
  return value;
}

/**
 * Returns the addresses of a cell. Every word must be one: picking "martin@example.org" out of
 * "claire martin@example.org" would link the child to a stranger.
 */
export function parseEmails(text) {
  const words = text.replace(NAMED_ADDRESS_PATTERN, ' $1 ').split(SEPARATOR_PATTERN);
  return removeDuplicates(words.filter(Boolean).map(parseEmail));
}

function listWarnings(first, second) {
  const hasMultipleEmails = first.emails.length + second.emails.length > 1;
  const warnings = [first, second]
    .filter(({ name, emails }) => name && emails.length === 0 && !hasMultipleEmails)
    .map(({ name, field }) => ({ code: 'EMAIL_MISSING', field, value: name }));
  const sharedEmail = second.emails.find((email) => first.emails.includes(email));
  if (sharedEmail && first.name && second.name && first.name !== second.name) {
    warnings.push({ code: 'EMAIL_SHARED', field: second.field, value: sharedEmail });
  }
  return warnings;
}

/**
 * Turns the two guardians of a row, each `{ name, emails, field }`, into one `{ email, name, field }` per
 * address. Nothing says whose address is whose in a cell that has two, so those have no name.
 */
export function combineGuardians(first, second) {
  const emails = removeDuplicates([...first.emails, ...second.emails]);
  const guardians = emails.map((email) => {
    const holders = [first, second].filter((guardian) => guardian.emails.includes(email));
    const namedHolder = holders.find((guardian) => guardian.name && guardian.emails.length === 1);
    return { email, name: namedHolder?.name ?? null, field: holders[0].field };
  });
  const errors = guardians
    .filter(({ name }) => name?.length > MAX_NAME_LENGTH)
    .map(({ name }) => ({ code: 'VALUE_TOO_LONG', value: name }));
  if (emails.length > MAX_GUARDIAN_COUNT) {
    errors.push({ code: 'TOO_MANY_EMAILS', field: guardians.at(-1).field, value: emails.at(-1) });
  }
  return { guardians, errors, warnings: listWarnings(first, second) };
}
