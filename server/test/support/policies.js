import { createOwnerContext, runAsAccount } from '../../database/context.js';

export const POLICY_VIOLATION = /violates row-level security policy/;

export const MISSING_GRANT = /permission denied/;

/** Runs SQL as the request role on behalf of `account`, and returns the driver's `{ rows, rowCount }`. */
export function queryAs(server, account, text, values) {
  return runAsAccount(createOwnerContext(server), account, ({ transaction }) =>
    transaction.connection.query(text, values),
  );
}

/** Tells whether `statement`, run on behalf of `account`, writes a row. The write is rolled back. */
export async function canWriteAs(server, account, statement) {
  try {
    const [, result] = await queryAs(server, account, `SAVEPOINT test; ${statement}; ROLLBACK TO test`);
    return result.rowCount > 0;
  } catch (error) {
    if (!POLICY_VIOLATION.test(error.message)) {
      throw error;
    }
    return false;
  }
}

/** Returns how many rows `account` reads in each of `tableNames`, by table name. */
export async function countVisibleRows(server, account, tableNames) {
  const columns = tableNames.map((name) => `(SELECT count(*)::int FROM ${name}) AS ${name}`);
  const { rows } = await queryAs(server, account, `SELECT ${columns.join(', ')}`);
  return rows[0];
}
