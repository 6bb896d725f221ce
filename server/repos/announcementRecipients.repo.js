import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { createPageByName } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

/** `staffIds` are those of `accountIds` that are addressed as staff. */
export async function insertRecipients(context, announcementId, { accountIds, staffIds }) {
  await runQuery(
    context,
    sql`
      INSERT INTO announcement_recipients (announcement_id, account_id, is_staff, created_at)
      SELECT ${announcementId}, account_id, account_id = ANY (${staffIds}::uuid[]), ${context.now}
      FROM unnest(${accountIds}::uuid[]) AS account_id
    `,
  );
}

export async function listRecipientIds(context, announcementId) {
  const { ids } = await findRow(
    context,
    sql`SELECT get_announcement_recipient_ids(${announcementId}) AS ids`,
  );
  return ids;
}

/** Returns `{ account_id, player_id }` per recipient. `player_id` is an addressed child, or null for staff. */
export function listAddressees(context, announcementId) {
  return runQuery(
    context,
    sql`
      SELECT id AS account_id, player_ids[1] AS player_id
      FROM list_announcement_recipients(${announcementId})
      WHERE is_staff OR player_ids IS NOT NULL
    `,
  );
}

/** By name. */
export async function listRecipients(context, announcementId, { is_read, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, display_name, search_name, role, read_at,
        to_json(ARRAY(
          SELECT first_name FROM players WHERE players.id = ANY (player_ids) ORDER BY players.search_name
        )) AS player_names
      FROM list_announcement_recipients(${announcementId})
      WHERE true ${includeIf(is_read !== undefined, sql`AND (read_at IS NOT NULL) = ${is_read}`)}
      ${paginateBy(sql`search_name COLLATE "C"`, sql`id`, page)}
    `,
  );
  return createPageByName(rows, page.limit);
}

export async function saveReadReceipt(context, announcementId) {
  await runQuery(
    context,
    sql`
      UPDATE announcement_recipients SET read_at = ${context.now}
      WHERE announcement_id = ${announcementId} AND account_id = ${context.account.id} AND read_at IS NULL
    `,
  );
}

export async function clearReadReceipts(context, announcementId) {
  await runQuery(
    context,
    sql`
      UPDATE announcement_recipients SET read_at = NULL
      WHERE announcement_id = ${announcementId} AND read_at IS NOT NULL
    `,
  );
}
