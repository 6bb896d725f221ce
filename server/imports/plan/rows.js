// A row is a result of readRow. Each step of the plan adds what it has matched, and its errors and warnings.

export function isValidRow(row) {
  return row.errors.length === 0;
}

/** Returns `row` with more errors and warnings. Falsy entries are left out. */
export function addIssues(row, { errors = [], warnings = [] }) {
  return {
    ...row,
    errors: [...row.errors, ...errors.filter(Boolean)],
    warnings: [...row.warnings, ...warnings.filter(Boolean)],
  };
}

export function mapValidRows(rows, mapRow) {
  return rows.map((row) => (isValidRow(row) ? mapRow(row) : row));
}
