import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPageByName } from '../utils/pagination.js';
import { matchLinkedPlayer, paginateBy } from './fragments.js';

const GROUP_COLUMNS = sql`
  id, player_id, org_id, name, archived_at,
  (SELECT name FROM organisations WHERE id = sharing_groups.org_id) AS organisation_name,
  (
    SELECT json_build_object('id', id, 'first_name', first_name, 'last_name', last_name, 'photo_key', photo_key)
    FROM players
    WHERE id = sharing_groups.player_id
  ) AS player,
  (
    SELECT coalesce(json_agg(member), '[]')
    FROM (
      SELECT group_id, account_id, display_name, role, role_label
      FROM group_members
      JOIN accounts ON accounts.id = account_id
      WHERE group_id = sharing_groups.id
      ORDER BY added_at
    ) AS member
  ) AS members
`;

export async function getGroup(context, groupId) {
  const group = await findRow(
    context,
    sql`SELECT ${GROUP_COLUMNS}, has_group_content(id) AS has_content FROM sharing_groups WHERE id = ${groupId}`,
  );
  return requireRecord(group, `Group ${groupId}`);
}

/** Returns the group after locking it, so that its members and content hold until the commit. */
export async function lockGroup(context, groupId) {
  await runQuery(context, sql`SELECT FROM sharing_groups WHERE id = ${groupId} FOR UPDATE`);
  return getGroup(context, groupId);
}

// The policies decide what is visible; each branch only gives the planner an index to start from.
function matchScope(account, playerId) {
  if (playerId) {
    return sql`player_id = ${playerId}`;
  }
  if (account.role === 'family') {
    return matchLinkedPlayer(sql`player_id`);
  }
  return sql`org_id = ${account.org_id}`;
}

export async function listGroups(context, { player_id, session_id, member_id, include_archived, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT ${GROUP_COLUMNS}, search_name
      FROM sharing_groups
      WHERE ${matchScope(context.account, player_id)}
      ${includeIf(!include_archived, sql`AND archived_at IS NULL`)}
      ${includeIf(member_id, sql`AND id IN (SELECT group_id FROM group_members WHERE account_id = ${member_id})`)}
      ${includeIf(
        session_id,
        sql`AND player_id IN (SELECT player_id FROM attendance WHERE session_id = ${session_id} AND is_listed)`,
      )}
      ${paginateBy(sql`search_name`, sql`id`, page)}
    `,
  );
  return createPageByName(rows, page.limit);
}

export async function insertGroup({ account, models, transaction }, fields) {
  const group = await models.SharingGroup.create({ ...fields, org_id: account.org_id }, { transaction });
  return group.id;
}

export async function updateGroup({ models, transaction }, groupId, changes) {
  await models.SharingGroup.update(changes, { where: { id: groupId }, transaction });
}

export async function deleteGroup({ models, transaction }, groupId) {
  await models.SharingGroup.destroy({ where: { id: groupId }, transaction });
}

export async function insertMember({ account, models, transaction }, member) {
  await models.GroupMember.create({ ...member, org_id: account.org_id }, { transaction });
}

export async function updateMember({ models, transaction }, { group_id, account_id, role_label }) {
  await models.GroupMember.update({ role_label }, { where: { group_id, account_id }, transaction });
}

export async function deleteMember({ models, transaction }, { group_id, account_id }) {
  await models.GroupMember.destroy({ where: { group_id, account_id }, transaction });
}
