// For API clients. The app translates the code instead.
const CAUSES = {
  ROW_INCOMPLETE: 'is the only cell of the row',
  ROW_MISALIGNED: 'lies beyond the last header, so a delimiter may have shifted the cells',
  VALUE_MISSING: 'a value is required',
  VALUE_TOO_LONG: 'is too long',
  NAME_INVALID: 'is not a name',
  NAME_GARBLED: 'has lost an accented letter',
  NAME_MULTIPLE: 'names several players',
  NAME_INCOMPLETE: 'lacks a first or a last name',
  NAME_ORDER_UNKNOWN: 'may start with the first or the last name; set name_order',
  NAME_SPLIT_UNKNOWN: 'can be split in several ways; write the last name in capitals',
  DATE_INVALID: 'is not a date',
  DATE_YEAR_ONLY: 'is a birth year without a day and month',
  DATE_OUT_OF_RANGE: 'is not a plausible birth date',
  DATE_ORDER_UNKNOWN: 'may start with the day or the month; set date_order',
  DATE_POSSIBLY_SWAPPED: 'may have had its day and month swapped by the spreadsheet program',
  PHONE_INVALID: 'is not a phone number',
  PHONE_ROUNDED: 'is a phone number rounded to scientific notation',
  RANKING_INVALID: 'is not a ranking',
  RANKING_IS_DATE: 'is a date that matches no ranking',
  EMAIL_INVALID: 'is not an email address',
  TOO_MANY_EMAILS: 'is a third email address; the limit is two',
  EMAIL_OVERUSED: 'is given for children with more than three last names',
  EMAIL_NAME_CONFLICT: 'also belongs to an unrelated name',
  EMAIL_CHANGED: 'differs from the address of the linked guardian of that name',
  DUPLICATE_CONFLICT: 'another row has the same player with other values',
  BIRTH_DATE_CONFLICT: 'differs from the birth date of the stored player of that name',
  PLAYER_AMBIGUOUS: 'several stored players have this name and birth date',
  PLAYER_SHARED: 'the player belongs to another organisation',
  PLAYER_ARCHIVED: 'the player is archived; restore the player first',
  PLAYER_ERASED: 'the player was erased; create the player with POST /players first',
};

export function formatErrorMessage({ row_number, column_name, code, value, other_value }) {
  const position = column_name ? `Row ${row_number}, column "${column_name}":` : `Row ${row_number}:`;
  return [position, value && `"${value}"`, CAUSES[code], other_value && `(${other_value})`]
    .filter(Boolean)
    .join(' ');
}
