import { parse } from 'csv-parse/sync';
import { HttpError } from '../utils/errors.js';
import { assertColumnCount, assertFilledRowCount } from './refusals.js';

const DELIMITERS = [';', '\t', ',', '|'];
const DATE_PATTERN = /^\d+[/.-]\d+[/.-]\d+$/;
const SAMPLE_LENGTH = 20_000;

/** Returns the delimiter that yields a header row, or else the most frequent one. */
function findDelimiter(text, isHeaderRow) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.split(/[\r\n]+/);
  const delimiters = DELIMITERS.toSorted(
    (first, second) => sample.split(second).length - sample.split(first).length,
  );
  const hasHeaderRow = (delimiter) => lines.some((line) => isHeaderRow(line.split(delimiter)));
  return delimiters.find(hasHeaderRow) ?? delimiters[0];
}

// Excel writes the delimiters of every formatted row, up to a million. csv-parse skips only empty lines cheaply.
function clearBlankLines(text, delimiter) {
  return text.replace(new RegExp(`^[ ${delimiter}]+$`, 'gm'), '');
}

// Two stray quotation marks make one cell of the rows between them. A row of players has a date cell.
function containsRow(cell, delimiter) {
  const laterLines = cell.split(/[\r\n]/).slice(1);
  return laterLines
    .map((line) => line.split(delimiter))
    .some((cells) => cells.length > 2 && cells.some((text) => DATE_PATTERN.test(text)));
}

function createQuoteError(rowNumber) {
  const message = `Row ${rowNumber} opens a quotation mark that is never closed`;
  return new HttpError(422, 'SPREADSHEET_QUOTE_UNCLOSED', message, { row_number: rowNumber });
}

/** Returns the records of `text` that are not empty, as `{ number, cells }`. */
export function readCsv(text, isHeaderRow) {
  const delimiter = findDelimiter(text, isHeaderRow);
  let filledRowCount = 0;

  function toRow(cells, { records, empty_lines }) {
    if (cells.every((cell) => cell === '')) {
      return null;
    }
    filledRowCount += 1;
    assertFilledRowCount(filledRowCount);
    assertColumnCount(cells.findLastIndex(Boolean) + 1);
    const number = records + empty_lines;
    if (cells.some((cell) => containsRow(cell, delimiter))) {
      throw createQuoteError(number);
    }
    return { number, cells };
  }

  try {
    return parse(clearBlankLines(text, delimiter), {
      delimiter,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record: toRow,
    });
  } catch (error) {
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? createQuoteError(error.records + error.empty_lines + 1)
      : error;
  }
}
