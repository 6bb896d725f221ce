import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const SELECT_REMARKS = sql`
  SELECT id, player_id, org_id, author_id, body, created_at, edited_at,
    (SELECT name FROM organisations WHERE id = remark.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = remark.author_id) AS author_name,
    CASE WHEN author_id = (SELECT get_account_id()) THEN (
      SELECT count(*)::int FROM remarks WHERE author_id = remark.author_id AND batch_id = remark.batch_id
    ) END AS batch_size
  FROM remarks AS remark
`;

function matchRemarks(remarkId, includeBatch) {
  return includeBatch
    ? sql`(author_id, batch_id) = (SELECT author_id, batch_id FROM remarks WHERE id = ${remarkId})`
    : sql`id = ${remarkId}`;
}

export async function getRemark(context, remarkId) {
  const remark = await findRow(context, sql`${SELECT_REMARKS} WHERE id = ${remarkId}`);
  return requireRecord(remark, `Remark ${remarkId}`);
}

export function getRemarks(context, remarkIds) {
  return runQuery(context, sql`${SELECT_REMARKS} WHERE id = ANY (${remarkIds})`);
}

export async function listRemarks(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_REMARKS}
      WHERE player_id = ${player_id}
      ${paginateBy(sql`created_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (remark) => [remark.created_at, remark.id]);
}

/** Returns `{ id, player_id, is_new }` for each player. A repeated `batch_id` updates its rows. */
export function upsertRemarks(context, { player_ids, batch_id, body }) {
  const { account, now } = context;
  return runQuery(
    context,
    sql`
      INSERT INTO remarks (player_id, org_id, author_id, batch_id, body, created_at)
      SELECT unnest(${player_ids}::uuid[]), ${account.org_id}, ${account.id}, ${batch_id}, ${body}, ${now}
      ON CONFLICT (author_id, batch_id, player_id) DO UPDATE SET body = excluded.body
      RETURNING id, player_id, created_at = ${now} AS is_new
    `,
  );
}

/** Returns the `player_id` of each updated row. */
export function updateRemarks(context, remarkId, { body, include_batch }) {
  return runQuery(
    context,
    sql`
      UPDATE remarks SET body = ${body}, edited_at = ${context.now}
      WHERE ${matchRemarks(remarkId, include_batch)} AND body <> ${body}
      RETURNING player_id
    `,
  );
}

/** Returns the `player_id` of each deleted row. */
export function deleteRemarks(context, remarkId, { include_batch }) {
  return runQuery(
    context,
    sql`DELETE FROM remarks WHERE ${matchRemarks(remarkId, include_batch)} RETURNING player_id`,
  );
}
