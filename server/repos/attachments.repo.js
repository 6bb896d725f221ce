import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { signFile } from './files.repo.js';
import { paginateBy } from './fragments.js';

const SELECT_ATTACHMENTS = sql`
  SELECT id, org_id, session_id, audience, group_id, player_id, file_key, file, created_by, created_at,
    (SELECT name FROM organisations WHERE id = attachments.org_id) AS organisation_name,
    (SELECT name FROM sharing_groups WHERE id = attachments.group_id) AS group_name,
    (SELECT display_name FROM accounts WHERE id = attachments.created_by) AS author_name
  FROM attachments
`;

function toAttachment(context, row) {
  return { ...row, mime: row.file.mime, size_bytes: row.file.size_bytes, file: signFile(context, row.file) };
}

export async function getAttachment(context, attachmentId) {
  const row = await findRow(context, sql`${SELECT_ATTACHMENTS} WHERE id = ${attachmentId}`);
  return toAttachment(context, requireRecord(row, `Attachment ${attachmentId}`));
}

/** `player_id` keeps only what is addressed to that player's family. */
export async function listAttachments(context, { session_id, group_id, player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_ATTACHMENTS}
      WHERE true
      ${includeIf(session_id, sql`AND session_id = ${session_id}`)}
      ${includeIf(group_id, sql`AND group_id = ${group_id}`)}
      ${includeIf(player_id, sql`AND (audience = 'families' OR player_id = ${player_id})`)}
      ${paginateBy(sql`created_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  const attachments = rows.map((row) => toAttachment(context, row));
  return createPage(attachments, page.limit, (attachment) => [attachment.created_at, attachment.id]);
}

/** Tells whether the author attached another file to the session, for the same audience, after `startTime`. */
export async function hasSimilarAttachment(context, attachment, startTime) {
  const { id, session_id, created_by, audience, group_id } = attachment;
  const row = await findRow(
    context,
    sql`
      SELECT id FROM attachments
      WHERE session_id = ${session_id} AND created_at > ${startTime} AND id <> ${id} AND created_by = ${created_by}
        AND audience = ${audience} AND group_id IS NOT DISTINCT FROM ${group_id}
      LIMIT 1
    `,
  );
  return Boolean(row);
}

export async function insertAttachment({ account, models, now, transaction }, fields) {
  const attachment = await models.Attachment.create(
    { ...fields, org_id: account.org_id, created_by: account.id, created_at: now },
    { transaction },
  );
  return attachment.id;
}

/** Returns whether the policies allowed the update. */
export async function updateAttachment({ models, transaction }, attachmentId, changes) {
  const [rowCount] = await models.Attachment.update(changes, { where: { id: attachmentId }, transaction });
  return rowCount > 0;
}

/** Returns whether the policies allowed the deletion. */
export async function deleteAttachment({ models, transaction }, attachmentId) {
  const rowCount = await models.Attachment.destroy({ where: { id: attachmentId }, transaction });
  return rowCount > 0;
}
