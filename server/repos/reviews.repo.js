import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { signFile } from './files.repo.js';
import { paginateBy } from './fragments.js';

const SELECT_REVIEWS = sql`
  SELECT *,
    (SELECT name FROM organisations WHERE id = reviews.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = reviews.author_id) AS author_name
  FROM reviews
`;

function toReview(context, row) {
  return { ...row, file: signFile(context, row.file) };
}

export async function getReview(context, reviewId) {
  const row = await findRow(context, sql`${SELECT_REVIEWS} WHERE id = ${reviewId}`);
  return toReview(context, requireRecord(row, `Review ${reviewId}`));
}

/** Returns the id of the caller's organisation's review for a player and quarter, if there is one. */
export async function findReviewId(context, { player_id, quarter }) {
  const review = await findRow(
    context,
    sql`
      SELECT id FROM reviews
      WHERE player_id = ${player_id} AND quarter = ${quarter} AND org_id = ${context.account.org_id}
    `,
  );
  return review?.id;
}

export async function listReviews(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_REVIEWS}
      WHERE player_id = ${player_id}
      ${paginateBy(sql`quarter`, sql`org_id`, { ...page, order: 'desc' })}
    `,
  );
  const reviews = rows.map((row) => toReview(context, row));
  return createPage(reviews, page.limit, (review) => [review.quarter, review.org_id]);
}

/** Returns the review's id, or undefined if the organisation already has one for that player and quarter. */
export async function insertReview(context, fields) {
  const { account, now } = context;
  const { player_id, quarter, pdf_key, assessment_id, assessment_version } = fields;
  const review = await findRow(
    context,
    sql`
      INSERT INTO reviews (
        player_id, org_id, author_id, quarter, pdf_key, assessment_id, assessment_version, published_at, notified_at
      )
      VALUES (
        ${player_id}, ${account.org_id}, ${account.id}, ${quarter}, ${pdf_key}, ${assessment_id},
        ${assessment_version}, ${now}, ${now}
      )
      ON CONFLICT DO NOTHING
      RETURNING id
    `,
  );
  return review?.id;
}

export async function updatePdf(
  context,
  reviewId,
  { pdf_key, assessment_id, assessment_version, notified_at },
) {
  await runQuery(
    context,
    sql`
      UPDATE reviews
      SET pdf_key = ${pdf_key}, assessment_id = ${assessment_id}, assessment_version = ${assessment_version},
        corrected_at = ${context.now}, notified_at = ${notified_at}
      WHERE id = ${reviewId}
    `,
  );
}

export async function deleteReview(context, reviewId) {
  await runQuery(context, sql`DELETE FROM reviews WHERE id = ${reviewId}`);
}
