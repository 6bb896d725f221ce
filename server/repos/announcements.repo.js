import { MANAGER_ROLES } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { HttpError, requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const SESSIONS = sql`(
  SELECT coalesce(json_agg(session), '[]')
  FROM (
    SELECT id, title, starts_at, ends_at, court, cancelled_at
    FROM announcement_sessions
    JOIN sessions ON sessions.id = session_id
    WHERE announcement_id = announcement.id
    ORDER BY starts_at, id
  ) AS session
)`;

const ANNOUNCEMENT_COLUMNS = sql`
  announcement.id, announcement.org_id, author_id, scope, is_cancellation, title, body,
  announcement.created_at, edited_at, recipient.read_at,
  recipient.account_id IS NOT NULL AS is_recipient,
  coalesce(recipient.is_staff, false) AS is_staff_recipient,
  (SELECT name FROM organisations WHERE id = announcement.org_id) AS organisation_name,
  (SELECT display_name FROM accounts WHERE id = announcement.author_id) AS author_name,
  to_json(ARRAY(SELECT player_id FROM list_addressed_children(announcement.id))) AS player_ids,
  CASE scope WHEN 'sessions' THEN ${SESSIONS} ELSE '[]' END AS sessions
`;

const SELECT_ANNOUNCEMENTS = sql`
  SELECT ${ANNOUNCEMENT_COLUMNS}, counts.recipient_count, counts.read_count,
    to_json(ARRAY(
      SELECT series.title
      FROM announcement_series
      JOIN session_series AS series ON series.id = series_id
      WHERE announcement_id = announcement.id
      ORDER BY series.title
    )) AS class_titles
  FROM announcements AS announcement
  LEFT JOIN announcement_recipients AS recipient
    ON recipient.announcement_id = announcement.id AND recipient.account_id = (SELECT get_account_id())
  CROSS JOIN LATERAL count_announcement_recipients(announcement.id) AS counts
`;

function createAnnouncementPage(rows, { limit }) {
  return createPage(rows, limit, (announcement) => [announcement.created_at, announcement.id]);
}

export async function getAnnouncement(context, announcementId) {
  const announcement = await findRow(
    context,
    sql`${SELECT_ANNOUNCEMENTS} WHERE announcement.id = ${announcementId}`,
  );
  return requireRecord(announcement, `Announcement ${announcementId}`);
}

/** Newest first, without the fields that only an author or a manager reads. */
export async function listReceivedAnnouncements(context, page) {
  const rows = await runQuery(
    context,
    sql`
      SELECT ${ANNOUNCEMENT_COLUMNS}
      FROM announcement_recipients AS recipient
      JOIN announcements AS announcement ON announcement.id = recipient.announcement_id
      WHERE recipient.account_id = ${context.account.id}
      ${paginateBy(sql`recipient.created_at`, sql`recipient.announcement_id`, { ...page, order: 'desc' })}
    `,
  );
  return createAnnouncementPage(rows, page);
}

/** Newest first: a coach's own, and for a manager the whole organisation's. */
export async function listSentAnnouncements(context, page) {
  const { id, org_id, role } = context.account;
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_ANNOUNCEMENTS}
      WHERE ${MANAGER_ROLES.includes(role) ? sql`announcement.org_id = ${org_id}` : sql`author_id = ${id}`}
      ${paginateBy(sql`announcement.created_at`, sql`announcement.id`, { ...page, order: 'desc' })}
    `,
  );
  return createAnnouncementPage(rows, page);
}

export async function insertAnnouncement(
  context,
  { id, scope, is_cancellation = false, title = null, body },
) {
  const { account, now } = context;
  const insertedRow = await findRow(
    context,
    sql`
      INSERT INTO announcements (id, org_id, author_id, scope, is_cancellation, title, body, created_at)
      VALUES (${id}, ${account.org_id}, ${account.id}, ${scope}, ${is_cancellation}, ${title}, ${body}, ${now})
      ON CONFLICT DO NOTHING
      RETURNING id
    `,
  );
  if (!insertedRow) {
    throw new HttpError(403, 'FORBIDDEN', `Announcement id ${id} belongs to another account`);
  }
}

export async function insertTargets(context, announcementId, { sessionIds, seriesIds, playerIds }) {
  const { org_id } = context.account;
  await runQuery(
    context,
    sql`
      WITH inserted_sessions AS (
        INSERT INTO announcement_sessions (announcement_id, org_id, session_id)
        SELECT ${announcementId}, ${org_id}, unnest(${sessionIds}::uuid[])
      ), inserted_series AS (
        INSERT INTO announcement_series (announcement_id, org_id, series_id)
        SELECT ${announcementId}, ${org_id}, unnest(${seriesIds}::uuid[])
      )
      INSERT INTO announcement_players (announcement_id, org_id, player_id)
      SELECT ${announcementId}, ${org_id}, unnest(${playerIds}::uuid[])
    `,
  );
}

export async function updateAnnouncement(context, { id, title, body }) {
  await runQuery(
    context,
    sql`UPDATE announcements SET title = ${title}, body = ${body}, edited_at = ${context.now} WHERE id = ${id}`,
  );
}

export async function deleteAnnouncement(context, announcementId) {
  await runQuery(context, sql`DELETE FROM announcements WHERE id = ${announcementId}`);
}
