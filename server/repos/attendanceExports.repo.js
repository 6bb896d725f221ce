import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';
import { addAttendanceRate, selectHeldSessions, STATUS_COUNTS } from './attendanceFigures.repo.js';
import { WEEKDAY_ORDER } from './fragments.js';

const CLASS_AND_PLAYER_COLUMNS = sql`
  series.title AS class_title, weekday_index, to_char(series.start_time, 'HH24:MI') AS class_start_time,
  last_name, first_name, archived_at IS NOT NULL AS is_archived,
  (SELECT name FROM organisations WHERE id = player.org_id) AS club_name
`;

const CLASS_AND_PLAYER_JOINS = sql`
  JOIN players AS player ON player.id = player_id
  LEFT JOIN session_series AS series ON series.id = series_id
`;

const PLAYER_ORDER = sql`to_search_text(last_name), player.search_name, player.id`;

/** One row per player of each session that the caller's organisation has held in `period`. */
function selectRosterEntries(context, period, classId) {
  return sql`
    SELECT session_id, series_id, title AS session_title, session.starts_at, ends_at, session.coach_id,
      player_id, status
    FROM (${selectHeldSessions(context, period, classId)}) AS session
    JOIN attendance ON session_id = session.id AND is_listed
  `;
}

/** Lists each player's attendance in each class. */
export async function listClassTotals(context, period, classId) {
  const rows = await runQuery(
    context,
    sql`
      SELECT ${CLASS_AND_PLAYER_COLUMNS}, present, late, absent, excused, unmarked_count
      FROM (
        SELECT series_id, player_id, ${STATUS_COUNTS},
          count(*) FILTER (WHERE status = 'expected')::int AS unmarked_count
        FROM (${selectRosterEntries(context, period, classId)}) AS entry
        GROUP BY series_id, player_id
      ) AS total
      ${CLASS_AND_PLAYER_JOINS}
      ORDER BY ${WEEKDAY_ORDER}, series.start_time, series.id, ${PLAYER_ORDER}
    `,
  );
  return rows.map(addAttendanceRate);
}

/** Lists each player's status at each session, with its `date` and times in `period.time_zone`. */
export function listRosterEntries(context, period, classId) {
  const { time_zone } = period;
  return runQuery(
    context,
    sql`
      SELECT ${CLASS_AND_PLAYER_COLUMNS}, session_title, status,
        to_char(starts_at AT TIME ZONE ${time_zone}, 'DD/MM/YYYY') AS date,
        to_char(starts_at AT TIME ZONE ${time_zone}, 'HH24:MI') AS start_time,
        to_char(ends_at AT TIME ZONE ${time_zone}, 'HH24:MI') AS end_time,
        (SELECT display_name FROM accounts WHERE id = entry.coach_id) AS coach_name
      FROM (${selectRosterEntries(context, period, classId)}) AS entry
      ${CLASS_AND_PLAYER_JOINS}
      ORDER BY starts_at, session_id, ${PLAYER_ORDER}
    `,
  );
}
