import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

export async function erasePlayer(context, playerId) {
  await runQuery(context, sql`SELECT erase_player(${playerId})`);
}

export async function eraseAccount(context, accountId) {
  await runQuery(context, sql`SELECT erase_account(${accountId})`);
}

export async function insertDigest(context, digest) {
  await runQuery(
    context,
    sql`INSERT INTO erasure_digests (org_id, digest) VALUES (${context.account.org_id}, ${digest})`,
  );
}

export async function listDigests(context) {
  const rows = await runQuery(
    context,
    sql`SELECT digest FROM erasure_digests WHERE org_id = ${context.account.org_id}`,
  );
  return rows.map((row) => row.digest);
}

export async function deleteDigestsBefore(context, cutoffTime) {
  await runQuery(context, sql`DELETE FROM erasure_digests WHERE created_at < ${cutoffTime}`);
}
