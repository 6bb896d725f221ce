import { getCallUpStatus } from '@tamis/domain';
import sql from 'sql-template-tag';
import { includeIf, runQuery } from '../database/query.js';
import { requireRecords } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { matchLinkedPlayer, paginateBy } from './fragments.js';
import { selectPlayerSummary } from './players.repo.js';
import { selectOverlappingTournaments } from './programme.repo.js';
import { selectTournament } from './tournaments.repo.js';

const SELECT_CALL_UPS = sql`
  SELECT id, player_id, org_id, author_id, tournament_id, deadline, note, status, answered_by, answered_at, created_at,
    (SELECT name FROM organisations WHERE id = call_up.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = call_up.author_id) AS author_name,
    (SELECT role FROM accounts WHERE id = call_up.author_id) AS author_role,
    (SELECT display_name FROM accounts WHERE id = call_up.answered_by) AS guardian_name,
    ${selectPlayerSummary(sql`call_up.player_id`)} AS player,
    ${selectTournament(sql`call_up.tournament_id`)} AS tournament,
    (
      SELECT ${selectOverlappingTournaments(sql`call_up.player_id`, sql`period`)}
      FROM (SELECT id AS tournament_id, start_date, end_date FROM tournaments) AS period
      WHERE period.tournament_id = call_up.tournament_id
    ) AS overlapping_tournaments
  FROM call_ups AS call_up
`;

async function queryCallUps(context, clauses) {
  const rows = await runQuery(context, sql`${SELECT_CALL_UPS} ${clauses}`);
  return rows.map((row) => ({ ...row, status: getCallUpStatus(row, context.now) }));
}

/** Returns the call-ups in the order of `callUpIds`; 404 unless all are visible. */
export async function getCallUps(context, callUpIds) {
  const callUps = await queryCallUps(
    context,
    sql`WHERE id = ANY (${callUpIds}) ORDER BY array_position(${callUpIds}, id)`,
  );
  return requireRecords(callUps, callUpIds, 'Call-up');
}

export async function getCallUp(context, callUpId) {
  const [callUp] = await getCallUps(context, [callUpId]);
  return callUp;
}

/**
 * Returns the call-ups after locking them. `lockSchedule` and `lockTournamentForUpdate` also wait for this
 * transaction. The locks are advisory, because a family cannot lock the rows.
 */
export async function lockCallUps(context, callUpIds) {
  await runQuery(
    context,
    sql`
      SELECT pg_advisory_xact_lock_shared(hashtext(org_id::text)),
        pg_advisory_xact_lock_shared(hashtext('tournament'), hashtext(tournament_id::text)),
        pg_advisory_xact_lock(hashtext('call_ups'), hashtext(org_id::text || tournament_id))
      FROM (SELECT DISTINCT org_id, tournament_id FROM call_ups WHERE id = ANY (${callUpIds}) ORDER BY 1, 2) AS selection
    `,
  );
  return getCallUps(context, callUpIds);
}

/** Latest deadline first. Without `player_id`, lists those of the caller's organisation and children. */
export async function listCallUps(context, { player_id, tournament_id, ...page }) {
  const scopeCondition = player_id
    ? sql`player_id = ${player_id}`
    : sql`(org_id = (SELECT get_coaching_org_id()) OR ${matchLinkedPlayer(sql`player_id`)})`;
  const callUps = await queryCallUps(
    context,
    sql`
      WHERE ${scopeCondition}
      ${includeIf(tournament_id, sql`AND tournament_id = ${tournament_id}`)}
      ${paginateBy(sql`deadline`, sql`id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(callUps, page.limit, (callUp) => [callUp.deadline, callUp.id]);
}

/** Counts the answers to the call-ups of the caller's organisation, by tournament, latest first. */
export async function listSummaries(context, page) {
  const orgId = context.account.org_id;
  const rows = await runQuery(
    context,
    sql`
      SELECT selection.id, ${selectTournament(sql`selection.id`)} AS tournament, answers.*
      FROM (
        SELECT id, start_date FROM tournaments
        WHERE id = ANY (ARRAY(SELECT DISTINCT tournament_id FROM call_ups WHERE org_id = ${orgId}))
        ${paginateBy(sql`start_date`, sql`id`, { ...page, order: 'desc' })}
      ) AS selection, LATERAL (
        SELECT count(*) FILTER (WHERE status = 'accepted')::int AS accepted_count,
          count(*) FILTER (WHERE status = 'declined')::int AS declined_count,
          count(*) FILTER (WHERE status = 'pending')::int AS unanswered_count,
          coalesce(max(deadline) FILTER (WHERE status = 'pending'), max(deadline)) AS deadline
        FROM call_ups
        WHERE org_id = ${orgId} AND tournament_id = selection.id
      ) AS answers
      ORDER BY selection.start_date DESC, selection.id DESC
    `,
  );
  return createPage(rows, page.limit, (summary) => [summary.tournament.start_date, summary.id]);
}

/** Returns `{ id, player_id }` for each player whom the caller's organisation had not called up yet. */
export function insertCallUps(context, { player_ids, tournament_id, deadline, note, remind_at }) {
  const { id, org_id } = context.account;
  return runQuery(
    context,
    sql`
      INSERT INTO call_ups (player_id, org_id, author_id, tournament_id, deadline, note, remind_at)
      SELECT player_id, ${org_id}, ${id}, ${tournament_id}, ${deadline}, ${note}, ${remind_at}
      FROM unnest(${player_ids}::uuid[]) AS player_id
      ORDER BY player_id
      ON CONFLICT DO NOTHING
      RETURNING id, player_id
    `,
  );
}

/** A call-up that already has this deadline keeps its reminder. */
export async function updateDeadlines(context, callUpIds, { deadline, remind_at }) {
  await runQuery(
    context,
    sql`
      UPDATE call_ups
      SET deadline = ${deadline}, remind_at = ${remind_at}, chosen_deadline = NULL, chosen_start_date = NULL
      WHERE id = ANY (${callUpIds}) AND deadline <> ${deadline}
    `,
  );
}

export async function updateNotes(context, callUpIds, note) {
  await runQuery(context, sql`UPDATE call_ups SET note = ${note} WHERE id = ANY (${callUpIds})`);
}

export async function saveAnswer(context, callUpId, status) {
  await runQuery(context, sql`SELECT answer_call_up(${callUpId}, ${status})`);
}

export async function deleteCallUps(context, callUpIds) {
  await runQuery(context, sql`DELETE FROM call_ups WHERE id = ANY (${callUpIds})`);
}

/** For a job: returns each call-up whose reminder time has come, once, whatever its status. */
export async function claimDueReminders(context) {
  const rows = await runQuery(
    context,
    sql`UPDATE call_ups SET remind_at = NULL WHERE remind_at <= ${context.now} RETURNING id`,
  );
  return getCallUps(
    context,
    rows.map((row) => row.id),
  );
}
