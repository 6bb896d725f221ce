import { COACHING_ROLES, WEEKDAY_INDEXES } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord, requireRecords } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { matchSearch, paginateBy, selectOtherClubName, WEEKDAY_ORDER } from './fragments.js';

const SELECT_SERIES = sql`
  SELECT series.id, org_id, title, weekday_index,
    to_char(start_time, 'HH24:MI') AS start_time, to_char(end_time, 'HH24:MI') AS end_time,
    start_date, end_date, skipped_ranges, court, coach_id, source_series_id, roster.player_ids, roster.players,
    (SELECT display_name FROM accounts WHERE id = series.coach_id) AS coach_name,
    (SELECT role = ANY (${COACHING_ROLES}) AND status <> 'suspended' FROM accounts WHERE id = series.coach_id)
      IS TRUE AS has_eligible_coach,
    (
      -- With these conditions in WHERE, the planner scans every upcoming session for each series.
      SELECT count(*) FILTER (WHERE starts_at > now() AND cancelled_at IS NULL)::int
      FROM sessions
      WHERE series_id = series.id
    ) AS upcoming_session_count
  FROM session_series AS series
  CROSS JOIN LATERAL (
    SELECT coalesce(json_agg(player.id), '[]') AS player_ids, coalesce(json_agg(player), '[]') AS players
    FROM (
      SELECT players.id, first_name, last_name, photo_key,
        ${selectOtherClubName(sql`players.org_id`, sql`series.org_id`)} AS club_name
      FROM series_players
      JOIN players ON players.id = player_id
      WHERE series_id = series.id
      ORDER BY search_name
    ) AS player
  ) AS roster
`;

// Sorts Monday first, then by start time and start date: "0 17:00 2026-09-07" is Monday at 17:00.
const WEEKLY_SLOT = sql`concat(${WEEKDAY_ORDER}, ' ', to_char(start_time, 'HH24:MI'), ' ', start_date) COLLATE "C"`;

function getWeeklySlot(series) {
  return `${WEEKDAY_INDEXES.indexOf(series.weekday_index)} ${series.start_time} ${series.start_date}`;
}

export async function getSeries(context, seriesId) {
  const series = await findRow(context, sql`${SELECT_SERIES} WHERE series.id = ${seriesId}`);
  return requireRecord(series, `Series ${seriesId}`);
}

/** Answers 404 unless all of `seriesIds` are visible. */
export async function getSeriesList(context, seriesIds) {
  const seriesList = await runQuery(context, sql`${SELECT_SERIES} WHERE series.id = ANY (${seriesIds})`);
  return requireRecords(seriesList, seriesIds, 'Series');
}

export async function listSeries(context, { search, coach_id, from_date, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_SERIES}
      WHERE org_id = ${context.account.org_id}
      ${includeIf(search, sql`AND ${matchSearch(sql`to_search_text(title)`, search)}`)}
      ${includeIf(coach_id, sql`AND coach_id = ${coach_id}`)}
      ${includeIf(from_date, sql`AND end_date >= ${from_date}`)}
      ${paginateBy(WEEKLY_SLOT, sql`series.id`, page)}
    `,
  );
  return createPage(rows, page.limit, (series) => [getWeeklySlot(series), series.id]);
}

/** Returns every series of the caller's organisation that ends on `fromDate` or later. */
export function listSeriesFrom(context, fromDate) {
  return runQuery(
    context,
    sql`${SELECT_SERIES} WHERE org_id = ${context.account.org_id} AND end_date >= ${fromDate}`,
  );
}

/** Returns the new ids, in the order of `seriesList`. */
export async function insertSeriesList({ account, models, transaction }, seriesList) {
  const records = await models.SessionSeries.bulkCreate(
    seriesList.map((series) => ({ ...series, org_id: account.org_id })),
    { returning: false, transaction },
  );
  return records.map((record) => record.id);
}

export async function updateSeries({ models, transaction }, seriesId, changes) {
  await models.SessionSeries.update(changes, { where: { id: seriesId }, transaction });
}

export async function deleteSeriesIfEmpty(context, seriesId) {
  await runQuery(
    context,
    sql`
      DELETE FROM session_series
      WHERE id = ${seriesId} AND NOT EXISTS (SELECT FROM sessions WHERE series_id = ${seriesId})
    `,
  );
}

export async function addSeriesPlayers({ account, models, transaction }, seriesId, playerIds) {
  await models.SeriesPlayer.bulkCreate(
    playerIds.map((playerId) => ({ series_id: seriesId, player_id: playerId, org_id: account.org_id })),
    { ignoreDuplicates: true, transaction },
  );
}

export async function removeSeriesPlayers({ models, transaction }, seriesId, playerIds) {
  await models.SeriesPlayer.destroy({ where: { series_id: seriesId, player_id: playerIds }, transaction });
}

/** Adds each `{ series_id, player_id }` to the series and to its sessions that have not started. */
export async function insertEnrolments(context, enrolments) {
  const enrolmentRows = sql`json_populate_recordset(NULL::series_players, ${JSON.stringify(enrolments)})`;
  await runQuery(
    context,
    sql`
      INSERT INTO series_players (org_id, series_id, player_id)
      SELECT ${context.account.org_id}, series_id, player_id FROM ${enrolmentRows}
    `,
  );
  await runQuery(
    context,
    sql`
      INSERT INTO attendance (session_id, org_id, starts_at, coach_id, player_id)
      SELECT sessions.id, sessions.org_id, starts_at, coach_id, player_id
      FROM ${enrolmentRows} AS enrolment
      JOIN sessions ON sessions.series_id = enrolment.series_id
      WHERE sessions.org_id = ${context.account.org_id} AND starts_at > ${context.now}
      ON CONFLICT (session_id, player_id) DO UPDATE SET is_rostered = true WHERE NOT attendance.is_rostered
    `,
  );
}
