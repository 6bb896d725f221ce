const PENDING_CLASS_STATUSES = ['unknown', 'ambiguous', 'full'];

export function getRowKey({ sheet_name, row_number }) {
  return `${row_number} ${sheet_name}`;
}

function groupErrorsByRow(rowErrors) {
  const rowsByKey = new Map();
  for (const error of rowErrors) {
    const { sheet_name, row_number, player_name } = error;
    const previousErrors = rowsByKey.get(getRowKey(error))?.errors ?? [];
    rowsByKey.set(getRowKey(error), {
      sheet_name,
      row_number,
      player_name,
      errors: [...previousErrors, error],
    });
  }
  return [...rowsByKey.values()];
}

/** Returns the preview's lists that have rows, as `{ name, rows }`, the most urgent first. */
export function createPreviewLists({ row_results, row_errors }) {
  return [
    { name: 'invalid', rows: groupErrorsByRow(row_errors) },
    { name: 'warning', rows: row_results.filter((row) => row.warnings.length > 0) },
    ...['changed', 'new', 'unchanged'].map((name) => ({
      name,
      rows: row_results.filter((row) => row.status === name),
    })),
  ].filter(({ rows }) => rows.length > 0);
}

/** Tells whether a class of the file gains no players until the admin acts. */
export function isClassPending({ status }) {
  return PENDING_CLASS_STATUSES.includes(status);
}

export function countSavedPlayers({ new_count, changed_count }) {
  return new_count + changed_count;
}
