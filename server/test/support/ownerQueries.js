/** Runs `text` without row-level security and returns its rows. */
export async function queryAsOwner(server, text, values) {
  const [rows] = await server.database.owner.query(text, { bind: values });
  return rows;
}

/** Moves the expiry of the account's tokens in `tableName` as if `interval` had elapsed. */
export async function backdateTokens(server, tableName, account, interval) {
  await queryAsOwner(
    server,
    `UPDATE ${tableName} SET expires_at = expires_at - $1::interval WHERE account_id = $2`,
    [interval, account.id],
  );
}

export async function countLockWaiters(server) {
  const rows = await queryAsOwner(
    server,
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}

/** Returns the audit entries about `player` whose action starts with `actionPrefix`, oldest first. */
export function listAuditEntries(server, player, actionPrefix) {
  return queryAsOwner(
    server,
    `SELECT action, actor_id, account_id FROM audit_entries
      WHERE player_id = $1 AND starts_with(action, $2) ORDER BY created_at`,
    [player.id, actionPrefix],
  );
}
