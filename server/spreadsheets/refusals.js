import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@tamis/domain';
import { HttpError } from '../utils/errors.js';

// Leaves room for title and header rows, which do not count towards the limit.
const MAX_FILLED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;

export function createTooLargeError(reason) {
  return new HttpError(413, 'SPREADSHEET_TOO_LARGE', `The file is too large: ${reason}`);
}

export function assertColumnCount(columnCount) {
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw createTooLargeError(`it has more than ${MAX_IMPORT_COLUMN_COUNT} columns`);
  }
}

export function createTooManyRowsError() {
  return new HttpError(413, 'SPREADSHEET_TOO_LONG', `The file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}

export function assertFilledRowCount(filledRowCount) {
  if (filledRowCount > MAX_FILLED_ROW_COUNT) {
    throw createTooManyRowsError();
  }
}

export function createUnsupportedFormatError() {
  return new HttpError(422, 'SPREADSHEET_UNSUPPORTED', 'The file is neither CSV nor XLSX');
}

export function createOldFormatError() {
  return new HttpError(
    422,
    'SPREADSHEET_OLD_FORMAT',
    'The file is an old .xls workbook or has a password; save it as .xlsx or CSV, without a password',
  );
}

export function createDamagedError(reason) {
  return new HttpError(422, 'FILE_DAMAGED', `The file cannot be read: ${reason}`);
}
