import { COACHING_ROLES } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, includeIf, runQuery } from '../database/query.js';
import { requireRecord, requireRecords } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy, selectOtherClubName } from './fragments.js';

const SELECT_SESSIONS = sql`
  SELECT session.id, session.org_id, series_id, series_date, title, session.starts_at, ends_at, court,
    session.coach_id, cancelled_at, roster.player_ids, roster.players,
    (SELECT name FROM organisations WHERE id = session.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = session.coach_id) AS coach_name
  FROM sessions AS session
  CROSS JOIN LATERAL (
    SELECT coalesce(json_agg(player.id ORDER BY search_name) FILTER (WHERE is_rostered), '[]') AS player_ids,
      coalesce(
        json_agg(
          json_build_object(
            'id', player.id, 'first_name', first_name, 'last_name', last_name, 'photo_key', photo_key,
            'emergency_name', emergency_name, 'emergency_phone', emergency_phone, 'family_key', family_key,
            'media_consent', media_consent, 'club_name', ${selectOtherClubName(sql`player.org_id`, sql`session.org_id`)},
            'status', attendance.status, 'reason', reason, 'source', source, 'updated_at', updated_at
          )
          ORDER BY search_name
        ),
        '[]'
      ) AS players
    FROM attendance
    JOIN players AS player ON player.id = attendance.player_id
    LEFT JOIN attendance_updates ON attendance_updates.id = update_id
    WHERE attendance.session_id = session.id AND is_listed
  ) AS roster
`;

export async function getSession(context, sessionId) {
  const session = await findRow(context, sql`${SELECT_SESSIONS} WHERE session.id = ${sessionId}`);
  return requireRecord(session, `Session ${sessionId}`);
}

/** Returns the sessions in date order; 404 unless all are visible. */
export async function getSessions(context, sessionIds) {
  const sessions = await runQuery(
    context,
    sql`${SELECT_SESSIONS} WHERE session.id = ANY (${sessionIds}) ORDER BY session.starts_at, session.id`,
  );
  return requireRecords(sessions, sessionIds, 'Session');
}

function filterSessions(startColumn, idColumn, { from, to, coach_id, series_id, ...page }) {
  return sql`
    ${includeIf(from, sql`AND ${startColumn} >= ${from}`)}
    ${includeIf(to, sql`AND ${startColumn} < ${to}`)}
    ${includeIf(coach_id, sql`AND session.coach_id = ${coach_id}`)}
    ${includeIf(series_id, sql`AND series_id = ${series_id}`)}
    ${paginateBy(startColumn, idColumn, page)}
  `;
}

// The policies decide what is visible; each branch only gives the planner an index to start from.
function selectSessionPage(account, { player_id, ...filters }) {
  if (player_id) {
    return sql`
      ${SELECT_SESSIONS}
      JOIN attendance AS entry ON entry.session_id = session.id
      WHERE entry.player_id = ${player_id} AND entry.is_listed
      ${filterSessions(sql`entry.starts_at`, sql`entry.session_id`, filters)}
    `;
  }
  if (COACHING_ROLES.includes(account.role)) {
    return sql`
      ${SELECT_SESSIONS}
      WHERE session.org_id = ${account.org_id}
      ${filterSessions(sql`session.starts_at`, sql`session.id`, filters)}
    `;
  }
  return sql`
    ${SELECT_SESSIONS}
    WHERE session.id IN (
      SELECT session_id
      FROM attendance
      WHERE player_id = ANY ((SELECT get_linked_player_ids() || get_group_player_ids())::uuid[])
      ${includeIf(filters.from, sql`AND attendance.starts_at >= ${filters.from}`)}
      ${includeIf(filters.to, sql`AND attendance.starts_at < ${filters.to}`)}
    )
    ${filterSessions(sql`session.starts_at`, sql`session.id`, filters)}
  `;
}

export async function listSessions(context, filters) {
  const rows = await runQuery(context, selectSessionPage(context.account, filters));
  return createPage(rows, filters.limit, (session) => [session.starts_at, session.id]);
}

export function listSeriesSessions(context, seriesId) {
  return runQuery(context, sql`${SELECT_SESSIONS} WHERE series_id = ${seriesId} ORDER BY series_date`);
}

/** Makes other changes to the organisation's sessions and attendance wait for this transaction. */
export async function lockSchedule(context, orgId = context.account.org_id) {
  await runQuery(context, sql`SELECT pg_advisory_xact_lock(hashtext(${orgId}))`);
}

/** Makes `lockSchedule` wait for this transaction in the caller's organisation. */
export async function lockOwnScheduleShared(context) {
  await runQuery(context, sql`SELECT pg_advisory_xact_lock_shared(hashtext(${context.account.org_id}))`);
}

/** Makes `lockSchedule` wait for this transaction in the organisations of `sessionIds`. */
export async function lockSchedulesShared(context, sessionIds) {
  await runQuery(
    context,
    sql`
      SELECT pg_advisory_xact_lock_shared(hashtext(org_id::text))
      FROM (SELECT DISTINCT org_id FROM sessions WHERE id = ANY (${sessionIds}) ORDER BY org_id) AS schedule
    `,
  );
}

export async function insertSessions({ account, models, transaction }, sessions) {
  const records = await models.Session.bulkCreate(
    sessions.map((session) => ({ ...session, org_id: account.org_id })),
    { returning: false, transaction },
  );
  return records.map((record) => record.id);
}

/** Writes the editable fields of each of `sessions`. */
export async function saveSessions(context, sessions) {
  await runQuery(
    context,
    sql`
      UPDATE sessions
      SET series_date = saved.series_date, title = saved.title, starts_at = saved.starts_at,
        ends_at = saved.ends_at, court = saved.court, coach_id = saved.coach_id,
        cancelled_at = saved.cancelled_at
      FROM json_populate_recordset(NULL::sessions, ${JSON.stringify(sessions)}) AS saved
      WHERE sessions.id = saved.id AND sessions.id = ANY (${sessions.map((session) => session.id)})
    `,
  );
}

/** Returns those of `sessions` that have recorded attendance, an attachment or an announcement. */
export async function filterSessionsWithHistory(context, sessions) {
  const sessionIds = sessions.map((session) => session.id);
  const rows = await runQuery(
    context,
    sql`SELECT id FROM unnest(${sessionIds}::uuid[]) AS id WHERE has_session_history(id)`,
  );
  return sessions.filter((session) => rows.some((row) => row.id === session.id));
}

/** Returns the deleted ids. A policy keeps every session that has recorded attendance. */
export async function deleteSessions(context, sessionIds) {
  const sessions = await runQuery(
    context,
    sql`DELETE FROM sessions WHERE id = ANY (${sessionIds}) RETURNING id`,
  );
  return sessions.map((session) => session.id);
}
