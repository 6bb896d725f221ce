export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_COLUMN_COUNT = 200;

/** What a column of a player file can hold. A guardian's `name` is a last name or a full name. */
export const IMPORT_FIELDS = [
  'last_name',
  'first_name',
  'full_name',
  'birth_date',
  'ranking',
  'class',
  'guardian_1_email',
  'guardian_1_name',
  'guardian_1_first_name',
  'guardian_2_email',
  'guardian_2_name',
  'guardian_2_first_name',
  'emergency_phone',
  'emergency_name',
];

/** Several columns can hold these. A player gets every class, and the first phone number. */
export const REPEATABLE_IMPORT_FIELDS = ['class', 'emergency_phone'];

export const DATE_ORDERS = ['day_first', 'month_first'];

export const NAME_ORDERS = ['first_name_first', 'last_name_first'];

/** The causes for which a row is not imported. The app translates each one. */
export const IMPORT_ERROR_CODES = [
  'ROW_INCOMPLETE',
  'ROW_MISALIGNED',
  'VALUE_MISSING',
  'VALUE_TOO_LONG',
  'NAME_INVALID',
  'NAME_GARBLED',
  'NAME_MULTIPLE',
  'NAME_INCOMPLETE',
  'NAME_ORDER_UNKNOWN',
  'NAME_SPLIT_UNKNOWN',
  'DATE_INVALID',
  'DATE_YEAR_ONLY',
  'DATE_OUT_OF_RANGE',
  'DATE_ORDER_UNKNOWN',
  'DATE_POSSIBLY_SWAPPED',
  'PHONE_INVALID',
  'PHONE_ROUNDED',
  'RANKING_INVALID',
  'RANKING_IS_DATE',
  'EMAIL_INVALID',
  'TOO_MANY_EMAILS',
  'EMAIL_OVERUSED',
  'EMAIL_NAME_CONFLICT',
  'EMAIL_CHANGED',
  'DUPLICATE_CONFLICT',
  'BIRTH_DATE_CONFLICT',
  'PLAYER_AMBIGUOUS',
  'PLAYER_SHARED',
  'PLAYER_ARCHIVED',
  'PLAYER_ERASED',
];

/** What an admin should check in a row that is imported. The app translates each one. */
export const IMPORT_WARNING_CODES = [
  'DUPLICATE_MERGED',
  'SAME_NAME',
  'EMAIL_MISSING',
  'EMAIL_SHARED',
  'OTHER_FAMILY',
  'STAFF_ACCOUNT',
  'SUSPENDED_ACCOUNT',
  'LINK_REMOVED',
  'ACCOUNT_ERASED',
  'RANKING_ZERO',
  'CLASS_KEPT',
];

/** Lists the required fields that `fields`, those of a file's columns, lack. */
export function listMissingImportFields(fields) {
  const nameFields = fields.includes('full_name') ? [] : ['last_name', 'first_name'];
  return [...nameFields, 'birth_date'].filter((field) => !fields.includes(field));
}
