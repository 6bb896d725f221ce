import { COACHING_ROLES, STAFF_ROLES } from '@tamis/domain';
import { UniqueConstraintError } from 'sequelize';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { HttpError, requireRecord } from '../utils/errors.js';
import { createPageByName } from '../utils/pagination.js';
import { IS_FORMER_FAMILY, matchSearch, paginateBy } from './fragments.js';

const SELECT_ACCOUNTS = sql`
  SELECT account.id, account.org_id, account.id AS auth_subject, email, is_email_confirmed, display_name,
    search_name, role, status, locale, invited_at, activated_at,
    (
      SELECT json_build_object('id', id, 'name', name, 'type', type, 'time_zone', time_zone)
      FROM organisations
      WHERE id = account.org_id
    ) AS organisation,
    (
      SELECT coalesce(json_agg(child), '[]')
      FROM (
        SELECT players.id, first_name, last_name, photo_key, archived_at
        FROM family_links
        JOIN players ON players.id = player_id
        WHERE family_links.account_id = account.id
        ORDER BY archived_at IS NOT NULL, players.search_name
      ) AS child
    ) AS players
  FROM accounts AS account
  JOIN account_emails ON account_id = account.id
`;

export async function getAccount(context, accountId) {
  const row = await findRow(context, sql`${SELECT_ACCOUNTS} WHERE account.id = ${accountId}`);
  const { search_name, ...account } = requireRecord(row, `Account ${accountId}`);
  return account;
}

/** Returns the account after locking it, so that its address and status hold until the commit. */
export async function lockAccount(context, accountId) {
  await runQuery(context, sql`SELECT FROM accounts WHERE id = ${accountId} FOR NO KEY UPDATE`);
  return getAccount(context, accountId);
}

export async function listAccounts(context, filters) {
  const { search, status, has_invitation, is_former_family, role, player_id, ...page } = filters;
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_ACCOUNTS}
      WHERE account.org_id = ${context.account.org_id}
      ${includeIf(search, sql`AND ${matchSearch(sql`search_name || ' ' || to_search_text(email)`, search)}`)}
      ${includeIf(status, sql`AND status = ${status}`)}
      ${includeIf(has_invitation !== undefined, sql`AND (invited_at IS NOT NULL) = ${has_invitation}`)}
      ${includeIf(is_former_family !== undefined, sql`AND ${IS_FORMER_FAMILY} = ${is_former_family}`)}
      ${includeIf(role, sql`AND role = ${role}`)}
      ${includeIf(
        player_id,
        sql`AND account.id IN (SELECT account_id FROM family_links WHERE player_id = ${player_id})`,
      )}
      ${paginateBy(sql`search_name`, sql`account.id`, page)}
    `,
  );
  return createPageByName(rows, page.limit);
}

/** Returns the role, links, assignments and groups that determine the caller's access to players. */
export function getOwnAccess(context) {
  return findRow(
    context,
    sql`
      SELECT get_role() AS role,
        get_linked_player_ids() AS linked_player_ids,
        CASE WHEN get_managed_org_id() IS NULL THEN get_assigned_player_ids() ELSE '{}' END AS assigned_player_ids,
        get_revoked_player_ids() AS revoked_player_ids,
        get_active_group_ids() AS group_ids,
        (SELECT erasure_count FROM organisations WHERE id = get_org_id() AND get_role() <> 'family') AS erasure_count
    `,
  );
}

/** Returns the fields that any staff member may read of an account of their own organisation. */
export async function getOrganisationMember({ account, models, transaction }, accountId) {
  const member = await models.Account.findOne({
    attributes: ['id', 'display_name', 'role', 'status'],
    where: { id: accountId, org_id: account.org_id },
    raw: true,
    transaction,
  });
  return requireRecord(member, `Account ${accountId}`);
}

/** Lists the accounts of the caller's organisation that have one of `roles` and are not suspended. */
export async function listStaff(context, roles, { search, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, display_name, search_name, role, status
      FROM accounts
      WHERE org_id = ${context.account.org_id} AND role = ANY (${roles}) AND status <> 'suspended'
      ${includeIf(search, sql`AND ${matchSearch(sql`search_name`, search)}`)}
      ${paginateBy(sql`search_name`, sql`id`, page)}
    `,
  );
  return createPageByName(rows, page.limit);
}

function listActiveAccounts(context, orgIds, roles) {
  return runQuery(
    context,
    sql`
      SELECT id, org_id, role
      FROM accounts
      WHERE org_id = ANY (${orgIds}) AND role = ANY (${roles}) AND status = 'active'
    `,
  );
}

/** Returns the ids of the active accounts of the caller's organisation that have one of `roles`. */
export async function listActiveMemberIds(context, roles) {
  const members = await listActiveAccounts(context, [context.account.org_id], roles);
  return members.map((member) => member.id);
}

export function listActiveCoaches(context, orgIds) {
  return listActiveAccounts(context, orgIds, COACHING_ROLES);
}

export function listActiveStaff(context, orgIds) {
  return listActiveAccounts(context, orgIds, STAFF_ROLES);
}

/** Returns `{ id, org_id, role }` for each active staff account that reads what `orgId` recorded about any of the players. */
export function listStaffReadersOfPlayers(context, playerIds, orgId) {
  return runQuery(
    context,
    sql`
      SELECT id, org_id, role
      FROM accounts
      WHERE org_id = ANY (ARRAY(SELECT org_id FROM player_organisations WHERE player_id = ANY (${playerIds})))
        AND role <> 'family'
        AND EXISTS (SELECT FROM unnest(${playerIds}::uuid[]) AS player_id WHERE can_account_read(id, player_id, ${orgId}))
    `,
  );
}

/** Does the same for one record. */
export function listStaffReaders(context, { player_id, org_id }) {
  return listStaffReadersOfPlayers(context, [player_id], org_id);
}

/** Returns the ids of the active admins after locking them, so that two cannot remove each other. */
export async function lockActiveAdmins(context) {
  const admins = await runQuery(
    context,
    sql`
      SELECT id
      FROM accounts
      WHERE org_id = ${context.account.org_id} AND role = 'admin' AND status = 'active'
      ORDER BY id
      FOR NO KEY UPDATE
    `,
  );
  return admins.map((admin) => admin.id);
}

/** Returns `{ id, invited_at }` for each account that is still expected to activate, after locking it. */
export function lockUnactivatedAccounts(context) {
  return runQuery(
    context,
    sql`
      SELECT id, invited_at
      FROM accounts AS account
      WHERE org_id = ${context.account.org_id} AND status = 'invited' AND NOT ${IS_FORMER_FAMILY}
      ORDER BY id
      FOR NO KEY UPDATE
    `,
  );
}

export async function markAccountsInvited({ models, now, transaction }, accountIds) {
  await models.Account.update(
    { status: 'invited', invited_at: now },
    { where: { id: accountIds }, transaction },
  );
}

function translateEmailConflict(error, email) {
  if (error instanceof UniqueConstraintError) {
    return new HttpError(409, 'EMAIL_TAKEN', `Another account of this organisation has the email ${email}`);
  }
  return error;
}

export async function insertAccount({ models, transaction }, { email, ...fields }) {
  const { id, org_id } = await models.Account.create(fields, { returning: false, transaction });
  try {
    await models.AccountEmail.create({ account_id: id, org_id, email }, { transaction });
  } catch (error) {
    throw translateEmailConflict(error, email);
  }
  return id;
}

export async function updateAccount({ models, transaction }, accountId, changes) {
  await models.Account.update(changes, { where: { id: accountId }, transaction });
}

export async function updateAccountEmail({ models, transaction }, accountId, changes) {
  try {
    await models.AccountEmail.update(changes, { where: { account_id: accountId }, transaction });
  } catch (error) {
    throw translateEmailConflict(error, changes.email);
  }
}
