import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { getFile } from './files.repo.js';
import { paginateBy } from './fragments.js';

/** A player's current certificate: the latest upload if it has no date, otherwise the one that lasts longest. */
export function selectCurrentCertificate(playerIdColumn) {
  return sql`
    SELECT id, valid_until
    FROM medical_documents
    WHERE player_id = ${playerIdColumn} AND kind = 'certificate'
    ORDER BY (valid_until IS NULL AND created_at = max(created_at) OVER ()) DESC,
      valid_until DESC NULLS LAST, created_at DESC, id
    LIMIT 1
  `;
}

const IS_REPLACED = sql`(
  document.kind = 'certificate'
  AND document.id <> (SELECT id FROM (${selectCurrentCertificate(sql`document.player_id`)}) AS certificate)
)`;

const SELECT_DOCUMENTS = sql`
  SELECT document.id, player_id, org_id, kind, valid_until, created_at, ${IS_REPLACED} AS is_replaced,
    (SELECT name FROM organisations WHERE id = org_id) AS organisation_name,
    (SELECT file_key FROM medical_files WHERE document_id = document.id),
    reader_ids, uploader_id, uploader_name
  FROM medical_documents AS document, get_medical_reader_summary(document.id)
`;

function toDocument({ created_at, file_key, reader_ids, uploader_id, uploader_name, ...publicFields }) {
  if (!reader_ids) {
    return { ...publicFields, is_restricted: true };
  }
  return {
    ...publicFields,
    is_restricted: false,
    created_at,
    file_key,
    reader_ids,
    uploader_id,
    uploader_name,
  };
}

export async function listDocuments(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_DOCUMENTS}
      WHERE player_id = ${player_id}
      ${paginateBy(sql`created_at`, sql`document.id`, { ...page, order: 'desc' })}
    `,
  );
  const { data, meta } = createPage(rows, page.limit, (row) => [row.created_at, row.id]);
  return { data: data.map(toDocument), meta };
}

export async function getDocument(context, documentId) {
  const row = await findRow(context, sql`${SELECT_DOCUMENTS} WHERE document.id = ${documentId}`);
  return toDocument(requireRecord(row, `Medical document ${documentId}`));
}

/** Returns the document after locking it, so that concurrent edits cannot merge their readers. */
export async function lockDocument(context, documentId) {
  await runQuery(context, sql`SELECT FROM medical_documents WHERE id = ${documentId} FOR NO KEY UPDATE`);
  return getDocument(context, documentId);
}

/** Answers 404 unless the caller is a reader. */
export async function getDocumentFile(context, documentId) {
  const row = await findRow(
    context,
    sql`SELECT file_key FROM medical_files WHERE document_id = ${documentId}`,
  );
  const { file_key } = requireRecord(row, `The file of medical document ${documentId}`);
  return getFile(context, file_key);
}

export async function canDeleteDocument(context, documentId) {
  const row = await findRow(context, sql`SELECT can_delete_medical_document(${documentId}) AS can_delete`);
  return row.can_delete;
}

/** A trigger makes the caller the document's uploader and first reader. */
export async function insertDocument({ account, models, transaction }, { file_key, ...fields }) {
  const { id } = await models.MedicalDocument.create({ ...fields, org_id: account.org_id }, { transaction });
  await models.MedicalFile.create({ document_id: id, file_key }, { transaction });
  return id;
}

export async function updateDocument({ models, transaction }, documentId, changes) {
  await models.MedicalDocument.update(changes, { where: { id: documentId }, transaction });
}

/** Returns whether the policies let the caller delete the document. */
export async function deleteDocument({ models, transaction }, documentId) {
  const deletedCount = await models.MedicalDocument.destroy({ where: { id: documentId }, transaction });
  return deletedCount > 0;
}

/**
 * Marks as reminded, and returns, the documents that expire within `noticeDayCount` days, in the clubs
 * where the time of day is between `startTime` and `endTime`. `org_id` is the player's club.
 */
export function claimExpiringDocuments(context, { noticeDayCount, startTime, endTime }) {
  return runQuery(
    context,
    sql`
      UPDATE medical_documents AS document
      SET reminded_valid_until = valid_until
      FROM players AS player
      JOIN organisations ON organisations.id = player.org_id
      CROSS JOIN timezone(time_zone, ${context.now}::timestamptz) AS local_now
      WHERE player.id = document.player_id AND reminded_valid_until IS DISTINCT FROM valid_until
        AND valid_until BETWEEN local_now::date AND local_now::date + ${noticeDayCount}::int
        AND local_now::time BETWEEN ${startTime} AND ${endTime}
        AND NOT ${IS_REPLACED} AND player.archived_at IS NULL
      RETURNING document.id, player_id, player.org_id, first_name
    `,
  );
}
