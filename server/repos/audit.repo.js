import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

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
