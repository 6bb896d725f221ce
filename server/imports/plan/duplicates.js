import { toPlayerKey } from '@tamis/domain';
import { groupBy, removeDuplicates } from '../../utils/collections.js';
import { addIssues, isValidRow, mapValidRows } from './rows.js';

const SINGLE_VALUE_FIELDS = ['emergency_name', 'emergency_phone', 'ranking'];

function listValues(rows, field) {
  return removeDuplicates(rows.map((row) => row[field]).filter(Boolean));
}

/** Returns the one row that `rows` describe, or null if they contradict each other. */
function mergeRows(rows) {
  const emails = new Set(rows.flatMap((row) => row.guardians.map((guardian) => guardian.email)));
  // Unless one row names every guardian, the rows may be two children, or a name pasted over another.
  const rowWithAllGuardians = rows.find((row) => row.guardians.length === emails.size);
  if (!rowWithAllGuardians || SINGLE_VALUE_FIELDS.some((field) => listValues(rows, field).length > 1)) {
    return null;
  }
  return {
    ...rows[0],
    ...Object.fromEntries(SINGLE_VALUE_FIELDS.map((field) => [field, listValues(rows, field)[0] ?? null])),
    guardians: rowWithAllGuardians.guardians,
    warnings: rowWithAllGuardians.warnings,
    classCells: rows.flatMap((row) => row.classCells),
  };
}

function createIssue(code, { row_number, sheet_name }) {
  return { code, other_value: sheet_name ? `${row_number} (${sheet_name})` : String(row_number) };
}

/** Merges the rows of one player, who is often listed once per class, into the first of them. */
export function mergeDuplicateRows(rows) {
  const replacements = new Map();
  const groups = [...groupBy(rows.filter(isValidRow), toPlayerKey).values()];
  for (const group of groups.filter(({ length }) => length > 1)) {
    const [firstRow, ...laterRows] = group;
    const mergedRow = mergeRows(group);
    if (mergedRow) {
      replacements.set(
        firstRow,
        addIssues(mergedRow, { warnings: [createIssue('DUPLICATE_MERGED', laterRows[0])] }),
      );
      laterRows.forEach((row) => replacements.set(row, null));
      continue;
    }
    for (const row of group) {
      const otherRow = row === firstRow ? laterRows[0] : firstRow;
      replacements.set(row, addIssues(row, { errors: [createIssue('DUPLICATE_CONFLICT', otherRow)] }));
    }
  }
  return mapValidRows(rows, (row) => (replacements.has(row) ? replacements.get(row) : row)).filter(Boolean);
}
