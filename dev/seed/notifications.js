import { runQuery } from '@tamis/server/database/query.js';

/** Dates the notifications that seeding caused as if they had arrived over the last few weeks. */
export async function backdateNotifications(context) {
  // A mark follows the start of its session. The rest precede it, and are spread 7 hours apart.
  await runQuery(context, {
    text: `
      UPDATE notifications
      SET created_at = CASE
        WHEN type LIKE 'attendance%' THEN starts_at + interval '10 minutes'
        ELSE least(starts_at - interval '2 hours', $1::timestamptz - (recency * 7 - 6) * interval '1 hour')
      END
      FROM (
        SELECT id, (data ->> 'starts_at')::timestamptz AS starts_at,
          row_number() OVER (PARTITION BY account_id ORDER BY type LIKE 'attendance%', created_at DESC) AS recency
        FROM notifications
        WHERE NOT EXISTS (SELECT FROM media_posts WHERE id = subject_id)
      ) AS ranked
      WHERE ranked.id = notifications.id
    `,
    values: [context.now],
  });
  await runQuery(context, {
    text: `
      UPDATE notifications
      SET created_at = CASE type
        WHEN 'comment_added' THEN (
          SELECT max(media_comments.created_at)
          FROM media_comments
          JOIN accounts ON accounts.id = media_comments.author_id
          WHERE media_id = post.id AND display_name = data ->> 'author_name'
        )
        ELSE post.created_at
      END
      FROM media_posts AS post
      WHERE post.id = subject_id
    `,
  });
  await runQuery(context, {
    text: `
      UPDATE notifications
      SET created_at = subject.created_at
      FROM (SELECT id, created_at FROM announcements UNION SELECT id, updated_at FROM physical_programmes) AS subject
      WHERE subject.id = subject_id
    `,
  });
  await runQuery(context, {
    text: "DELETE FROM notifications WHERE created_at + interval '8 weeks' < $1",
    values: [context.now],
  });
  await runQuery(context, {
    text: "UPDATE notifications SET read_at = created_at WHERE created_at + interval '12 hours' < $1",
    values: [context.now],
  });
}

/** Removes the jobs that this transaction queued, so that no mail or push is sent for the demo data. */
export async function discardDeliveryJobs(context) {
  await runQuery(context, {
    text: `
      SELECT FROM graphile_worker.complete_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE created_at = transaction_timestamp())
      )
    `,
  });
}
