import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const ANNOTATION_COLUMNS = sql`
  id, media_id, player_id, org_id, author_id, frame_ms, shapes, note, created_at,
  (SELECT name FROM organisations WHERE id = annotations.org_id) AS organisation_name,
  (SELECT display_name FROM accounts WHERE id = annotations.author_id) AS author_name
`;

export async function getAnnotation(context, annotationId) {
  const annotation = await findRow(
    context,
    sql`SELECT ${ANNOTATION_COLUMNS} FROM annotations WHERE id = ${annotationId}`,
  );
  return requireRecord(annotation, `Annotation ${annotationId}`);
}

export async function listAnnotations(context, postId, page) {
  const rows = await runQuery(
    context,
    sql`
      SELECT ${ANNOTATION_COLUMNS}
      FROM annotations
      WHERE media_id = ${postId}
      ${paginateBy(sql`frame_ms`, sql`id`, page)}
    `,
  );
  return createPage(rows, page.limit, (annotation) => [annotation.frame_ms, annotation.id]);
}

/**
 * Serialises the saves on a post until the transaction ends, and returns `{ author_id, frame_ms, created_at }`
 * for each of its annotations.
 */
export async function lockAnnotations(context, postId) {
  await runQuery(context, sql`SELECT pg_advisory_xact_lock(hashtext('annotations'), hashtext(${postId}))`);
  return runQuery(
    context,
    sql`SELECT author_id, frame_ms, created_at FROM annotations WHERE media_id = ${postId}`,
  );
}

/** Inserts or replaces the caller's annotation of one frame of `post`, and returns it. */
export function upsertAnnotation(context, post, { frame_ms, shapes, note }) {
  const { account, now } = context;
  return findRow(
    context,
    sql`
      INSERT INTO annotations (media_id, player_id, org_id, author_id, frame_ms, shapes, note, created_at)
      VALUES (
        ${post.id}, ${post.player_id}, ${account.org_id}, ${account.id}, ${frame_ms}, ${JSON.stringify(shapes)},
        ${note}, ${now}
      )
      ON CONFLICT (media_id, frame_ms, author_id) DO UPDATE SET shapes = excluded.shapes, note = excluded.note
      RETURNING ${ANNOTATION_COLUMNS}
    `,
  );
}

export async function deleteAnnotation(context, annotationId) {
  await runQuery(context, sql`DELETE FROM annotations WHERE id = ${annotationId}`);
}
