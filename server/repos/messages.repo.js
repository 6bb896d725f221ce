import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { signFile } from './files.repo.js';
import { paginateByColumns } from './fragments.js';

const MESSAGE_COLUMNS = sql`id, thread_id, sequence, revision, sender_id, body, attachment_key, sent_at, deleted_at`;

/** Returns the thread's messages that `clauses`, the end of a WHERE clause, select. */
async function queryMessages(context, threadId, clauses) {
  const rows = await runQuery(
    context,
    sql`
      WITH reader AS (SELECT * FROM list_thread_readers(${threadId}))
      SELECT ${MESSAGE_COLUMNS}, file,
        (SELECT display_name FROM reader WHERE id = sender_id) AS sender_name,
        to_json(ARRAY(SELECT id FROM reader WHERE read_sequence >= sequence AND id IS DISTINCT FROM sender_id))
          AS read_by
      FROM messages
      WHERE thread_id = ${threadId} ${clauses}
    `,
  );
  return rows.map((row) => ({ ...row, file: signFile(context, row.file) }));
}

export async function getMessage(context, threadId, messageId) {
  const [message] = await queryMessages(context, threadId, sql`AND id = ${messageId}`);
  return requireRecord(message, `Message ${messageId}`);
}

export async function hasSentMessage(context, threadId, messageId) {
  const message = await findRow(
    context,
    sql`SELECT thread_id, sender_id FROM messages WHERE id = ${messageId}`,
  );
  return message?.thread_id === threadId && message.sender_id === context.account.id;
}

export async function listMessages(context, threadId, { before_sequence, ...page }) {
  const messages = await queryMessages(
    context,
    threadId,
    sql`
      ${includeIf(before_sequence, sql`AND sequence < ${before_sequence}`)}
      ${paginateByColumns([sql`sequence`], { ...page, order: 'desc' })}
    `,
  );
  return createPage(messages, page.limit, (message) => [message.sequence]);
}

/** Lists the messages that were sent or deleted after `after_revision`, in the order of those changes. */
export async function listChangedMessages(context, threadId, { after_revision, ...page }) {
  const messages = await queryMessages(
    context,
    threadId,
    sql`AND revision > ${after_revision} ${paginateByColumns([sql`revision`], page)}`,
  );
  return createPage(messages, page.limit, (message) => [message.revision]);
}

/** Returns the new row, or undefined if a message already has this `id`. */
export function insertMessage(context, { id, thread_id, body, attachment_key, attachment_kind }) {
  return findRow(
    context,
    sql`
      INSERT INTO messages (id, thread_id, sender_id, body, attachment_key, attachment_kind)
      VALUES (${id}, ${thread_id}, ${context.account.id}, ${body}, ${attachment_key}, ${attachment_kind})
      ON CONFLICT (id) DO NOTHING
      RETURNING ${MESSAGE_COLUMNS}
    `,
  );
}

export async function deleteMessageContent(context, messageId) {
  await runQuery(
    context,
    sql`
      UPDATE messages SET body = NULL, attachment_key = NULL, attachment_kind = NULL, deleted_at = ${context.now}
      WHERE id = ${messageId}
    `,
  );
}

export async function saveReadPosition(context, threadId, readSequence) {
  await runQuery(
    context,
    sql`
      INSERT INTO read_positions (thread_id, account_id, read_sequence, read_at)
      VALUES (${threadId}, ${context.account.id}, ${readSequence}, ${context.now})
      ON CONFLICT (thread_id, account_id)
        DO UPDATE SET read_sequence = excluded.read_sequence, read_at = excluded.read_at
    `,
  );
}

/** Returns the `record_count` of each deleted notification, by account id. */
export async function deleteReplacedNotifications(context, messageId) {
  const rows = await runQuery(context, sql`SELECT * FROM delete_replaced_notifications(${messageId})`);
  return new Map(rows.map((row) => [row.account_id, row.record_count]));
}

/** Returns the ids of the accounts whose notification changed or was deleted. */
export async function recountNotifications(context, threadId) {
  const rows = await runQuery(
    context,
    sql`SELECT account_id FROM recount_message_notifications(${threadId}) AS account_id`,
  );
  return rows.map((row) => row.account_id);
}
