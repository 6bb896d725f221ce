import { strFromU8 } from 'fflate';
import { toColumnIndex } from './usedRange.js';

// read-excel-file returns the value of a merged range in its first cell only, and does not list the ranges.

const MERGED_RANGE_PATTERN = /^([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)$/;

/** Returns the attributes, without namespace prefixes, of each `tagName` element of the XML `entry`. */
function listElements(entry, tagName) {
  const tags = strFromU8(entry).match(new RegExp(`<(\\w+:)?${tagName}\\s[^<]*`, 'g')) ?? [];
  return tags.map((tag) =>
    Object.fromEntries([...tag.matchAll(/\b(\w+)=(["'])(.*?)\2/g)].map(([, name, , value]) => [name, value])),
  );
}

function getSheetEntry(entries, sheetIndex) {
  const sheet = listElements(entries['xl/workbook.xml'], 'sheet')[sheetIndex];
  const relationships = listElements(entries['xl/_rels/workbook.xml.rels'], 'Relationship');
  const { Target } = relationships.find(({ Id }) => Id === sheet.id);
  return entries[Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`];
}

/**
 * Copies the value of each merged range down its first column, such as an address that spans two siblings.
 * `entries` are the workbook's files by path, and `rows` the cells of its sheet at `sheetIndex`.
 */
export function fillMergedCells(rows, entries, sheetIndex) {
  for (const { ref } of listElements(getSheetEntry(entries, sheetIndex), 'mergeCell')) {
    const match = ref.match(MERGED_RANGE_PATTERN);
    if (!match) {
      continue;
    }
    const [, letters, firstRowNumber, lastRowNumber] = match;
    const columnIndex = toColumnIndex(letters);
    const [firstRow, ...followingRows] = rows.slice(Number(firstRowNumber) - 1, Number(lastRowNumber));
    for (const row of followingRows.filter((cells) => columnIndex < cells.length)) {
      row[columnIndex] = firstRow[columnIndex];
    }
  }
}
