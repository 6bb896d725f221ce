import { BYTES_PER_MB, MAX_IMPORT_SIZE_MB } from '@tamis/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { HttpError } from '../utils/errors.js';
import { readCsv } from './readCsv.js';
import { readXlsx } from './readXlsx.js';
import { createDamagedError, createOldFormatError, createUnsupportedFormatError } from './refusals.js';

const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

// Among all encodings, a short French list can pass for Central European, which reads "Inès" as "Inčs".
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

// Club software often exports an HTML or XML table under the extension .xls.
const MARKUP_PATTERN = /^\s*<(!doctype|\?xml|html|meta|table)/i;

// Zero-width spaces and direction marks. Joiners belong to emoji and some scripts, so only those stay.
const INVISIBLE_PATTERN = /(?<=^|[ -~])\p{Cf}+|(?!\p{Join_Control})\p{Cf}/gu;

// NFKC on a whole cell would also rewrite characters such as µ and ².
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;

function cleanCell(text) {
  return (
    text
      .toWellFormed()
      .normalize()
      .replace(FULL_WIDTH_PATTERN, (characters) => characters.normalize('NFKC'))
      .replace(INVISIBLE_PATTERN, '')
      .replace(/[\s\p{Cc}]+/gu, (space) => (/[\r\n]/.test(space) ? '\n' : ' '))
      .trim()
      // The two ways in which an export stops Excel from interpreting a cell.
      .replace(/^="(.*)"$/, '$1')
      .replace(/^'(?=[=+\-@\d])/, '')
  );
}

function cleanRows(rows) {
  return rows
    .map(({ number, cells }) => ({ number, cells: cells.map((cell) => cell && cleanCell(cell)) }))
    .filter(({ cells }) => cells.some(Boolean));
}

async function readSheets(bytes, isHeaderRow) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return readXlsx(bytes);
  }
  if (signature === XLS_SIGNATURE) {
    throw createOldFormatError();
  }
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_SIZE_MB * BYTES_PER_MB,
  });
  if (!encoding) {
    throw createUnsupportedFormatError();
  }
  const text = iconv.decode(bytes, encoding);
  if (MARKUP_PATTERN.test(text)) {
    throw createOldFormatError();
  }
  return [{ name: null, rows: readCsv(text, isHeaderRow) }];
}

/**
 * Returns the sheets of a CSV or XLSX file as `{ name, rows: [{ number, cells }] }`, without the empty
 * sheets and rows. Cells are trimmed strings. `isHeaderRow(cells)` identifies the delimiter of a CSV file.
 */
export async function readSpreadsheet(bytes, isHeaderRow) {
  const sheets = await readSheets(bytes, isHeaderRow).catch((error) => {
    throw error instanceof HttpError ? error : createDamagedError(error.message);
  });
  return sheets
    .map(({ name, rows }) => ({ name, rows: cleanRows(rows) }))
    .filter(({ rows }) => rows.length > 0);
}
