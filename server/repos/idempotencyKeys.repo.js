import sql from 'sql-template-tag';
import { findRow } from '../database/query.js';

/** Returns false if the caller has already used `key`. It waits for a concurrent transaction that holds it. */
export async function claimIdempotencyKey(context, key) {
  const insertedRow = await findRow(
    context,
    sql`
      INSERT INTO idempotency_keys (account_id, key) VALUES (${context.account.id}, ${key})
      ON CONFLICT DO NOTHING
      RETURNING key
    `,
  );
  return Boolean(insertedRow);
}
