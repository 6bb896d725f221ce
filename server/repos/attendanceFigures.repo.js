import {
  getAttendanceRate,
  ONE_OFF_CLASS_ID,
  REPEATED_ABSENCE_MIN_COUNT,
  REPEATED_ABSENCE_MIN_PERCENTAGE,
} from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { createPage, createPageByName } from '../utils/pagination.js';
import { paginateBy, paginateByColumns, selectArchivedPlayerIds } from './fragments.js';

// Each `period` is a result of `getPeriod` in organisations.service.js.

const CLASS_ID = sql`coalesce(series_id::text, ${ONE_OFF_CLASS_ID})`;

export const STATUS_COUNTS = sql`
  count(*) FILTER (WHERE status = 'present')::int AS present, count(*) FILTER (WHERE status = 'late')::int AS late,
  count(*) FILTER (WHERE status = 'absent')::int AS absent, count(*) FILTER (WHERE status = 'excused')::int AS excused
`;

const STATUS_SUMS = sql`
  coalesce(sum(present), 0)::int AS present, coalesce(sum(late), 0)::int AS late,
  coalesce(sum(absent), 0)::int AS absent, coalesce(sum(excused), 0)::int AS excused
`;

// These three read the columns of `STATUS_COUNTS`.
const MARK_COUNT = sql`(present + late + absent + excused)`;
const MISSED_COUNT = sql`(absent + excused)`;
const HAS_REPEATED_ABSENCES = sql`(
  ${MISSED_COUNT} >= ${REPEATED_ABSENCE_MIN_COUNT}
  AND 100 * ${MISSED_COUNT} >= ${REPEATED_ABSENCE_MIN_PERCENTAGE} * ${MARK_COUNT}
)`;

const IS_EXPECTED = sql`is_rostered AND status = 'expected'`;

/** Matches the rows of sessions or attendance that are the caller's organisation's and started in `period`. */
function matchPeriod({ account, now }, { starts_at, ends_at }) {
  return sql`
    org_id = ${account.org_id} AND starts_at >= ${starts_at} AND starts_at < ${ends_at} AND starts_at <= ${now}
  `;
}

/** The sessions that the caller's organisation has held in `period`. */
export function selectHeldSessions(context, period, classId) {
  return sql`
    SELECT * FROM sessions
    WHERE ${matchPeriod(context, period)} AND cancelled_at IS NULL
    ${includeIf(classId, sql`AND ${CLASS_ID} = ${classId}`)}
  `;
}

/** The attendance rows of those sessions, except those of archived players. */
function selectEntries(context, period, classId) {
  return sql`
    SELECT session_id, player_id, status, is_rostered
    FROM attendance
    WHERE ${matchPeriod(context, period)} AND player_id NOT IN (${selectArchivedPlayerIds(context.account.org_id)})
      -- IS TRUE keeps this a filter on one range of the index; a join would search it once per session.
      AND (session_id IN (SELECT id FROM (${selectHeldSessions(context, period, classId)}) AS session)) IS TRUE
  `;
}

/**
 * The ended sessions without a staff mark; a family's report is not a roll call. `sessionIdQuery` selects the
 * sessions in which a player is still expected, since a roster that is all excused needs none.
 */
function selectUnmarkedSessions({ now }, sessionIdQuery) {
  return sql`
    SELECT * FROM sessions AS session
    WHERE id = ANY (ARRAY(${sessionIdQuery})) AND ends_at <= ${now}
      AND NOT EXISTS (
        SELECT FROM attendance
        JOIN attendance_updates ON attendance_updates.id = update_id
        WHERE attendance.session_id = session.id AND source = 'staff'
      )
  `;
}

/** `STATUS_COUNTS` as JSON, for the attendance rows that match `condition` and whose session is not cancelled. */
export function selectAttendanceCounts(condition) {
  return sql`(
    SELECT to_json(counts)
    FROM (
      SELECT ${STATUS_COUNTS}
      FROM attendance
      JOIN sessions ON sessions.id = session_id AND cancelled_at IS NULL
      WHERE ${condition}
    ) AS counts
  )`;
}

/** Replaces the columns of `STATUS_COUNTS` with `attendance_counts` and `attendance_rate`. */
export function addAttendanceRate({ present, late, absent, excused, ...row }) {
  const attendance_counts = { present, late, absent, excused };
  return { attendance_counts, attendance_rate: getAttendanceRate(attendance_counts), ...row };
}

/**
 * Returns the attendance of `period` in all, by week, and by class with the lowest rate first, with
 * `repeatedly_absent_count` and `unmarked_session_count`.
 */
export async function getAttendanceFigures(context, period) {
  const unmarkedSessions = selectUnmarkedSessions(
    context,
    sql`SELECT session_id FROM total WHERE has_expected_player`,
  );
  const { weeks, classes, ...totals } = await findRow(
    context,
    sql`
      -- One row per session, with a null player_id, and one per player, with a null session_id.
      WITH total AS (
        SELECT session_id, player_id, ${STATUS_COUNTS}, bool_or(${IS_EXPECTED}) AS has_expected_player
        FROM (${selectEntries(context, period)}) AS entry
        GROUP BY GROUPING SETS (session_id, player_id)
      ),
      session_total AS (
        SELECT series_id, starts_at, present, late, absent, excused
        FROM total
        JOIN sessions ON id = session_id
        WHERE ${MARK_COUNT} > 0
      ),
      week AS (
        SELECT date_trunc('week', starts_at AT TIME ZONE ${period.time_zone})::date AS start_date, ${STATUS_SUMS}
        FROM session_total
        GROUP BY start_date
      ),
      class AS (
        SELECT ${CLASS_ID} AS id, title, weekday_index, to_char(start_time, 'HH24:MI') AS start_time,
          to_char(end_time, 'HH24:MI') AS end_time, present, late, absent, excused
        FROM (SELECT series_id, ${STATUS_SUMS} FROM session_total GROUP BY series_id) AS class_total
        LEFT JOIN session_series AS series ON series.id = series_id
      ),
      absent_player AS (SELECT FROM total WHERE player_id IS NOT NULL AND ${HAS_REPEATED_ABSENCES})
      SELECT count(*)::int AS session_count, ${STATUS_SUMS},
        (SELECT coalesce(json_agg(week ORDER BY start_date), '[]') FROM week) AS weeks,
        (SELECT coalesce(json_agg(class ORDER BY title, id), '[]') FROM class) AS classes,
        (SELECT count(*)::int FROM absent_player) AS repeatedly_absent_count,
        (SELECT count(*)::int FROM (${unmarkedSessions}) AS session) AS unmarked_session_count
      FROM session_total
    `,
  );
  return {
    ...addAttendanceRate(totals),
    weeks: weeks.map(addAttendanceRate),
    classes: classes
      .map(addAttendanceRate)
      .sort((first, second) => first.attendance_rate - second.attendance_rate),
  };
}

/** Lists the players who have a mark in `period`, by descending `missed_count`. */
export async function listPlayerAttendance(context, period, { class_id, has_repeated_absences, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, org_id, first_name, last_name, search_name, photo_key, present, late, absent, excused,
        ${MISSED_COUNT} AS missed_count, (SELECT name FROM organisations WHERE id = players.org_id) AS organisation_name
      FROM (
        SELECT player_id, ${STATUS_COUNTS}
        FROM (${selectEntries(context, period, class_id)}) AS entry
        WHERE status <> 'expected'
        GROUP BY player_id
      ) AS total
      JOIN players ON id = player_id
      WHERE true
      ${includeIf(has_repeated_absences !== undefined, sql`AND ${HAS_REPEATED_ABSENCES} = ${has_repeated_absences}`)}
      ${paginateByColumns([sql`-${MISSED_COUNT}::bigint`, sql`search_name`, sql`id`], page)}
    `,
  );
  const players = rows.map(addAttendanceRate);
  return createPageByName(players, page.limit, (player) => [
    -player.missed_count,
    player.search_name,
    player.id,
  ]);
}

export async function listUnmarkedSessions(context, period, page) {
  const sessionIdQuery = sql`SELECT session_id FROM (${selectEntries(context, period)}) AS entry WHERE ${IS_EXPECTED}`;
  const rows = await runQuery(
    context,
    sql`
      SELECT id, title, starts_at, ends_at, court,
        (SELECT display_name FROM accounts WHERE id = session.coach_id) AS coach_name
      FROM (${selectUnmarkedSessions(context, sessionIdQuery)}) AS session
      WHERE true
      ${paginateBy(sql`starts_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (session) => [session.starts_at, session.id]);
}
