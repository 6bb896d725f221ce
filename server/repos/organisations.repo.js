import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { createPageByName } from '../utils/pagination.js';
import { IS_FORMER_FAMILY, matchSearch, paginateBy, selectArchivedPlayerIds } from './fragments.js';

export function findOrganisation({ models, transaction }, organisationId) {
  return models.Organisation.findByPk(organisationId, { raw: true, transaction });
}

export async function insertOrganisation({ models, transaction }, fields) {
  const organisation = await models.Organisation.create(fields, { transaction });
  return organisation.id;
}

/** Lists the home organisations of the players that the caller's organisation follows. */
export async function listClubs(context, { search, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, name, search_name, player_count
      FROM (
        SELECT home_org_id, count(*)::int AS player_count
        FROM player_organisations
        WHERE org_id = ${context.account.org_id} AND revoked_at IS NULL
          AND player_id NOT IN (${selectArchivedPlayerIds(context.account.org_id)})
        GROUP BY home_org_id
      ) AS followed
      JOIN organisations ON id = home_org_id
      WHERE true ${includeIf(search, sql`AND ${matchSearch(sql`search_name`, search)}`)}
      ${paginateBy(sql`search_name`, sql`id`, page)}
    `,
  );
  return createPageByName(rows, page.limit);
}

export function getSetupProgress(context) {
  const orgId = context.account.org_id;
  return findRow(
    context,
    sql`
      SELECT account_counts.*, player_counts.*,
        (SELECT count(*)::int FROM (${selectArchivedPlayerIds(orgId)}) AS archived) AS archived_player_count,
        EXISTS (SELECT FROM sessions WHERE org_id = ${orgId}) AS has_sessions,
        EXISTS (
          SELECT FROM player_organisations
          WHERE org_id = ${orgId} AND home_org_id <> org_id AND revoked_at IS NULL
        ) AS has_shared_players
      FROM (
        SELECT count(*) FILTER (WHERE role IN ('coach', 'section_head'))::int AS coach_count,
          count(*) FILTER (WHERE role = 'family')::int AS family_count,
          count(invited_at) FILTER (WHERE role = 'family' AND status = 'invited')::int AS invited_family_count,
          count(*) FILTER (WHERE invited_at IS NULL)::int AS not_invited_count,
          count(invited_at) FILTER (WHERE status = 'invited')::int AS invited_count,
          count(*) FILTER (WHERE status = 'active')::int AS active_count
        FROM accounts AS account
        WHERE org_id = ${orgId} AND (status = 'active' OR (status = 'invited' AND NOT ${IS_FORMER_FAMILY}))
      ) AS account_counts, (
        SELECT count(*)::int AS player_count,
          count(*) FILTER (
            WHERE NOT EXISTS (SELECT FROM family_links WHERE player_id = players.id)
          )::int AS unlinked_player_count
        FROM players
        WHERE org_id = ${orgId} AND archived_at IS NULL
      ) AS player_counts
    `,
  );
}
