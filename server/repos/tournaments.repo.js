import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { matchSearch, paginateBy } from './fragments.js';

const MAX_CLASSIFICATION_COUNT = 30;

const TOURNAMENT_COLUMNS = sql`
  id, org_id, name, start_date, end_date, category, level, location, is_cancelled,
  (SELECT name FROM organisations WHERE id = tournaments.org_id) AS organisation_name,
  archived_at IS NULL AND org_id = ANY ((SELECT get_catalogue_org_ids())::uuid[]) AS is_in_catalogue
`;

/** The tournament whose id is in `idColumn`, as JSON. */
export function selectTournament(idColumn) {
  return sql`(
    SELECT to_json(tournament) FROM (SELECT ${TOURNAMENT_COLUMNS} FROM tournaments WHERE id = ${idColumn}) AS tournament
  )`;
}

export async function getTournament(context, tournamentId) {
  const tournament = await findRow(
    context,
    sql`SELECT ${TOURNAMENT_COLUMNS} FROM tournaments WHERE id = ${tournamentId}`,
  );
  return requireRecord(tournament, `Tournament ${tournamentId}`);
}

// The locks are advisory, because a row lock needs the right to update the row.

/** Returns the tournament once no other transaction is changing it or adding a record to it. */
export async function lockTournamentForUpdate(context, tournamentId) {
  await runQuery(
    context,
    sql`SELECT pg_advisory_xact_lock(hashtext('tournament'), hashtext(${tournamentId}))`,
  );
  return getTournament(context, tournamentId);
}

/** Returns the tournament, which then stays unchanged until the commit. */
export async function lockTournamentForShare(context, tournamentId) {
  await runQuery(
    context,
    sql`SELECT pg_advisory_xact_lock_shared(hashtext('tournament'), hashtext(${tournamentId}))`,
  );
  return getTournament(context, tournamentId);
}

/** Lists the catalogue's tournaments that have at least one day between `from` and `to`. */
export async function listTournaments(context, { search, from, to, category, level, ...page }) {
  const pagination = paginateBy(sql`start_date`, sql`id`, page);
  // One page is read from each organisation's part of the index, so no whole catalogue is sorted.
  const rows = await runQuery(
    context,
    sql`
      SELECT ${TOURNAMENT_COLUMNS}
      FROM unnest(get_catalogue_org_ids()) AS catalogue_org_id, LATERAL (
        SELECT * FROM tournaments
        WHERE org_id = catalogue_org_id AND archived_at IS NULL
        ${includeIf(search, sql`AND ${matchSearch(sql`search_text`, search)}`)}
        ${includeIf(from, sql`AND end_date >= ${from}`)}
        ${includeIf(to, sql`AND start_date <= ${to}`)}
        ${includeIf(category, sql`AND lower(category) = lower(${category})`)}
        ${includeIf(level, sql`AND lower(level) = lower(${level})`)}
        ${pagination}
      ) AS tournaments
      WHERE true ${pagination}
    `,
  );
  return createPage(rows, page.limit, (tournament) => [tournament.start_date, tournament.id]);
}

function selectFrequentValues(column) {
  return sql`to_json(ARRAY(
    SELECT min(${column}) FROM classifications
    GROUP BY lower(${column})
    ORDER BY sum(tournament_count) DESC, lower(${column})
    LIMIT ${MAX_CLASSIFICATION_COUNT}
  ))`;
}

/** Returns the `categories` and `levels` that occur in the catalogue, the most frequent first. */
export function getClassifications(context) {
  return findRow(
    context,
    sql`
      WITH classifications AS (
        SELECT category, level, count(*) AS tournament_count
        FROM tournaments
        WHERE org_id = ANY ((SELECT get_catalogue_org_ids())::uuid[]) AND archived_at IS NULL
        GROUP BY category, level
      )
      SELECT ${selectFrequentValues(sql`category`)} AS categories, ${selectFrequentValues(sql`level`)} AS levels
    `,
  );
}

/** Tells whether any programme, call-up or result refers to a tournament that the caller manages. */
export async function isTournamentInUse(context, tournamentId) {
  const { is_in_use } = await findRow(
    context,
    sql`SELECT is_tournament_in_use(${tournamentId}) AS is_in_use`,
  );
  return is_in_use;
}

/** For a job: returns the players of every organisation who are expected at the tournament, or asked. */
export function listConcernedPlayers(context, tournamentId) {
  return runQuery(
    context,
    sql`
      SELECT id, org_id, first_name,
        to_json(ARRAY(SELECT account_id FROM family_links WHERE player_id = players.id)) AS guardian_ids
      FROM players
      WHERE archived_at IS NULL AND id IN (
        SELECT player_id FROM programme_entries WHERE tournament_id = ${tournamentId} AND status <> 'withdrawn'
        UNION
        SELECT player_id
        FROM call_ups AS call_up
        LEFT JOIN programme_entries AS entry USING (tournament_id, player_id, org_id)
        WHERE tournament_id = ${tournamentId}
          AND (deadline > ${context.now} OR (call_up.status = 'accepted' AND entry.id IS NULL))
      )
    `,
  );
}

export async function insertTournament({ account, models, transaction }, fields) {
  const tournament = await models.Tournament.create({ ...fields, org_id: account.org_id }, { transaction });
  return tournament.id;
}

export async function updateTournament({ models, transaction }, tournamentId, changes) {
  await models.Tournament.update(changes, { where: { id: tournamentId }, transaction });
}

export async function deleteTournament({ models, transaction }, tournamentId) {
  await models.Tournament.destroy({ where: { id: tournamentId }, transaction });
}
