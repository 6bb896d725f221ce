import { AUDIT_ACTIONS_BY_CATEGORY } from '@tamis/domain';
import sql from 'sql-template-tag';
import { includeIf, runQuery } from '../database/query.js';
import { createPage } from '../utils/pagination.js';
import { matchSearch, paginateBy } from './fragments.js';

/** Records that the caller performed `action` on each of `subjects`: `{ account_id?, player_id?, target_org_id? }`. */
export async function insertAuditEntries(context, action, subjects) {
  const { id, org_id } = context.account;
  await runQuery(
    context,
    sql`
      INSERT INTO audit_entries (org_id, actor_id, action, account_id, player_id, target_org_id)
      SELECT ${org_id}, ${id}, ${action}, account_id, player_id, target_org_id
      FROM json_populate_recordset(NULL::audit_entries, ${JSON.stringify(subjects)})
    `,
  );
}

function matchNames({ org_id }, search) {
  const isMatch = matchSearch(sql`search_name`, search);
  const accountIds = sql`SELECT id FROM accounts WHERE org_id = ${org_id} AND ${isMatch}`;
  const playerIds = sql`
    SELECT players.id
    FROM player_organisations AS membership
    JOIN players ON players.id = membership.player_id
    WHERE membership.org_id = ${org_id} AND ${isMatch}
  `;
  return sql`(actor_id IN (${accountIds}) OR account_id IN (${accountIds}) OR player_id IN (${playerIds}))`;
}

export async function listAuditEntries(context, { category, search, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, action, actor_id, account_id, player_id, target_org_id, created_at,
        (SELECT display_name FROM accounts WHERE id = actor_id) AS actor_name,
        (SELECT display_name FROM accounts WHERE id = account_id) AS account_name,
        (SELECT first_name || ' ' || last_name FROM players WHERE id = player_id) AS player_name,
        (SELECT name FROM organisations WHERE id = target_org_id) AS organisation_name
      FROM audit_entries
      WHERE org_id = ${context.account.org_id}
      ${includeIf(category, sql`AND action = ANY (${AUDIT_ACTIONS_BY_CATEGORY[category]})`)}
      ${includeIf(search, sql`AND ${matchNames(context.account, search)}`)}
      ${paginateBy(sql`created_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (entry) => [entry.created_at, entry.id]);
}
