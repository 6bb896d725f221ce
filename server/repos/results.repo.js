import { getSeasonDates } from '@tamis/domain';
import { UniqueConstraintError } from 'sequelize';
import sql, { empty } from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { HttpError, requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateByColumns } from './fragments.js';

const RECENT_FORM_LENGTH = 5;

const SORT_COLUMNS = [sql`date`, sql`round_index`, sql`created_at`, sql`id`];

const SELECT_RESULTS = sql`
  SELECT id, player_id, org_id, author_id, tournament_id, event_name, date, round, round_index,
    opponent_ranking, score, won, created_at,
    (SELECT name FROM organisations WHERE id = match_results.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = match_results.author_id) AS author_name
  FROM match_results
`;

// A range of dates, unlike the season column, bounds the index scans.
function matchSeason(season) {
  if (!season) {
    return empty;
  }
  const { start_date, end_date } = getSeasonDates(season);
  return sql`AND date BETWEEN ${start_date} AND ${end_date}`;
}

export async function getResult(context, resultId) {
  return requireRecord(
    await findRow(context, sql`${SELECT_RESULTS} WHERE id = ${resultId}`),
    `Result ${resultId}`,
  );
}

/** Returns the result after locking it, so that concurrent edits cannot leave `score` and `won` at odds. */
export async function lockResult(context, resultId) {
  await runQuery(context, sql`SELECT FROM match_results WHERE id = ${resultId} FOR NO KEY UPDATE`);
  return getResult(context, resultId);
}

/** Latest first. The dates `from` and `to` are both included. */
export async function listResults(context, { player_id, tournament_id, season, from, to, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_RESULTS}
      WHERE player_id = ${player_id}
      ${matchSeason(season)}
      ${includeIf(tournament_id, sql`AND tournament_id = ${tournament_id}`)}
      ${includeIf(from, sql`AND date >= ${from}`)}
      ${includeIf(to, sql`AND date <= ${to}`)}
      ${paginateByColumns(SORT_COLUMNS, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (result) => [
    result.date,
    result.round_index,
    result.created_at,
    result.id,
  ]);
}

/**
 * Returns the `recent_form` and `best_win` of `season`, or of all results, and the rows of count_results for
 * every season as `counts`. Answers 404 unless the caller reads the player's full record.
 */
export async function getResultSummary(context, { player_id, season }) {
  const summary = await findRow(
    context,
    sql`
      SELECT
        (
          SELECT coalesce(json_agg(counts), '[]')
          FROM (
            SELECT array_agg(date) AS dates, array_agg(ranking) AS rankings
            FROM (
              SELECT date, ranking FROM ranking_entries WHERE player_id = ${player_id} ORDER BY date, created_at, id
            ) AS entry
          ) AS history, count_results(${player_id}, history.dates, history.rankings) AS counts
        ) AS counts,
        to_json(ARRAY(
          SELECT won FROM match_results
          WHERE player_id = ${player_id} ${matchSeason(season)}
          ORDER BY date DESC, round_index DESC, created_at DESC, id DESC
          LIMIT ${RECENT_FORM_LENGTH}
        )) AS recent_form,
        (
          SELECT to_json(win)
          FROM (
            ${SELECT_RESULTS}
            WHERE player_id = ${player_id} AND won AND opponent_ranking IS NOT NULL AND score <> 'WO'
              ${matchSeason(season)}
            ORDER BY opponent_ranking DESC, date DESC
            LIMIT 1
          ) AS win
        ) AS best_win
      FROM player_profiles
      WHERE player_id = ${player_id}
    `,
  );
  return requireRecord(summary, `Player ${player_id}`);
}

export async function insertResult({ account, models, now, transaction }, fields) {
  try {
    const result = await models.MatchResult.create(
      { ...fields, org_id: account.org_id, author_id: account.id, created_at: now },
      { transaction },
    );
    return result.id;
  } catch (error) {
    if (error instanceof UniqueConstraintError) {
      throw new HttpError(403, 'FORBIDDEN', `Result id ${fields.id} belongs to another account`);
    }
    throw error;
  }
}

export async function updateResult({ models, transaction }, resultId, changes) {
  await models.MatchResult.update(changes, { where: { id: resultId }, transaction });
}

export async function deleteResult({ models, transaction }, resultId) {
  await models.MatchResult.destroy({ where: { id: resultId }, transaction });
}
