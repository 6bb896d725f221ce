import { createOwnerContext, runAsAccount } from '../../database/context.js';

export const POLICY_VIOLATION = /violates row-level security policy/;

export const MISSING_GRANT = /permission denied/;

/** Runs SQL as the request role on behalf of `account`, and returns the driver's `{ rows, rowCount }`. */
export function queryAs(server, account, text, values) {
  return runAsAccount(createOwnerContext(server), account, ({ transaction }) =>
    transaction.connection.query(text, values),
  );
}

/** Returns how many rows `account` reads in each of `tableNames`, by table name. */
export async function countVisibleRows(server, account, tableNames) {
  const columns = tableNames.map((name) => `(SELECT count(*)::int FROM ${name}) AS ${name}`);
  const { rows } = await queryAs(server, account, `SELECT ${columns.join(', ')}`);
  return rows[0];
}
