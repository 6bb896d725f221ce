import { ACTIVE_PROGRAMME_STATUSES } from '@tamis/domain';
import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';
import { matchAssignedPlayer, matchLinkedPlayer } from './fragments.js';

// Each audience selects the ids of its events, with the `first_names` that their titles show.

const MAX_ROW_COUNT = 2000;

const IS_OWN_CHILD = matchLinkedPlayer(sql`player_id`);

function selectFamilySessions({ from, to }) {
  return sql`
    SELECT session_id AS id, array_agg(first_name ORDER BY search_name) AS first_names
    FROM attendance
    JOIN players ON players.id = player_id
    WHERE ${IS_OWN_CHILD} AND is_rostered AND starts_at BETWEEN ${from} AND ${to}
    GROUP BY session_id
  `;
}

function selectStaffSessions(account, { from, to }) {
  return sql`
    SELECT id, '{}'::text[] AS first_names
    FROM sessions
    WHERE coach_id = ${account.id} AND starts_at BETWEEN ${from} AND ${to}
  `;
}

/** Lists the sessions that start between the instants `period.from` and `period.to`. */
export function listSessions(context, audience, period) {
  const events =
    audience === 'family' ? selectFamilySessions(period) : selectStaffSessions(context.account, period);
  return runQuery(
    context,
    sql`
      SELECT id, title, starts_at, ends_at, court, cancelled_at IS NOT NULL AS is_cancelled, first_names,
        (SELECT name FROM organisations WHERE organisations.id = org_id) AS organisation_name
      FROM (${events}) AS event
      JOIN sessions USING (id)
      ORDER BY starts_at, id
      LIMIT ${MAX_ROW_COUNT}
    `,
  );
}

// DISTINCT, because several organisations can plan the same tournament for a player.
function selectActiveEntries(condition, { from, to }) {
  return sql`
    SELECT DISTINCT tournament_id, player_id
    FROM programme_entries
    WHERE ${condition} AND status = ANY (${ACTIVE_PROGRAMME_STATUSES})
      AND end_date >= ${from}::timestamptz AND start_date <= ${to}::timestamptz
  `;
}

function selectFamilyTournaments(period) {
  return sql`
    SELECT tournament_id AS id, array_agg(first_name ORDER BY search_name) AS first_names
    FROM (${selectActiveEntries(IS_OWN_CHILD, period)}) AS entry
    JOIN players ON players.id = player_id
    GROUP BY tournament_id
  `;
}

function selectStaffTournaments(account, period) {
  const isAssigned = matchAssignedPlayer(sql`player_id`);
  const isCalledUp = sql`
    (tournament_id, player_id) IN (SELECT tournament_id, player_id FROM call_ups WHERE author_id = ${account.id})
  `;
  return sql`
    SELECT DISTINCT tournament_id AS id, '{}'::text[] AS first_names
    FROM (${selectActiveEntries(isAssigned, period)} UNION ALL ${selectActiveEntries(isCalledUp, period)}) AS entry
  `;
}

/** Lists the planned tournaments that overlap `period`. */
export function listTournaments(context, audience, period) {
  const events =
    audience === 'family' ? selectFamilyTournaments(period) : selectStaffTournaments(context.account, period);
  return runQuery(
    context,
    sql`
      SELECT id, name, start_date, end_date, location, is_cancelled, first_names
      FROM (${events}) AS event
      JOIN tournaments USING (id)
      ORDER BY start_date, id
      LIMIT ${MAX_ROW_COUNT}
    `,
  );
}
