import { MAX_IMPORT_ROW_COUNT, toMatchKey } from '@tamis/domain';
import { assertColumnCount, createTooManyRowsError } from '../../spreadsheets/refusals.js';
import { parseDateParts } from '../cells/dates.js';
import { isGroupRow, qualifyHeaders } from './groupHeaders.js';
import { isBirthDateHeader, isHeaderRow, isPartialHeaderRow, parseHeader } from './headers.js';

// A block is a header row and the rows below it. Some clubs repeat the header above each class.

const MIN_PLAYER_CELL_COUNT = 3;

function listHeaderIndexes(rows) {
  const indexes = rows.flatMap(({ cells }, index) => (isHeaderRow(cells) ? index : []));
  if (indexes.length > 0) {
    return indexes;
  }
  const partialIndex = rows.findIndex(({ cells }) => isPartialHeaderRow(cells));
  return partialIndex === -1 ? [] : [partialIndex];
}

// Rows above the header are titles, unless the sheet was sorted together with its header.
function listPlayerRows(rowsAboveHeader, headers) {
  const dateIndex = headers.findIndex(isBirthDateHeader);
  return rowsAboveHeader.filter(
    ({ cells }) =>
      cells.filter(Boolean).length >= MIN_PLAYER_CELL_COUNT && parseDateParts(cells[dateIndex] ?? ''),
  );
}

/** Returns the `headers` at `rowIndex`, and the range of rows that they occupy with their group row. */
function readHeaderRange(rows, rowIndex) {
  const headers = rows[rowIndex].cells;
  const previousCells = rows[rowIndex - 1]?.cells ?? [];
  const endIndex = rowIndex + 1;
  return isGroupRow(previousCells, headers)
    ? { headers: qualifyHeaders(headers, previousCells), startIndex: rowIndex - 1, endIndex }
    : { headers, startIndex: rowIndex, endIndex };
}

/** Returns the sheet's blocks as `{ headers, rows }`. `headers` is null in a sheet without a header row. */
export function splitIntoBlocks({ rows }) {
  const headerIndexes = listHeaderIndexes(rows);
  if (headerIndexes.length === 0) {
    return [{ headers: null, rows }];
  }
  const headerRanges = headerIndexes.map((rowIndex) => readHeaderRange(rows, rowIndex));
  const blocks = headerRanges.map(({ headers, endIndex }, blockIndex) => ({
    headers,
    rows: rows.slice(endIndex, headerRanges[blockIndex + 1]?.startIndex),
  }));
  const { headers } = blocks[0];
  const leadingBlock = { headers, rows: listPlayerRows(rows.slice(0, headerIndexes[0]), headers) };
  return [leadingBlock, ...blocks].filter((block) => block.rows.length > 0);
}

function toColumnLetter(index) {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : toColumnLetter(Math.floor(index / 26) - 1) + letter;
}

// Columns of two blocks have an equal key when their headers mean the same, wherever they stand.
function listBlockColumns({ headers, rows }) {
  const lines = [headers ?? [], ...rows.map((row) => row.cells)];
  const columnCount = Math.max(...lines.map((cells) => cells.findLastIndex(Boolean) + 1));
  assertColumnCount(columnCount);
  const columns = [];
  for (let sourceIndex = 0; sourceIndex < columnCount; sourceIndex += 1) {
    const name = headers?.[sourceIndex] ?? '';
    const header = parseHeader(name);
    const headerKey = header ? JSON.stringify(header) : toMatchKey(name);
    const occurrence = columns.filter((column) => column.headerKey === headerKey).length;
    columns.push({ key: `${occurrence} ${headerKey}`, headerKey, sourceIndex, name, header });
  }
  return columns.filter(({ sourceIndex }) => lines.some((cells) => cells[sourceIndex]));
}

function addBlock(table, block, sheetName) {
  const blockColumns = listBlockColumns(block);
  for (const { key, name, header, sourceIndex } of blockColumns) {
    if (!table.columnsByKey.has(key)) {
      table.columnsByKey.set(key, { name, header, letter: toColumnLetter(sourceIndex) });
    }
  }
  assertColumnCount(table.columnsByKey.size);
  for (const { number, cells } of block.rows) {
    table.rows.push({
      sheetName,
      number,
      sourceCells: cells,
      isMisaligned: block.headers !== null && cells.slice(block.headers.length).some(Boolean),
      textsByKey: new Map(blockColumns.map(({ key, sourceIndex }) => [key, cells[sourceIndex]])),
    });
  }
}

// Lets a workbook with one sheet per class use the sheets' names as classes.
function addSheetNameColumn({ columns, rows }, sheets) {
  return {
    columns: [...columns, { name: '', header: null, letter: null, values: sheets.map(({ name }) => name) }],
    rows: rows.map((row) => ({ ...row, cells: [...row.cells, row.sheetName.trim()] })),
  };
}

/**
 * Joins the blocks of `sheets` into `columns`, each `{ name, letter, header, values }`, and `rows`, whose
 * `cells` follow those columns.
 */
export function createTable(sheets) {
  const blocks = sheets.flatMap((sheet) => sheet.blocks);
  if (blocks.reduce((count, block) => count + block.rows.length, 0) > MAX_IMPORT_ROW_COUNT) {
    throw createTooManyRowsError();
  }
  const hasSeveralSheets = sheets.length > 1;
  const table = { columnsByKey: new Map(), rows: [] };
  for (const sheet of sheets) {
    sheet.blocks.forEach((block) => addBlock(table, block, hasSeveralSheets ? sheet.name : null));
  }

  const keys = [...table.columnsByKey.keys()];
  const rows = table.rows.map(({ textsByKey, ...row }) => ({
    ...row,
    cells: keys.map((key) => textsByKey.get(key) ?? ''),
  }));
  const columns = [...table.columnsByKey.values()].map((column, index) => ({
    ...column,
    values: rows.map(({ cells }) => cells[index]).filter(Boolean),
  }));
  return hasSeveralSheets ? addSheetNameColumn({ columns, rows }, sheets) : { columns, rows };
}
