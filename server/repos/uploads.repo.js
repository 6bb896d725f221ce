import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';

const IS_PENDING = sql`file_key IS NULL AND refusal IS NULL`;

export async function getUpload(context, uploadId) {
  const upload = await findRow(
    context,
    sql`
      SELECT id, file_name, size_bytes, received_bytes, poster_key, file_key, refusal,
        ${IS_PENDING} AS is_pending, (SELECT kind FROM files WHERE key = file_key)
      FROM uploads
      WHERE id = ${uploadId} AND account_id = ${context.account.id}
    `,
  );
  return requireRecord(upload, `Upload ${uploadId}`);
}

/** Returns the caller's `{ upload_count, total_bytes }`, which no other transaction can then raise. */
export async function lockQuotaUsage(context) {
  const accountId = context.account.id;
  await runQuery(context, sql`SELECT pg_advisory_xact_lock(hashtext('uploads'), hashtext(${accountId}))`);
  return findRow(
    context,
    sql`
      SELECT count(*)::integer AS upload_count,
        coalesce(sum(size_bytes) FILTER (WHERE refusal IS NULL), 0)::float8 AS total_bytes
      FROM uploads
      WHERE account_id = ${accountId}
        AND NOT EXISTS (SELECT FROM files WHERE key = file_key AND record_table IS NOT NULL)
    `,
  );
}

export async function insertUpload(context, { file_name, size_bytes, poster_key, expires_at }) {
  const { account } = context;
  const { id } = await findRow(
    context,
    sql`
      INSERT INTO uploads (account_id, org_id, file_name, size_bytes, poster_key, expires_at)
      VALUES (${account.id}, ${account.org_id}, ${file_name}, ${size_bytes}, ${poster_key}, ${expires_at})
      RETURNING id
    `,
  );
  return id;
}

/** Never lowers the count, because a slow chunk can end after the ones that replaced it. */
export async function raiseReceivedBytes(context, uploadId, { received_bytes, expires_at }) {
  await runQuery(
    context,
    sql`
      UPDATE uploads
      SET received_bytes = greatest(received_bytes, ${received_bytes}), expires_at = ${expires_at}
      WHERE id = ${uploadId}
    `,
  );
}

/** Returns whether the upload is still pending, and keeps it so until the transaction ends. */
export async function lockPendingUpload(context, uploadId) {
  const rows = await runQuery(
    context,
    sql`SELECT FROM uploads WHERE id = ${uploadId} AND ${IS_PENDING} FOR UPDATE`,
  );
  return rows.length > 0;
}

export async function markUploadComplete(context, uploadId) {
  await runQuery(context, sql`UPDATE uploads SET file_key = id WHERE id = ${uploadId}`);
}

export async function markUploadRefused(context, uploadId, { refusal, expires_at }) {
  await runQuery(
    context,
    sql`
      UPDATE uploads SET refusal = ${JSON.stringify(refusal)}, expires_at = ${expires_at}
      WHERE id = ${uploadId} AND ${IS_PENDING}
    `,
  );
}

export async function deleteUpload(context, uploadId) {
  const upload = await findRow(
    context,
    sql`DELETE FROM uploads WHERE id = ${uploadId} AND account_id = ${context.account.id} RETURNING id`,
  );
  requireRecord(upload, `Upload ${uploadId}`);
}

export async function deletePendingUpload(context, uploadId) {
  await runQuery(context, sql`DELETE FROM uploads WHERE id = ${uploadId} AND ${IS_PENDING}`);
}

/** A poster lasts as long as the video that waits for it. */
export async function deleteExpiredUploads(context) {
  await runQuery(
    context,
    sql`
      DELETE FROM uploads
      WHERE expires_at <= ${context.now}
        AND NOT EXISTS (
          SELECT FROM uploads AS video WHERE video.poster_key = uploads.id AND video.expires_at > ${context.now}
        )
    `,
  );
}
