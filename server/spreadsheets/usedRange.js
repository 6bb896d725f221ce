import { strFromU8 } from 'fflate';

// The attributes of a `c` element that has children. A cell without any is only formatted.
const FILLED_CELL_PATTERN = /<(?:\w+:)?c(\s[^<>]*[^<>/])>(?!<\/)/g;
const REFERENCE_PATTERN = /\sr=["']([A-Z]+)(\d+)/;

export function toColumnIndex(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/**
 * Returns the `cellCount` from A1 to the last row and column that have a value in the XML `entry`, and its
 * `filledRowCount`. Both are 0 unless `entry` is a sheet with values.
 */
export function measureUsedRange(entry) {
  let lastRowNumber = 0;
  let columnCount = 0;
  let filledRowCount = 0;
  for (const [, attributes] of strFromU8(entry).matchAll(FILLED_CELL_PATTERN)) {
    const match = attributes.match(REFERENCE_PATTERN);
    if (!match) {
      continue;
    }
    const [, letters, digits] = match;
    columnCount = Math.max(columnCount, toColumnIndex(letters) + 1);
    if (Number(digits) > lastRowNumber) {
      lastRowNumber = Number(digits);
      filledRowCount += 1;
    }
  }
  return { cellCount: lastRowNumber * columnCount, filledRowCount };
}
