import { BYTES_PER_MB } from '@tamis/domain';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { fillMergedCells } from './mergedCells.js';
import { assertFilledRowCount, createTooLargeError, createUnsupportedFormatError } from './refusals.js';
import { measureUsedRange } from './usedRange.js';

const MAX_INFLATED_SIZE_MB = 40;

// At 8 bytes a cell, more would not fit in the heap of the import's worker.
const MAX_CELL_COUNT = 32_000_000;

// fflate writes no more than an entry's declared size, so a false declaration cannot exceed the limit.
function unzipXmlEntries(bytes) {
  let inflatedByteCount = 0;

  function isEntrySelected({ name, size, originalSize }) {
    if (!/\.(xml|rels)$/.test(name)) {
      return false;
    }
    inflatedByteCount += Math.max(size, originalSize);
    if (inflatedByteCount > MAX_INFLATED_SIZE_MB * BYTES_PER_MB) {
      throw createTooLargeError(`it inflates to more than ${MAX_INFLATED_SIZE_MB} MB`);
    }
    return true;
  }

  return unzipSync(bytes, { filter: isEntrySelected });
}

// read-excel-file allocates every cell of a sheet's used range, so one distant value would fill the heap.
function assertUsedRanges(entries) {
  const ranges = Object.values(entries)
    .map(measureUsedRange)
    .filter((range) => range.cellCount > 0);
  if (ranges.length === 0) {
    return;
  }
  // Only the sheets to import have a row limit, and the shortest may be the only one.
  assertFilledRowCount(Math.min(...ranges.map((range) => range.filledRowCount)));
  const cellCount = ranges.reduce((count, range) => count + range.cellCount, 0);
  if (cellCount > MAX_CELL_COUNT) {
    throw createTooLargeError(`its sheets span ${cellCount} cells; the limit is ${MAX_CELL_COUNT}`);
  }
}

function toCellText(value) {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '###') : String(value ?? '');
}

function toRows(valuesByRow) {
  return valuesByRow.flatMap((values, index) =>
    values.some((value) => value !== null) ? { number: index + 1, cells: values.map(toCellText) } : [],
  );
}

/** Returns each sheet as `{ name, rows: [{ number, cells }] }`. A date cell becomes YYYY-MM-DD. */
export async function readXlsx(bytes) {
  const entries = unzipXmlEntries(bytes);
  if (!entries['xl/workbook.xml']) {
    throw createUnsupportedFormatError();
  }
  assertUsedRanges(entries);
  // read-excel-file inflates without a limit, so it gets only the checked entries.
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }));
  // A chart sheet has no data.
  return sheets.map(({ sheet, data = [] }, sheetIndex) => {
    fillMergedCells(data, entries, sheetIndex);
    return { name: sheet, rows: toRows(data) };
  });
}
