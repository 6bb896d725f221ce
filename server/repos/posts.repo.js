import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { signFile } from './files.repo.js';
import { paginateBy } from './fragments.js';

const POST_COLUMNS = sql`
  post.id, player_id, post.org_id, author_id, kind, file_key, file, caption, to_json(waveform) AS waveform,
  group_id, created_at,
  (SELECT name FROM organisations WHERE id = post.org_id) AS organisation_name,
  author.display_name AS author_name, author.role AS author_role,
  (
    SELECT role_label FROM group_members WHERE group_id = post.group_id AND account_id = post.author_id
  ) AS author_role_label,
  (
    SELECT json_build_object('id', id, 'name', name, 'is_archived', archived_at IS NOT NULL)
    FROM sharing_groups
    WHERE id = post.group_id
  ) AS group,
  (
    SELECT json_build_object('id', id, 'first_name', first_name, 'last_name', last_name, 'photo_key', photo_key)
    FROM players
    WHERE id = post.player_id
  ) AS player,
  (SELECT count(*)::int FROM media_comments WHERE media_id = post.id) AS comment_count,
  (SELECT count(*)::int FROM annotations WHERE media_id = post.id AND post.kind = 'video') AS annotation_count
`;

const JOIN_AUTHOR = sql`LEFT JOIN accounts AS author ON author.id = post.author_id`;

function toPost(context, row) {
  const file = signFile(context, row.file);
  return { url: file.url, duration_s: file.duration_ms && Math.round(file.duration_ms / 1000), ...row, file };
}

export async function getPost(context, postId) {
  const row = await findRow(
    context,
    sql`SELECT ${POST_COLUMNS} FROM media_posts AS post ${JOIN_AUTHOR} WHERE post.id = ${postId}`,
  );
  return toPost(context, requireRecord(row, `Post ${postId}`));
}

export async function listPosts(context, { player_id, group_id, is_own, kind, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT ${POST_COLUMNS}
      FROM (
        SELECT * FROM media_posts
        WHERE true
        ${includeIf(player_id, sql`AND player_id = ${player_id}`)}
        ${includeIf(group_id, sql`AND group_id = ${group_id}`)}
        ${includeIf(is_own, sql`AND author_id = ${context.account.id}`)}
        ${includeIf(kind, sql`AND kind = ${kind}`)}
        ${paginateBy(sql`created_at`, sql`id`, { ...page, order: 'desc' })}
      ) AS post
      ${JOIN_AUTHOR}
      ORDER BY created_at DESC, post.id DESC
    `,
  );
  const posts = rows.map((row) => toPost(context, row));
  return createPage(posts, page.limit, (post) => [post.created_at, post.id]);
}

export async function insertPost({ account, models, now, transaction }, fields) {
  const post = await models.MediaPost.create(
    { ...fields, org_id: account.org_id, author_id: account.id, created_at: now },
    { transaction },
  );
  return post.id;
}

export async function updatePost({ models, transaction }, postId, changes) {
  await models.MediaPost.update(changes, { where: { id: postId }, transaction });
}

/** Returns whether the policies allowed the deletion. */
export async function deletePost({ models, transaction }, postId) {
  const rowCount = await models.MediaPost.destroy({ where: { id: postId }, transaction });
  return rowCount > 0;
}

/** Returns the ids of the accounts whose notification of a post since `startTime` now counts this one too. */
export async function mergeNotifications(context, postId, startTime) {
  const rows = await runQuery(
    context,
    sql`SELECT account_id FROM merge_post_notifications(${postId}, ${startTime}) AS account_id`,
  );
  return rows.map((row) => row.account_id);
}
