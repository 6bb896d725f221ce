import { strFromU8 } from 'fflate';

// Matches a cell's start tag, capturing its attributes, or the start of a `v` or `t` element that has text.
// A cell without the latter has only a format, or a formula whose result is empty.
const CELL_OR_VALUE_PATTERN = /<(?:\w+:)?(?:c(\s[^<>]*)>|[vt](?:\s[^<>]*)?>[^<])/g;
const REFERENCE_PATTERN = /\sr=["']([A-Z]+)(\d+)/;

export function toColumnIndex(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** Yields the REFERENCE_PATTERN match of each cell of `xml` that has a value. */
function* matchFilledReferences(xml) {
  let referenceMatch = null;
  for (const [, cellAttributes] of xml.matchAll(CELL_OR_VALUE_PATTERN)) {
    if (cellAttributes) {
      referenceMatch = cellAttributes.match(REFERENCE_PATTERN);
    } else if (referenceMatch) {
      yield referenceMatch;
    }
  }
}

/**
 * Returns the `cellCount` from A1 to the last row and column that have a value in the XML `entry`, and its
 * `filledRowCount`. Both are 0 unless `entry` is a sheet with values.
 */
export function measureUsedRange(entry) {
  let lastRowNumber = 0;
  let columnCount = 0;
  let filledRowCount = 0;
  for (const [, letters, digits] of matchFilledReferences(strFromU8(entry))) {
    columnCount = Math.max(columnCount, toColumnIndex(letters) + 1);
    if (Number(digits) > lastRowNumber) {
      lastRowNumber = Number(digits);
      filledRowCount += 1;
    }
  }
  return { cellCount: lastRowNumber * columnCount, filledRowCount };
}
