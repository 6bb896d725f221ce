import { strFromU8 } from 'fflate';

// The attributes of a `c` element that has children. A cell without any is only formatted.
const FILLED_CELL_PATTERN = /<(?:\w+:)?c(\s[^<>]*[^<>/])>(?!<\/)/g;
const REFERENCE_PATTERN = /\sr=["']([A-Z]+)(\d+)/;

export function toColumnIndex(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** Returns the number of cells from A1 to the last row and column that have a value in the XML `entry`. */
export function countUsedRangeCells(entry) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, attributes] of strFromU8(entry).matchAll(FILLED_CELL_PATTERN)) {
    const match = attributes.match(REFERENCE_PATTERN);
    if (match) {
      columnCount = Math.max(columnCount, toColumnIndex(match[1]) + 1);
      rowCount = Math.max(rowCount, Number(match[2]));
    }
  }
  return rowCount * columnCount;
}
