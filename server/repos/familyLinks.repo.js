import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

export async function insertFamilyLinks(context, links) {
  await runQuery(
    context,
    sql`
      INSERT INTO family_links (org_id, account_id, player_id)
      SELECT ${context.account.org_id}, account_id, player_id
      FROM json_populate_recordset(NULL::family_links, ${JSON.stringify(links)})
    `,
  );
}

/** Returns whether the link existed. */
export async function deleteFamilyLink({ models, transaction }, link) {
  const deletedCount = await models.FamilyLink.destroy({ where: link, transaction });
  return deletedCount > 0;
}

/** Returns `{ player_id, account_id }` for each active guardian, even one hidden from the caller. */
export function listGuardians(context, playerIds) {
  return runQuery(
    context,
    sql`SELECT player_id, account_id FROM list_guardians(${playerIds}) WHERE is_active`,
  );
}

export async function listGuardianIds(context, playerIds) {
  const guardians = await listGuardians(context, playerIds);
  return guardians.map((guardian) => guardian.account_id);
}

/** Like `listGuardians`, with those who were sent an invitation and have not activated their account yet. */
export function listReachableGuardians(context, playerIds) {
  return runQuery(context, sql`SELECT player_id, account_id, is_active FROM list_guardians(${playerIds})`);
}

/** Includes the guardians who are invited or suspended. */
export async function listLinkedAccountIds(context, playerId) {
  const links = await runQuery(
    context,
    sql`SELECT account_id FROM family_links WHERE player_id = ${playerId}`,
  );
  return links.map((link) => link.account_id);
}
