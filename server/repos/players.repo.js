import { ADMIN_ROLES, getAttendanceRate, MANAGER_ROLES } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPageByName } from '../utils/pagination.js';
import { selectAttendanceCounts } from './attendanceFigures.repo.js';
import { matchAssignedPlayer, matchSearch, paginateBy, WEEKDAY_ORDER } from './fragments.js';
import { selectCurrentRanking } from './rankings.repo.js';

const PLAYER_COLUMNS = sql`
  player.id, player.org_id, first_name, last_name, emergency_name, emergency_phone,
  photo_key, media_consent, archived_at, profile.player_id IS NOT NULL AS has_full_record, birth_date,
  club_coach_id, typical_week,
  (SELECT name FROM organisations WHERE id = player.org_id) AS organisation_name,
  (SELECT display_name FROM accounts WHERE id = club_coach_id) AS club_coach_name,
  ${selectCurrentRanking(sql`profile.player_id`)} AS ranking
`;

const HAS_FAMILY = sql`EXISTS (SELECT FROM family_links WHERE family_links.player_id = player.id)`;

// Only the sessions of the player's own organisation, so that every reader gets the same figures.
const SEASON_ATTENDANCE_COUNTS = selectAttendanceCounts(sql`
  attendance.player_id = player.id AND attendance.org_id = player.org_id AND attendance.starts_at <= now()
  AND attendance.starts_at >= (SELECT get_season_start(time_zone) FROM organisations WHERE id = player.org_id)
`);

/** The name, photo and club of the player whose id is in `idColumn`, as JSON. */
export function selectPlayerSummary(idColumn) {
  return sql`(
    SELECT json_build_object(
      'id', id, 'first_name', first_name, 'last_name', last_name, 'photo_key', photo_key, 'org_id', org_id,
      'organisation_name', (SELECT name FROM organisations WHERE id = players.org_id)
    )
    FROM players
    WHERE id = ${idColumn}
  )`;
}

export async function getPlayer(context, playerId) {
  const player = await findRow(
    context,
    sql`
      SELECT ${PLAYER_COLUMNS}, get_player_relations(player.id) AS relations,
        consent_answered_at, ${SEASON_ATTENDANCE_COUNTS} AS attendance_counts,
        (SELECT display_name FROM accounts WHERE id = consent_answered_by) AS consent_guardian_name,
        (
          SELECT coalesce(json_agg(class), '[]')
          FROM (
            SELECT series.id, title, weekday_index, start_date,
              to_char(start_time, 'HH24:MI') AS start_time, to_char(end_time, 'HH24:MI') AS end_time
            FROM series_players
            JOIN session_series AS series ON series.id = series_id
            WHERE series_players.player_id = player.id AND end_date >= current_date
            ORDER BY ${WEEKDAY_ORDER}, start_time, start_date
          ) AS class
        ) AS classes,
        (
          SELECT coalesce(json_agg(guardian), '[]')
          FROM (
            SELECT accounts.id, display_name
            FROM family_links
            JOIN accounts ON accounts.id = account_id
            WHERE family_links.player_id = player.id
            ORDER BY accounts.search_name
          ) AS guardian
        ) AS guardians
      FROM players AS player
      LEFT JOIN player_profiles AS profile ON profile.player_id = player.id
      WHERE player.id = ${playerId}
    `,
  );
  requireRecord(player, `Player ${playerId}`);
  return { ...player, attendance_rate: getAttendanceRate(player.attendance_counts) };
}

/** Returns the player after locking it, so that concurrent edits are compared with each other's result. */
export async function lockPlayer(context, playerId) {
  await runQuery(context, sql`SELECT FROM players WHERE id = ${playerId} FOR NO KEY UPDATE`);
  return getPlayer(context, playerId);
}

// Sorted before the join, so that a page runs the policy of its own players, not of a league's every match.
function selectMatchingMemberships(search) {
  return sql`(
    SELECT * FROM player_organisations
    WHERE ${matchSearch(sql`player_search_name`, search)}
    ORDER BY player_search_name, player_id
  )`;
}

function selectPlayerPage(account, filters) {
  const {
    search,
    status,
    org_id,
    birth_date,
    has_family,
    session_id,
    series_id,
    group_id,
    has_group,
    is_coached,
    ...page
  } = filters;
  return sql`
    SELECT player.*
    FROM ${search ? selectMatchingMemberships(search) : sql`player_organisations`} AS membership
    JOIN players AS player ON player.id = membership.player_id
    WHERE membership.org_id = ${account.org_id} AND membership.revoked_at IS NULL
    ${includeIf(status === 'active', sql`AND player.archived_at IS NULL`)}
    ${includeIf(status === 'archived', sql`AND player.archived_at IS NOT NULL`)}
    ${includeIf(org_id, sql`AND home_org_id = ${org_id}`)}
    ${includeIf(birth_date, sql`AND player.id IN (SELECT player_id FROM player_profiles WHERE birth_date = ${birth_date})`)}
    ${includeIf(has_family !== undefined, sql`AND ${HAS_FAMILY} = ${has_family}`)}
    ${includeIf(
      session_id,
      sql`AND player.id IN (SELECT player_id FROM attendance WHERE session_id = ${session_id} AND is_listed)`,
    )}
    ${includeIf(
      series_id,
      sql`AND player.id IN (SELECT player_id FROM series_players WHERE series_id = ${series_id})`,
    )}
    ${includeIf(group_id, sql`AND player.id = (SELECT player_id FROM sharing_groups WHERE id = ${group_id})`)}
    ${includeIf(has_group, sql`AND player.id IN (SELECT player_id FROM sharing_groups WHERE org_id = ${account.org_id} AND archived_at IS NULL)`)}
    ${includeIf(
      is_coached && !MANAGER_ROLES.includes(account.role),
      sql`AND ${matchAssignedPlayer(sql`player.id`)}`,
    )}
    ${paginateBy(sql`player_search_name`, sql`membership.player_id`, page)}
  `;
}

export async function listPlayers(context, filters) {
  // Joining after the limit runs the profile's policy for one page, not for every player.
  const rows = await runQuery(
    context,
    sql`
      SELECT ${PLAYER_COLUMNS}, player.search_name
        ${includeIf(ADMIN_ROLES.includes(context.account.role), sql`, ${HAS_FAMILY} AS has_family`)}
      FROM (${selectPlayerPage(context.account, filters)}) AS player
      LEFT JOIN player_profiles AS profile ON profile.player_id = player.id
      ORDER BY player.search_name, player.id
    `,
  );
  return createPageByName(rows, filters.limit);
}

function requirePlayers(players, playerIds) {
  const playersById = new Map(players.map((player) => [player.id, player]));
  return playerIds.map((playerId) => requireRecord(playersById.get(playerId), `Player ${playerId}`));
}

function selectOrganisationPlayers({ org_id }) {
  return sql`
    SELECT players.id, players.org_id, first_name, archived_at
    FROM player_organisations AS membership
    JOIN players ON players.id = player_id
    WHERE membership.org_id = ${org_id} AND revoked_at IS NULL
  `;
}

/** Returns every player that the caller's organisation follows, by name. */
export function listOrganisationPlayers(context) {
  return runQuery(context, sql`${selectOrganisationPlayers(context.account)} ORDER BY search_name`);
}

/** Returns the players in the order of `playerIds`; 404 unless the caller's organisation follows all. */
export async function getOrganisationPlayers(context, playerIds) {
  const players = await runQuery(
    context,
    sql`${selectOrganisationPlayers(context.account)} AND player_id = ANY (${playerIds})`,
  );
  return requirePlayers(players, playerIds);
}

/** Returns the players in the order of `playerIds`, with the caller's `relations`; 404 unless all are visible. */
export async function getPlayersWithRelations(context, playerIds) {
  const players = await runQuery(
    context,
    sql`
      SELECT id, org_id, first_name, media_consent, archived_at, get_player_relations(id) AS relations
      FROM players
      WHERE id = ANY (${playerIds})
    `,
  );
  return requirePlayers(players, playerIds);
}

export async function insertPlayer(
  { account, models, transaction },
  { birth_date, club_coach_id, ...fields },
) {
  const { org_id } = account;
  const { id } = await models.Player.create({ ...fields, org_id }, { transaction });
  await models.PlayerOrganisation.create({ player_id: id, org_id, home_org_id: org_id }, { transaction });
  await models.PlayerProfile.create({ player_id: id, org_id, birth_date, club_coach_id }, { transaction });
  return id;
}

export async function updatePlayer({ models, transaction }, playerId, changes) {
  const { birth_date, club_coach_id, typical_week, ...playerChanges } = changes;
  await models.Player.update(playerChanges, { where: { id: playerId }, transaction });
  await models.PlayerProfile.update(
    { birth_date, club_coach_id, typical_week },
    { where: { player_id: playerId }, transaction },
  );
}

/** Archiving also ends the organisation's plans for the player; see end_player_plans. */
export async function setPlayerArchived(context, playerId, isArchived) {
  await runQuery(context, sql`SELECT set_player_archived(${playerId}, ${isArchived})`);
}

export async function saveMediaConsent(context, playerId, answer) {
  await runQuery(context, sql`SELECT set_media_consent(${playerId}, ${answer})`);
}
