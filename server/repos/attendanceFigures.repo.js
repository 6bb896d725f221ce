import {
  getAttendanceRate,
  ONE_OFF_CLASS_ID,
  REPEATED_ABSENCE_MIN_COUNT,
  REPEATED_ABSENCE_MIN_PERCENTAGE,
} from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy, paginateByColumns } from './fragments.js';

// Each `period` is a result of `getPeriod` in organisations.service.js.

const CLASS_ID = sql`coalesce(series_id::text, ${ONE_OFF_CLASS_ID})`;

/** An aggregate: the argument of `getAttendanceRate`. */
export const ATTENDANCE_COUNTS = sql`
  json_build_object(
    'present', count(*) FILTER (WHERE status = 'present'), 'late', count(*) FILTER (WHERE status = 'late'),
    'absent', count(*) FILTER (WHERE status = 'absent'), 'excused', count(*) FILTER (WHERE status = 'excused')
  )
`;

function matchHeldSessions({ account, now }, { starts_at, ends_at }) {
  return sql`
    session.org_id = ${account.org_id} AND cancelled_at IS NULL
    AND session.starts_at >= ${starts_at} AND session.starts_at < ${ends_at} AND session.starts_at <= ${now}
  `;
}

/** One row per player of each session that the caller's organisation has held in `period`. */
export function selectRosterEntries(context, period, classId) {
  return sql`
    SELECT session_id, series_id, ${CLASS_ID} AS class_id, session.title AS session_title, session.starts_at,
      ends_at, session.coach_id, player_id, status, player.archived_at IS NOT NULL AS is_archived
    FROM sessions AS session
    JOIN attendance ON session_id = session.id AND is_listed
    JOIN players AS player ON player.id = player_id
    WHERE ${matchHeldSessions(context, period)} ${includeIf(classId, sql`AND ${CLASS_ID} = ${classId}`)}
  `;
}

function selectMarks(context, period, classId) {
  return sql`
    SELECT * FROM (${selectRosterEntries(context, period, classId)}) AS entry
    WHERE status <> 'expected' AND NOT is_archived
  `;
}

function addAttendanceRate(row) {
  return { ...row, attendance_rate: getAttendanceRate(row.attendance_counts) };
}

/** Returns the attendance of `period` in all, by week, and by class with the lowest rate first. */
export async function getAttendanceFigures(context, period) {
  const { weeks, classes, ...totals } = await findRow(
    context,
    sql`
      WITH mark AS (${selectMarks(context, period)}),
      week AS (
        SELECT date_trunc('week', starts_at AT TIME ZONE ${period.time_zone})::date AS start_date,
          ${ATTENDANCE_COUNTS} AS attendance_counts
        FROM mark
        GROUP BY start_date
      ),
      class AS (
        SELECT class_id AS id, title, weekday_index, to_char(start_time, 'HH24:MI') AS start_time,
          to_char(end_time, 'HH24:MI') AS end_time, attendance_counts
        FROM (
          SELECT class_id, series_id, ${ATTENDANCE_COUNTS} AS attendance_counts
          FROM mark
          GROUP BY class_id, series_id
        ) AS total
        LEFT JOIN session_series AS series ON series.id = series_id
      )
      SELECT count(DISTINCT session_id)::int AS session_count, ${ATTENDANCE_COUNTS} AS attendance_counts,
        (SELECT coalesce(json_agg(week ORDER BY start_date), '[]') FROM week) AS weeks,
        (SELECT coalesce(json_agg(class ORDER BY title, id), '[]') FROM class) AS classes
      FROM mark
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

function selectPlayerTotals(context, period, { class_id, has_repeated_absences }) {
  const missedCount = sql`count(*) FILTER (WHERE status IN ('absent', 'excused'))`;
  const hasRepeatedAbsences = sql`
    ${missedCount} >= ${REPEATED_ABSENCE_MIN_COUNT}
    AND 100 * ${missedCount} >= ${REPEATED_ABSENCE_MIN_PERCENTAGE} * count(*)
  `;
  return sql`
    SELECT player_id, ${ATTENDANCE_COUNTS} AS attendance_counts, ${missedCount}::int AS missed_count
    FROM (${selectMarks(context, period, class_id)}) AS mark
    GROUP BY player_id
    ${includeIf(has_repeated_absences !== undefined, sql`HAVING (${hasRepeatedAbsences}) = ${has_repeated_absences}`)}
  `;
}

/** Lists the players who have a mark in `period`, by descending `missed_count`. */
export async function listPlayerAttendance(context, period, { class_id, has_repeated_absences, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, org_id, first_name, last_name, search_name, photo_key, attendance_counts, missed_count,
        (SELECT name FROM organisations WHERE id = players.org_id) AS organisation_name
      FROM (${selectPlayerTotals(context, period, { class_id, has_repeated_absences })}) AS total
      JOIN players ON id = player_id
      WHERE true
      ${paginateByColumns([sql`-missed_count::bigint`, sql`search_name`, sql`id`], page)}
    `,
  );
  const players = rows.map(addAttendanceRate);
  return createPage(players, page.limit, (player) => [-player.missed_count, player.search_name, player.id]);
}

export async function countRepeatedlyAbsentPlayers(context, period) {
  const totals = selectPlayerTotals(context, period, { has_repeated_absences: true });
  const { count } = await findRow(context, sql`SELECT count(*)::int FROM (${totals}) AS total`);
  return count;
}

// A family's report is not a roll call, and a roster that is all excused needs none.
function matchUnmarkedSessions(context, period) {
  return sql`
    ${matchHeldSessions(context, period)} AND ends_at <= ${context.now}
    AND EXISTS (
      SELECT FROM attendance
      JOIN players ON players.id = player_id
      WHERE session_id = session.id AND is_rostered AND status = 'expected' AND archived_at IS NULL
    )
    AND NOT EXISTS (
      SELECT FROM attendance
      JOIN attendance_updates ON attendance_updates.id = update_id
      WHERE attendance.session_id = session.id AND source = 'staff'
    )
  `;
}

export async function listUnmarkedSessions(context, period, page) {
  const rows = await runQuery(
    context,
    sql`
      SELECT id, title, starts_at, ends_at, court,
        (SELECT display_name FROM accounts WHERE id = session.coach_id) AS coach_name
      FROM sessions AS session
      WHERE ${matchUnmarkedSessions(context, period)}
      ${paginateBy(sql`starts_at`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (session) => [session.starts_at, session.id]);
}

export async function countUnmarkedSessions(context, period) {
  const { count } = await findRow(
    context,
    sql`SELECT count(*)::int FROM sessions AS session WHERE ${matchUnmarkedSessions(context, period)}`,
  );
  return count;
}
