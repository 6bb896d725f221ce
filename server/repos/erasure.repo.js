import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

export async function erasePlayer(context, playerId) {
  await runQuery(context, sql`SELECT erase_player(${playerId})`);
}

export async function eraseAccount(context, accountId) {
  await runQuery(context, sql`SELECT erase_account(${accountId})`);
}
