import { findParticipant } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { matchLinkedPlayer, matchSearch, paginateBy } from './fragments.js';

const IS_ABOUT_OWN_CHILD = sql`(${matchLinkedPlayer(sql`thread.player_id`)})`;

const SEARCH_TEXT = sql`concat_ws(
  ' ',
  (SELECT search_name FROM players WHERE id = thread.player_id),
  (SELECT search_name FROM sharing_groups WHERE id = thread.group_id),
  (
    SELECT string_agg(search_name, ' ')
    FROM accounts
    WHERE id <> (SELECT get_account_id()) AND id = ANY (ARRAY(
      SELECT account_id FROM family_links WHERE player_id = thread.player_id
      UNION ALL
      SELECT account_id FROM thread_staff WHERE thread_id = thread.id
      UNION ALL
      SELECT account_id FROM group_members WHERE group_id = thread.group_id
    ))
  )
)`;

function toThread(account, row) {
  const { participants } = row;
  return {
    participant_ids: participants.map(({ id }) => id),
    audience: findParticipant(row, account.id).audience,
    is_closed: !participants.some(({ audience }) => audience === 'staff'),
    ...row,
  };
}

/** Returns the threads whose ids are in the SQL array `threadIds`, latest first. */
async function queryThreads(context, threadIds) {
  const rows = await runQuery(
    context,
    sql`
      SELECT thread.*, (SELECT name FROM organisations WHERE id = thread.org_id) AS organisation_name,
        (
          SELECT to_json(player)
          FROM (
            SELECT id, first_name, last_name, photo_key, media_consent FROM players WHERE id = thread.player_id
          ) AS player
        ) AS player
      FROM list_thread_summaries(${threadIds}) AS thread
      ORDER BY last_activity_at DESC, id DESC
    `,
  );
  return rows.map((row) => toThread(context.account, row));
}

export async function getThread(context, threadId) {
  const [thread] = await queryThreads(context, sql`${[threadId]}`);
  return requireRecord(thread, `Thread ${threadId}`);
}

export async function assertThreadVisible(context, threadId) {
  requireRecord(
    await findRow(context, sql`SELECT id FROM threads WHERE id = ${threadId}`),
    `Thread ${threadId}`,
  );
}

/** Returns the thread after locking it, so that its messages and read positions hold until the commit. */
export async function lockThread(context, threadId) {
  // FOR UPDATE would need an UPDATE grant.
  await runQuery(context, sql`SELECT pg_advisory_xact_lock(hashtext('thread'), hashtext(${threadId}))`);
  return getThread(context, threadId);
}

export async function listThreads(context, { audience, player_id, group_id, search, ...page }) {
  const threads = await queryThreads(
    context,
    sql`ARRAY(
      SELECT id FROM threads AS thread
      WHERE true
      ${includeIf(audience, sql`AND ${IS_ABOUT_OWN_CHILD} = ${audience === 'family'}`)}
      ${includeIf(player_id, sql`AND player_id = ${player_id}`)}
      ${includeIf(group_id, sql`AND group_id = ${group_id}`)}
      ${includeIf(search, sql`AND ${matchSearch(SEARCH_TEXT, search)}`)}
      ${paginateBy(sql`last_activity_at`, sql`id`, { ...page, order: 'desc' })}
    )`,
  );
  return createPage(threads, page.limit, (thread) => [thread.last_activity_at, thread.id]);
}

/** Returns the caller's number of unread messages by audience, as `{ family, staff }`. */
export function countUnreadMessages(context) {
  return findRow(
    context,
    sql`
      SELECT coalesce(sum(unread_count) FILTER (WHERE ${IS_ABOUT_OWN_CHILD}), 0)::int AS family,
        coalesce(sum(unread_count) FILTER (WHERE NOT ${IS_ABOUT_OWN_CHILD}), 0)::int AS staff
      FROM list_unread_counts() AS thread
    `,
  );
}

/** Lists the staff of the player's own organisation first, and teachers before section heads. */
export function listRecipients(context, playerId) {
  return runQuery(
    context,
    sql`
      SELECT id, display_name, role, org_id,
        (SELECT name FROM organisations WHERE id = accounts.org_id) AS organisation_name
      FROM accounts
      WHERE id = ANY ((SELECT get_recipient_ids(${playerId}))::uuid[])
      ORDER BY org_id <> ${context.account.org_id}, organisation_name, role = 'section_head', search_name
    `,
  );
}

/** Returns the id of the new or existing thread, or null if the caller may not open one with `staffIds`. */
export async function openDirectThread(context, playerId, staffIds) {
  const { id } = await findRow(context, sql`SELECT open_direct_thread(${playerId}, ${staffIds}) AS id`);
  return id;
}
