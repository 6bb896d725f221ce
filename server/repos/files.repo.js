import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createSignedUrl } from '../utils/signedUrls.js';

const URL_LIFETIME_MS = 60 * 60_000;
// A refetch within one interval returns the same URLs, so it does not restart a playing video.
const URL_ROTATION_INTERVAL_MS = 10 * 60_000;

/** Returns the API's `file` object for a result of describe_file, such as a record's `file` column. */
export function signFile(context, description) {
  if (!description) {
    return null;
  }
  const { has_thumbnail, ...file } = description;
  const intervalStartMs = context.now - (context.now % URL_ROTATION_INTERVAL_MS);
  const expires_at = new Date(intervalStartMs + URL_LIFETIME_MS);
  const url = createSignedUrl(context, `/files/${file.key}/content`, expires_at);
  return { url, thumbnail_url: has_thumbnail ? `${url}&variant=thumbnail` : null, expires_at, ...file };
}

export async function getFile(context, key) {
  const row = await findRow(context, sql`SELECT describe_file(files) AS file FROM files WHERE key = ${key}`);
  return requireRecord(row?.file, `File ${key}`);
}

/** Leaves out unattached files too, because a record may yet make them restricted. */
export async function getDownloadableFile(context, key) {
  const row = await findRow(
    context,
    sql`SELECT describe_file(files) AS file FROM files WHERE key = ${key} AND record_table IS NOT NULL AND NOT is_restricted`,
  );
  return requireRecord(row?.file, `File ${key}`);
}

export async function getFrameTimes(context, key) {
  const file = await findRow(context, sql`SELECT frame_times_ms FROM files WHERE key = ${key}`);
  return requireRecord(file?.frame_times_ms, `Video ${key}`);
}

export async function hasFrameTime(context, key, timeMs) {
  const file = await findRow(
    context,
    sql`SELECT key FROM files WHERE key = ${key} AND ${timeMs} = ANY (frame_times_ms)`,
  );
  return Boolean(file);
}

/** Locks a file that the caller uploaded until the transaction ends, and returns `{ is_attached }`. */
export async function lockOwnFile(context, key) {
  return requireRecord(
    await findRow(context, sql`SELECT is_attached FROM lock_own_file(${key})`),
    `File ${key}`,
  );
}

/** Inserts an unattached file of the caller and returns its key. Only the owner may choose `file.key`. */
export async function insertFile(context, file) {
  const { account } = context;
  const { key } = await findRow(
    context,
    sql`
      INSERT INTO files (
        ${includeIf(file.key, sql`key,`)} org_id, uploader_id, kind, mime, file_name, size_bytes,
        width, height, duration_ms, has_thumbnail, frame_times_ms
      )
      VALUES (
        ${includeIf(file.key, sql`${file.key},`)} ${account.org_id}, ${account.id}, ${file.kind}, ${file.mime},
        ${file.file_name}, ${file.size_bytes}, ${file.width}, ${file.height}, ${file.duration_ms},
        ${file.has_thumbnail}, ${file.frame_times_ms}
      )
      RETURNING key
    `,
  );
  return key;
}

/** Returns whether the file existed and was unattached. */
export async function deleteUnattachedFile(context, key) {
  const rows = await runQuery(
    context,
    sql`DELETE FROM files WHERE key = ${key} AND record_table IS NULL RETURNING key`,
  );
  return rows.length > 0;
}

/** Deletes the files that the server made and never attached. An uploaded file expires with its upload. */
export async function deleteOrphanedFiles(context) {
  await runQuery(
    context,
    sql`
      DELETE FROM files
      WHERE record_table IS NULL AND NOT EXISTS (SELECT FROM uploads WHERE file_key = files.key)
    `,
  );
}

export async function enqueueByteDeletion(context, key, runAt) {
  await runQuery(context, sql`SELECT enqueue_byte_deletion(${key}, ${runAt})`);
}

/** Returns `{ has_upload, has_file }`: which rows still need the bytes stored under `key`. */
export function getKeyUsage(context, key) {
  return findRow(
    context,
    sql`
      SELECT EXISTS (SELECT FROM uploads WHERE id = ${key}) AS has_upload,
        EXISTS (SELECT FROM files WHERE key = ${key}) AS has_file
    `,
  );
}
