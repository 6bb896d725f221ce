import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';
import { selectPlayerSummary } from './players.repo.js';
import { selectTournament } from './tournaments.repo.js';

/**
 * The `{ id, name }` of each other tournament in the programme of `playerIdColumn` that shares a day with the
 * row `period`, which has `tournament_id`, `start_date` and `end_date`.
 */
export function selectOverlappingTournaments(playerIdColumn, period) {
  return sql`(
    SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY start_date, name), '[]')
    FROM tournaments
    WHERE NOT is_cancelled AND id = ANY (ARRAY(
      SELECT tournament_id FROM programme_entries AS other
      WHERE other.player_id = ${playerIdColumn} AND other.tournament_id <> ${period}.tournament_id
        AND other.start_date <= ${period}.end_date AND other.end_date >= ${period}.start_date
        AND other.status <> 'withdrawn'
    ))
  )`;
}

const ENTRY_COLUMNS = sql`
  id, player_id, org_id, tournament_id, status,
  (SELECT name FROM organisations WHERE id = entry.org_id) AS organisation_name,
  ${selectPlayerSummary(sql`entry.player_id`)} AS player,
  ${selectTournament(sql`entry.tournament_id`)} AS tournament,
  ${selectOverlappingTournaments(sql`entry.player_id`, sql`entry`)} AS overlapping_tournaments
`;

export async function getEntry(context, entryId) {
  const entry = await findRow(
    context,
    sql`SELECT ${ENTRY_COLUMNS} FROM programme_entries AS entry WHERE id = ${entryId}`,
  );
  return requireRecord(entry, `Programme entry ${entryId}`);
}

/** Returns the entries of the caller's organisation, in the order of `player_ids`. */
export function getOwnEntries(context, { tournament_id, player_ids }) {
  return runQuery(
    context,
    sql`
      SELECT ${ENTRY_COLUMNS}
      FROM programme_entries AS entry
      WHERE tournament_id = ${tournament_id} AND player_id = ANY (${player_ids}) AND org_id = ${context.account.org_id}
      ORDER BY array_position(${player_ids}, player_id)
    `,
  );
}

/** Lists the entries whose tournament has at least one day between `from` and `to`. */
export async function listEntries(context, { player_id, tournament_id, from, to, ...page }) {
  // A league's tournament has entries in hundreds of clubs, which the policy would refuse one by one.
  const playerCondition = player_id
    ? sql`player_id = ${player_id}`
    : sql`player_id = ANY (ARRAY(SELECT player_id FROM player_organisations WHERE org_id = ${context.account.org_id}))`;
  const rows = await runQuery(
    context,
    sql`
      SELECT ${ENTRY_COLUMNS}
      FROM programme_entries AS entry
      WHERE ${playerCondition}
      ${includeIf(tournament_id, sql`AND tournament_id = ${tournament_id}`)}
      ${includeIf(from, sql`AND end_date >= ${from}`)}
      ${includeIf(to, sql`AND start_date <= ${to}`)}
      ${paginateBy(sql`start_date`, sql`id`, page)}
    `,
  );
  return createPage(rows, page.limit, (entry) => [entry.tournament.start_date, entry.id]);
}

/** Returns the ids of the entries that it created or changed. An entered player never goes back to planned. */
export async function upsertEntries(context, { id, start_date, end_date }, { player_ids, status }) {
  const rows = await runQuery(
    context,
    sql`
      INSERT INTO programme_entries AS entry (player_id, org_id, tournament_id, start_date, end_date, status)
      SELECT player_id, ${context.account.org_id}, ${id}, ${start_date}, ${end_date}, ${status}
      FROM unnest(${player_ids}::uuid[]) AS player_id
      ORDER BY player_id
      ON CONFLICT (tournament_id, player_id, org_id)
        DO UPDATE SET status = excluded.status WHERE entry.status NOT IN (excluded.status, 'entered')
      RETURNING id
    `,
  );
  return rows.map((row) => row.id);
}

export async function updateEntryStatus(context, entryId, status) {
  await runQuery(context, sql`UPDATE programme_entries SET status = ${status} WHERE id = ${entryId}`);
}

export async function deleteEntry(context, entryId) {
  await runQuery(context, sql`DELETE FROM programme_entries WHERE id = ${entryId}`);
}
