import { UniqueConstraintError } from 'sequelize';
import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { HttpError, requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateByColumns } from './fragments.js';

const SORT_COLUMNS = [sql`date`, sql`created_at`, sql`id`];

const SELECT_ENTRIES = sql`
  SELECT id, player_id, org_id, author_id, date, ranking, points, created_at,
    (SELECT name FROM organisations WHERE id = ranking_entries.org_id) AS organisation_name
  FROM ranking_entries
`;

/** A subquery for the latest ranking that the caller reads about the player in `playerIdColumn`. */
export function selectCurrentRanking(playerIdColumn) {
  return sql`(
    SELECT ranking FROM ranking_entries AS entry
    WHERE entry.player_id = ${playerIdColumn}
    ORDER BY entry.date DESC, entry.created_at DESC, entry.id DESC
    LIMIT 1
  )`;
}

export async function getRankingEntry(context, entryId) {
  const entry = await findRow(context, sql`${SELECT_ENTRIES} WHERE id = ${entryId}`);
  return requireRecord(entry, `Ranking entry ${entryId}`);
}

/** Latest first. */
export async function listRankingEntries(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_ENTRIES}
      WHERE player_id = ${player_id}
      ${paginateByColumns(SORT_COLUMNS, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (entry) => [entry.date, entry.created_at, entry.id]);
}

function translateDateConflict(error, date) {
  return error instanceof UniqueConstraintError
    ? new HttpError(409, 'RANKING_DATE_TAKEN', `The player already has a ranking entry dated ${date}`)
    : error;
}

export async function insertRankingEntry({ account, models, now, transaction }, fields) {
  try {
    const entry = await models.RankingEntry.create(
      { ...fields, org_id: account.org_id, author_id: account.id, created_at: now },
      { transaction },
    );
    return entry.id;
  } catch (error) {
    throw translateDateConflict(error, fields.date);
  }
}

export async function updateRankingEntry({ models, transaction }, entryId, changes) {
  try {
    await models.RankingEntry.update(changes, { where: { id: entryId }, transaction });
  } catch (error) {
    throw translateDateConflict(error, changes.date);
  }
}

export async function deleteRankingEntry({ models, transaction }, entryId) {
  await models.RankingEntry.destroy({ where: { id: entryId }, transaction });
}
