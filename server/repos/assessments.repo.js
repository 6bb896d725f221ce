import { EMPTY_ASSESSMENT_CONTENT } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const SELECT_ASSESSMENTS = sql`
  SELECT id, player_id, org_id, quarter, content, version, updated_at, editor_id,
    (SELECT display_name FROM accounts WHERE id = assessments.editor_id) AS editor_name
  FROM assessments
`;

export async function getAssessment(context, assessmentId) {
  const assessment = await findRow(context, sql`${SELECT_ASSESSMENTS} WHERE id = ${assessmentId}`);
  return requireRecord(assessment, `Assessment ${assessmentId}`);
}

export async function lockAssessment(context, assessmentId) {
  await runQuery(context, sql`SELECT FROM assessments WHERE id = ${assessmentId} FOR UPDATE`);
  return getAssessment(context, assessmentId);
}

export async function listAssessments(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_ASSESSMENTS}
      WHERE player_id = ${player_id}
      ${paginateBy(sql`quarter`, sql`org_id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (assessment) => [assessment.quarter, assessment.org_id]);
}

/** Inserts an empty assessment, or locks the organisation's existing one. Returns its `id` and `content`. */
export function insertOrLockAssessment(context, { player_id, quarter }) {
  return findRow(
    context,
    sql`
      INSERT INTO assessments (player_id, org_id, quarter, content)
      VALUES (${player_id}, ${context.account.org_id}, ${quarter}, ${JSON.stringify(EMPTY_ASSESSMENT_CONTENT)})
      ON CONFLICT (player_id, quarter, org_id) DO UPDATE SET version = assessments.version
      RETURNING id, content
    `,
  );
}

export async function updateContent(context, assessmentId, content) {
  const contentJson = JSON.stringify(content);
  await runQuery(
    context,
    sql`
      UPDATE assessments
      SET content = ${contentJson}, version = version + 1, editor_id = ${context.account.id},
        updated_at = ${context.now}
      WHERE id = ${assessmentId} AND content <> ${contentJson}
    `,
  );
}

export async function updatePreviewKey(context, assessmentId, previewKey) {
  await runQuery(context, sql`UPDATE assessments SET preview_key = ${previewKey} WHERE id = ${assessmentId}`);
}

export async function deleteAssessment(context, assessmentId) {
  await runQuery(context, sql`DELETE FROM assessments WHERE id = ${assessmentId}`);
}
