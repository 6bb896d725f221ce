import { listMissingImportFields } from '@tamis/domain';
import { readSpreadsheet } from '../spreadsheets/readSpreadsheet.js';
import { removeDuplicates } from '../utils/collections.js';
import { createValidationError, HttpError } from '../utils/errors.js';
import { inspectBirthDates } from './cells/birthDates.js';
import { needsNameOrder } from './cells/names.js';
import { guessFields } from './layout/fields.js';
import { isBirthDateHeader, isHeaderRow } from './layout/headers.js';
import { createTable, splitIntoBlocks } from './layout/table.js';
import { readRow } from './readRow.js';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

function shortenText(text) {
  return text.slice(0, MAX_SAMPLE_LENGTH).replaceAll('\n', ' ');
}

function createEmptyError() {
  return new HttpError(422, 'IMPORT_EMPTY', 'The file has no player rows');
}

// A list of coaches or a page of notes has no birth dates.
function listLikelySheets(sheets) {
  const filledSheets = sheets.filter(({ blocks }) => blocks.length > 0);
  if (filledSheets.length === 0) {
    throw createEmptyError();
  }
  const playerSheets = filledSheets.filter(({ blocks }) =>
    blocks.some(({ headers }) => headers?.some(isBirthDateHeader)),
  );
  return playerSheets.length > 0 ? playerSheets : filledSheets;
}

function describeSheets(sheets, requestedIndexes) {
  const likelySheets = listLikelySheets(sheets);
  return sheets.map((sheet, index) => ({
    index,
    name: sheet.name,
    row_count: sheet.blocks.reduce((count, block) => count + block.rows.length, 0),
    // Another sheet may be last season's list or a waiting list, so the admin chooses among several.
    is_selected:
      requestedIndexes?.includes(index) ?? (likelySheets.length === 1 && sheet === likelySheets[0]),
  }));
}

function assertSheetSelected(sheets) {
  if (!sheets.some((sheet) => sheet.is_selected && sheet.row_count > 0)) {
    const choices = sheets.map(({ index, name }) => `${index} ("${name}")`).join(', ');
    throw new HttpError(
      422,
      'IMPORT_SHEET_REQUIRED',
      `Set sheet_indexes to the sheets to import: ${choices}`,
      {
        sheets,
      },
    );
  }
}

function describeColumns(columns, fields = guessFields(columns)) {
  if (fields.length !== columns.length) {
    const message = `column_fields has ${fields.length} entries; the file has ${columns.length} columns`;
    throw createValidationError('column_fields', message);
  }
  return columns.map(({ name, letter, values }, index) => ({
    index,
    name: shortenText(name),
    letter,
    samples: removeDuplicates(values).slice(0, SAMPLE_COUNT).map(shortenText),
    field: fields[index],
  }));
}

function assertRequiredColumns(sheets, columns) {
  const missingFields = listMissingImportFields(columns.map((column) => column.field));
  if (missingFields.length > 0) {
    const message = `No single column holds ${missingFields.join(', ')}; rename the headers or set column_fields`;
    throw new HttpError(422, 'IMPORT_COLUMNS_MISSING', message, { sheets, columns });
  }
}

/**
 * Reads a file of players, without the database. Returns its `layout`, which says how it was read, and one
 * result of `readRow` per row. `options` are `todayDate` and the route's query.
 */
export async function readPlayerFile(bytes, options) {
  const sourceSheets = await readSpreadsheet(bytes, isHeaderRow);
  const splitSheets = sourceSheets.map((sheet) => ({ name: sheet.name, blocks: splitIntoBlocks(sheet) }));
  const sheets = describeSheets(splitSheets, options.sheet_indexes);
  assertSheetSelected(sheets);

  const table = createTable(splitSheets.filter((_sheet, index) => sheets[index].is_selected));
  const columns = describeColumns(table.columns, options.column_fields);
  assertRequiredColumns(sheets, columns);

  const findColumn = (field) => table.columns[columns.findIndex((column) => column.field === field)];
  const dates = inspectBirthDates(findColumn('birth_date').values);
  const fullNames = findColumn('full_name');
  const layout = {
    sheets,
    columns,
    date_order: options.date_order ?? dates.order,
    ambiguous_date: dates.ambiguousText ?? null,
    name_order: options.name_order ?? fullNames?.header?.nameOrder ?? null,
    ambiguous_name: fullNames?.values.find(needsNameOrder) ?? null,
  };
  const settings = {
    todayDate: options.todayDate,
    dateOrder: layout.date_order,
    nameOrder: layout.name_order,
    hasSwappedDates: dates.hasSwappedDates,
    hasCompactDates: dates.hasCompactDates,
  };
  const usedColumns = columns.filter((column) => column.field);
  const rows = table.rows
    .filter(({ cells }) => usedColumns.some(({ index, letter }) => letter && cells[index]))
    .map((row) => readRow(row, usedColumns, settings));
  if (rows.length === 0) {
    throw createEmptyError();
  }
  return { layout, rows };
}
