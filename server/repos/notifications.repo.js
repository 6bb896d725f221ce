import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const MAX_UNREAD_COUNT = 100;

const NOTIFICATION_COLUMNS = sql`
  id, type, audience, player_id, session_id, subject_id, data, created_at, read_at
`;

/** Inserts the notifications and, for each, the job that delivers it. */
export async function insertNotifications(context, notifications) {
  const payloads = notifications.map(({ id, account_id }) => ({ notification_id: id, account_id }));
  await runQuery(
    context,
    sql`
      WITH inserted AS (
        INSERT INTO notifications
          (org_id, id, account_id, type, audience, player_id, session_id, group_id, subject_id, named_account_id, data)
        SELECT ${context.account.org_id},
          id, account_id, type, audience, player_id, session_id, group_id, subject_id, named_account_id, data
        FROM json_populate_recordset(NULL::notifications, ${JSON.stringify(notifications)})
      )
      SELECT enqueue_jobs('deliverNotification', ${JSON.stringify(payloads)})
    `,
  );
}

/**
 * Returns `{ notification, recipient: { status, locale, time_zone }, has_earlier_running_job }` for a
 * delivery `job`, if the policies let its recipient read the notification. It needs no transaction.
 */
export function findDelivery({ database }, job) {
  const { account_id, notification_id } = job.payload;
  return findRow(
    { sequelize: database.request },
    sql`SELECT *, has_earlier_running_job(${job.id}) FROM read_notification_as(${account_id}, ${notification_id})`,
  );
}

/** Tells whether the account has a later notification of one of `types` for the same session and player. */
export async function hasLaterNotification(
  context,
  { account_id, session_id, player_id, created_at },
  types,
) {
  const laterNotification = await findRow(
    context,
    sql`
      SELECT id
      FROM notifications
      WHERE account_id = ${account_id} AND created_at > ${created_at} AND type = ANY (${types})
        AND session_id = ${session_id} AND player_id IS NOT DISTINCT FROM ${player_id}
      LIMIT 1
    `,
  );
  return Boolean(laterNotification);
}

export async function listNotifications(context, page) {
  const rows = await runQuery(
    context,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}
      FROM notifications
      WHERE account_id = ${context.account.id}
      ${paginateBy(sql`created_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (notification) => [notification.created_at, notification.id]);
}

export function countUnreadNotifications(context) {
  return findRow(
    context,
    sql`
      SELECT count(*)::int AS unread_count
      FROM (
        SELECT FROM notifications
        WHERE account_id = ${context.account.id} AND read_at IS NULL
        LIMIT ${MAX_UNREAD_COUNT}
      ) AS unread
    `,
  );
}

export async function markNotificationRead(context, notificationId) {
  const notification = await findRow(
    context,
    sql`
      UPDATE notifications
      SET read_at = coalesce(read_at, ${context.now})
      WHERE id = ${notificationId}
      RETURNING ${NOTIFICATION_COLUMNS}
    `,
  );
  return requireRecord(notification, `Notification ${notificationId}`);
}

export async function markSubjectNotificationsRead(context, subjectId) {
  await runQuery(
    context,
    sql`
      UPDATE notifications
      SET read_at = ${context.now}
      WHERE account_id = ${context.account.id} AND subject_id = ${subjectId} AND read_at IS NULL
    `,
  );
}

export async function markAllNotificationsRead(context) {
  await runQuery(
    context,
    sql`
      UPDATE notifications
      SET read_at = ${context.now}
      WHERE account_id = ${context.account.id} AND read_at IS NULL
    `,
  );
}

export async function deleteNotificationsBefore(context, cutoffTime) {
  await runQuery(context, sql`DELETE FROM notifications WHERE created_at < ${cutoffTime}`);
}
