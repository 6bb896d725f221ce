import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';
import { createPageByName } from '../utils/pagination.js';
import { matchLinkedPlayer, paginateBy } from './fragments.js';

// The distinct (session_id, player_id) pairs of `rows`, as a table to join.
function selectKeys(rows) {
  return sql`(
    SELECT DISTINCT session_id, player_id
    FROM unnest(${rows.map((row) => row.session_id)}::uuid[], ${rows.map((row) => row.player_id)}::uuid[])
      AS pair (session_id, player_id)
  )`;
}

export async function listAttendance(context, { session_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT attendance.session_id, attendance.player_id, attendance.status,
        reason, source, reported_by, updated_at, client_version,
        first_name, last_name, search_name, emergency_name, emergency_phone
      FROM attendance
      JOIN players ON players.id = attendance.player_id
      LEFT JOIN attendance_updates ON attendance_updates.id = update_id
      WHERE attendance.session_id = ${session_id} AND is_listed
      ${paginateBy(sql`search_name`, sql`attendance.player_id`, page)}
    `,
  );
  return createPageByName(rows, page.limit, (row) => [row.search_name, row.player_id]);
}

/** Locks and returns the rows that `updates` target and that the caller may write. */
export function lockAttendanceRows(context, updates) {
  return runQuery(
    context,
    sql`
      SELECT session_id, player_id, attendance.org_id, is_rostered, attendance.starts_at,
        attendance.coach_id, cancelled_at, first_name,
        ${matchLinkedPlayer(sql`player_id`)} AS is_own_child
      FROM ${selectKeys(updates)} AS target
      JOIN attendance USING (session_id, player_id)
      JOIN sessions ON sessions.id = session_id
      JOIN players ON players.id = player_id
      WHERE is_listed
      ORDER BY attendance.starts_at, session_id, player_id
      FOR NO KEY UPDATE OF attendance
    `,
  );
}

/** Lists the stored updates that have the `session_id` and `player_id` of one of `rows`. */
export function listUpdates(context, rows) {
  return runQuery(
    context,
    sql`
      SELECT id, session_id, player_id, source, status, reason, reported_by, updated_at, client_version
      FROM ${selectKeys(rows)} AS target
      JOIN attendance_updates USING (session_id, player_id)
    `,
  );
}

/** Returns the inserted updates; one whose `id` is already stored is skipped. */
export function insertUpdates(context, updates) {
  return runQuery(
    context,
    sql`
      INSERT INTO attendance_updates
      SELECT * FROM json_populate_recordset(NULL::attendance_updates, ${JSON.stringify(updates)})
      ON CONFLICT DO NOTHING
      RETURNING id, session_id, player_id, source, status, reason, reported_by, updated_at, client_version
    `,
  );
}

export async function saveStatuses(context, rows) {
  await runQuery(
    context,
    sql`
      UPDATE attendance
      SET status = saved.status, update_id = saved.update_id
      FROM unnest(
        ${rows.map((row) => row.session_id)}::uuid[],
        ${rows.map((row) => row.player_id)}::uuid[],
        ${rows.map((row) => row.status)}::text[],
        ${rows.map((row) => row.update_id)}::uuid[]
      ) AS saved (session_id, player_id, status, update_id)
      WHERE attendance.session_id = saved.session_id AND attendance.player_id = saved.player_id
    `,
  );
}

export async function addToRosters(context, sessionIds, playerIds) {
  await runQuery(
    context,
    sql`
      INSERT INTO attendance (session_id, org_id, starts_at, coach_id, player_id)
      SELECT id, org_id, starts_at, coach_id, unnest(${playerIds}::uuid[])
      FROM sessions
      WHERE id = ANY (${sessionIds})
      ON CONFLICT (session_id, player_id) DO UPDATE SET is_rostered = true WHERE NOT attendance.is_rostered
    `,
  );
}

/** Keeps the rows that have recorded attendance. */
export async function removeFromRosters(context, sessionIds, playerIds) {
  const isTarget = sql`session_id = ANY (${sessionIds}) AND player_id = ANY (${playerIds})`;
  await runQuery(context, sql`DELETE FROM attendance WHERE ${isTarget} AND status = 'expected'`);
  await runQuery(context, sql`UPDATE attendance SET is_rostered = false WHERE ${isTarget}`);
}
