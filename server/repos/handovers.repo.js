import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';

// A coach's assignments are their classes that have not ended, their sessions that have not started, and the
// current players whose club coach they are.

function matchSeries(coachId, todayDate) {
  return sql`coach_id = ${coachId} AND end_date >= ${todayDate}`;
}

function matchSessions(coachId, now) {
  return sql`coach_id = ${coachId} AND starts_at > ${now}`;
}

function matchProfiles(coachId) {
  return sql`club_coach_id = ${coachId} AND (SELECT archived_at FROM players WHERE id = player_id) IS NULL`;
}

export function countAssignments(context, coachId, todayDate) {
  return findRow(
    context,
    sql`
      SELECT (SELECT count(*) FROM session_series WHERE ${matchSeries(coachId, todayDate)})::int AS series_count,
        (SELECT count(*) FROM sessions WHERE ${matchSessions(coachId, context.now)} AND cancelled_at IS NULL)::int
          AS session_count,
        (SELECT count(*) FROM player_profiles WHERE ${matchProfiles(coachId)})::int AS player_count
    `,
  );
}

export async function reassignSeries(context, { previousCoachId, coachId }, todayDate) {
  await runQuery(
    context,
    sql`UPDATE session_series SET coach_id = ${coachId} WHERE ${matchSeries(previousCoachId, todayDate)}`,
  );
}

/** Returns the ids of the sessions. Cancelled ones are included, because they can be restored. */
export async function reassignSessions(context, { previousCoachId, coachId }) {
  const sessions = await runQuery(
    context,
    sql`UPDATE sessions SET coach_id = ${coachId} WHERE ${matchSessions(previousCoachId, context.now)} RETURNING id`,
  );
  return sessions.map((session) => session.id);
}

/** Returns `{ id, first_name }` for each player. */
export function reassignPlayers(context, { previousCoachId, coachId }) {
  return runQuery(
    context,
    sql`
      UPDATE player_profiles SET club_coach_id = ${coachId}
      WHERE ${matchProfiles(previousCoachId)}
      RETURNING player_id AS id, (SELECT first_name FROM players WHERE id = player_id)
    `,
  );
}
