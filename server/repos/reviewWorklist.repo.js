import { MANAGER_ROLES } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { createPageByName } from '../utils/pagination.js';
import { matchAssignedPlayer, matchSearch, paginateBy, selectArchivedPlayerIds } from './fragments.js';

// The worklist has one entry for each player whose review of a quarter the caller may write.

function selectEntries({ org_id, role }, { quarter, is_assigned }) {
  const isLimitedToAssigned = is_assigned || !MANAGER_ROLES.includes(role);
  return sql`
    SELECT membership.player_id, player_search_name, review.id AS review_id,
      CASE
        WHEN review.id IS NOT NULL THEN 'published'
        WHEN assessment.id IS NOT NULL THEN 'draft'
        ELSE 'to_write'
      END AS status,
      (review.assessment_id = assessment.id AND review.assessment_version < assessment.version) IS TRUE
        AS has_unpublished_changes
    FROM player_organisations AS membership
    LEFT JOIN reviews AS review
      ON review.player_id = membership.player_id AND review.org_id = ${org_id} AND review.quarter = ${quarter}
    LEFT JOIN assessments AS assessment
      ON assessment.player_id = membership.player_id AND assessment.quarter = ${quarter}
    WHERE membership.org_id = ${org_id} AND membership.revoked_at IS NULL
      AND membership.player_id NOT IN (${selectArchivedPlayerIds(org_id)})
    ${includeIf(isLimitedToAssigned, sql`AND ${matchAssignedPlayer(sql`membership.player_id`)}`)}
  `;
}

export async function listWorklist(context, { quarter, is_assigned, status, search, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, first_name, last_name, search_name, photo_key, status, review_id, has_unpublished_changes,
        org_id, (SELECT name FROM organisations WHERE id = players.org_id) AS organisation_name
      FROM (${selectEntries(context.account, { quarter, is_assigned })}) AS entry
      JOIN players ON id = player_id
      WHERE true
      ${includeIf(status, sql`AND status = ${status}`)}
      ${includeIf(search, sql`AND ${matchSearch(sql`player_search_name`, search)}`)}
      ${paginateBy(sql`player_search_name`, sql`player_id`, page)}
    `,
  );
  return createPageByName(rows, page.limit);
}

export function countWorklist(context, filters) {
  return findRow(
    context,
    sql`
      SELECT count(*)::int AS total,
        count(*) FILTER (WHERE status = 'to_write')::int AS to_write,
        count(*) FILTER (WHERE status = 'draft')::int AS draft,
        count(*) FILTER (WHERE status = 'published')::int AS published
      FROM (${selectEntries(context.account, filters)}) AS entry
    `,
  );
}
