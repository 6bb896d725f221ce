import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const SELECT_COMMENTS = sql`
  SELECT id, media_id, player_id, org_id, author_id, body, created_at, edited_at,
    (SELECT name FROM organisations WHERE id = media_comments.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = media_comments.author_id) AS author_name
  FROM media_comments
`;

export async function getComment(context, commentId) {
  const comment = await findRow(context, sql`${SELECT_COMMENTS} WHERE id = ${commentId}`);
  return requireRecord(comment, `Comment ${commentId}`);
}

export async function listComments(context, postId, page) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_COMMENTS}
      WHERE media_id = ${postId}
      ${paginateBy(sql`created_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (comment) => [comment.created_at, comment.id]);
}

export async function listAuthorIds(context, postId) {
  const rows = await runQuery(
    context,
    sql`SELECT DISTINCT author_id FROM media_comments WHERE media_id = ${postId}`,
  );
  return rows.map((row) => row.author_id);
}

export async function insertComment({ account, models, now, transaction }, fields) {
  const comment = await models.MediaComment.create(
    { ...fields, org_id: account.org_id, author_id: account.id, created_at: now },
    { transaction },
  );
  return comment.id;
}

export async function updateComment({ models, now, transaction }, commentId, body) {
  await models.MediaComment.update({ body, edited_at: now }, { where: { id: commentId }, transaction });
}

export async function deleteComment({ models, transaction }, commentId) {
  await models.MediaComment.destroy({ where: { id: commentId }, transaction });
}
