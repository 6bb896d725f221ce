import {
  addDays,
  countDaysBetween,
  hasSessionStarted,
  isNotableChange,
  isSeriesActiveOn,
  listSeriesDates,
  MAX_ROSTER_SIZE,
  MAX_SERIES_DURATION_DAYS,
} from '@tamis/domain';
import * as attendanceRepo from '../repos/attendance.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as seriesRepo from '../repos/sessionSeries.repo.js';
import { createValidationError, HttpError } from '../utils/errors.js';
import { toCalendarDate } from '../utils/timeZones.js';
import { assertEligibleCoach } from './coaches.service.js';
import { getTimeZone } from './organisations.service.js';
import { assertEligiblePlayers } from './players.service.js';
import { planSeriesEdit, planSessions } from './seriesPlan.service.js';
import {
  notifyCoachChange,
  notifyPlayerTransfer,
  notifySessionChange,
  publishSessionChange,
} from './sessionChanges.service.js';

export function assertValidDates(series) {
  const period = `${series.start_date} to ${series.end_date}`;
  if (countDaysBetween(series.start_date, series.end_date) > MAX_SERIES_DURATION_DAYS) {
    throw new HttpError(409, 'SERIES_TOO_LONG', `${period} exceeds ${MAX_SERIES_DURATION_DAYS} days`);
  }
  if (listSeriesDates(series).length === 0) {
    throw new HttpError(
      409,
      'SERIES_EMPTY',
      `${period} has no unskipped weekday_index ${series.weekday_index}`,
    );
  }
}

async function addSessions(context, sessions, playerIds) {
  const sessionIds = await sessionsRepo.insertSessions(context, sessions);
  await attendanceRepo.addToRosters(context, sessionIds, playerIds);
}

/** Deletes the sessions, except those with history, which stay as cancelled. */
async function dropSessions(context, sessions) {
  if (sessions.length === 0) {
    return;
  }
  const keptSessions = await sessionsRepo.filterSessionsWithHistory(context, sessions);
  const cancelledSessions = sessions
    .filter((session) => !session.cancelled_at)
    .map((session) => ({ ...session, cancelled_at: context.now }));
  await notifySessionChange(context, 'session_cancelled', cancelledSessions);
  await sessionsRepo.saveSessions(context, cancelledSessions);
  await sessionsRepo.deleteSessions(
    context,
    sessions.filter((session) => !keptSessions.includes(session)).map((session) => session.id),
  );
}

/** Deletes sessions that were planned by mistake. If one has history, it throws a 409 with `errorCode`. */
async function deleteUnusedSessions(context, sessions, errorCode) {
  const [usedSession] = await sessionsRepo.filterSessionsWithHistory(context, sessions);
  if (usedSession) {
    const message = `Session ${usedSession.id} of ${usedSession.series_date} has attendance, an attachment or an announcement`;
    throw new HttpError(409, errorCode, message);
  }
  await dropSessions(context, sessions);
}

function listFollowingSessions(sessions, fromDate, now) {
  return sessions.filter((session) => session.series_date >= fromDate && !hasSessionStarted(session, now));
}

/** `followingSessions` are those that have not started, from `requestedFromDate` or else today. */
async function lockSeries(context, seriesId, requestedFromDate) {
  await sessionsRepo.lockSchedule(context);
  const series = await seriesRepo.getSeries(context, seriesId);
  const sessions = await sessionsRepo.listSeriesSessions(context, seriesId);
  const timeZone = await getTimeZone(context);
  const fromDate = requestedFromDate ?? toCalendarDate(context.now, timeZone);
  const followingSessions = listFollowingSessions(sessions, fromDate, context.now);
  return { series, sessions, followingSessions, fromDate, timeZone };
}

function assertRosterSize({ player_ids }, addedPlayerIds, removedPlayerIds) {
  const keptPlayerIds = player_ids.filter((playerId) => !removedPlayerIds.includes(playerId));
  const playerCount = new Set([...keptPlayerIds, ...addedPlayerIds]).size;
  if (playerCount > MAX_ROSTER_SIZE) {
    const message = `added_player_ids makes a roster of ${playerCount} players; the limit is ${MAX_ROSTER_SIZE}`;
    throw createValidationError('added_player_ids', message, 'array.max');
  }
}

async function changeRoster(context, { series, followingSessions }, addedPlayerIds, removedPlayerIds) {
  [series, ...followingSessions].forEach((roster) =>
    assertRosterSize(roster, addedPlayerIds, removedPlayerIds),
  );
  const sessionIds = followingSessions.map((session) => session.id);
  await assertEligiblePlayers(context, addedPlayerIds);
  await seriesRepo.removeSeriesPlayers(context, series.id, removedPlayerIds);
  await seriesRepo.addSeriesPlayers(context, series.id, addedPlayerIds);
  await attendanceRepo.removeFromRosters(context, sessionIds, removedPlayerIds);
  await attendanceRepo.addToRosters(context, sessionIds, addedPlayerIds);
}

async function notifySeriesEdit(context, previousSeries, previousSessions) {
  const sessions = await sessionsRepo.listSeriesSessions(context, previousSeries.id);
  const previousSessionsById = new Map(previousSessions.map((session) => [session.id, session]));
  const changedSessions = sessions.filter((session) => {
    const previous = previousSessionsById.get(session.id);
    return previous && !previous.cancelled_at && isNotableChange(previous, session);
  });
  const restoredSessions = sessions.filter((session) => {
    const previous = previousSessionsById.get(session.id);
    return previous
      ? previous.cancelled_at && !session.cancelled_at
      : !isSeriesActiveOn(previousSeries, session.series_date);
  });
  await notifySessionChange(context, 'session_changed', changedSessions);
  await notifySessionChange(context, 'session_restored', restoredSessions);
  await notifyCoachChange(context, previousSessions, sessions);
}

export async function createSeries(context, { player_ids, ...fields }) {
  await sessionsRepo.lockSchedule(context);
  assertValidDates(fields);
  await assertEligibleCoach(context, fields.coach_id);
  await assertEligiblePlayers(context, player_ids);

  const [id] = await seriesRepo.insertSeriesList(context, [fields]);
  await seriesRepo.addSeriesPlayers(context, id, player_ids);
  await addSessions(context, planSessions({ ...fields, id }, await getTimeZone(context)), player_ids);
  await publishSessionChange(context, player_ids);
  return seriesRepo.getSeries(context, id);
}

export async function updateSeries(context, seriesId, body) {
  const { from_date, added_player_ids, removed_player_ids, ...changes } = body;
  const lockedSeries = await lockSeries(context, seriesId, from_date);
  const { series, fromDate, timeZone } = lockedSeries;
  assertValidDates({ ...series, ...changes });
  await assertEligibleCoach(context, changes.coach_id, series.coach_id);

  await seriesRepo.updateSeries(context, seriesId, changes);
  await changeRoster(context, lockedSeries, added_player_ids, removed_player_ids);
  // Read after the roster change, so that the notifications go to the new roster.
  const { player_ids } = await seriesRepo.getSeries(context, seriesId);
  const sessions = await sessionsRepo.listSeriesSessions(context, seriesId);
  const plan = planSeriesEdit({ series, sessions, changes, fromDate, timeZone, now: context.now });

  await deleteUnusedSessions(context, plan.deletedSessions, 'SERIES_STARTED_EARLIER');
  await dropSessions(context, plan.droppedSessions);
  await sessionsRepo.saveSessions(context, plan.keptSessions);
  await addSessions(context, plan.addedEarlierSessions, series.player_ids);
  await addSessions(context, plan.addedFollowingSessions, player_ids);
  await notifySeriesEdit(context, series, sessions);
  const rosteredPlayerIds = sessions.flatMap((session) => session.player_ids);
  await publishSessionChange(context, [...player_ids, ...removed_player_ids, ...rosteredPlayerIds]);
  return seriesRepo.getSeries(context, seriesId);
}

/** Moves a player between two series in one transaction, so that the player is never in both or neither. */
export async function transferPlayer(context, seriesId, { player_id, target_series_id, from_date }) {
  if (target_series_id === seriesId) {
    throw createValidationError(
      'target_series_id',
      `target_series_id ${target_series_id} is the source series`,
    );
  }
  const source = await lockSeries(context, seriesId, from_date);
  const target = await lockSeries(context, target_series_id, from_date);
  if (!source.series.player_ids.includes(player_id)) {
    throw new HttpError(404, 'NOT_FOUND', `Player ${player_id} is not in series ${seriesId}`);
  }
  if (target.followingSessions.every((session) => session.cancelled_at)) {
    const message = `Series ${target_series_id} has no session from ${target.fromDate}`;
    throw new HttpError(409, 'SERIES_ENDED', message);
  }

  await changeRoster(context, source, [], [player_id]);
  await changeRoster(context, target, [player_id], []);
  const sessions = await sessionsRepo.listSeriesSessions(context, target_series_id);
  await notifyPlayerTransfer(
    context,
    player_id,
    listFollowingSessions(sessions, target.fromDate, context.now),
  );
  await publishSessionChange(context, [player_id]);
}

export async function endSeries(context, seriesId, requestedFromDate) {
  const { series, sessions, followingSessions, fromDate } = await lockSeries(
    context,
    seriesId,
    requestedFromDate,
  );
  await dropSessions(context, followingSessions);
  // A session that has started stays, so the series cannot end before it.
  const startedDates = sessions
    .filter((session) => hasSessionStarted(session, context.now))
    .map((session) => session.series_date);
  const end_date = [addDays(fromDate, -1), ...startedDates].sort().at(-1);
  if (end_date < series.end_date) {
    await seriesRepo.updateSeries(context, seriesId, { end_date });
  }
  await seriesRepo.deleteSeriesIfEmpty(context, seriesId);
  await publishSessionChange(
    context,
    followingSessions.flatMap((session) => session.player_ids),
  );
}

export async function deleteSeries(context, seriesId) {
  const { sessions } = await lockSeries(context, seriesId);
  await deleteUnusedSessions(context, sessions, 'SERIES_HAS_HISTORY');
  await seriesRepo.deleteSeriesIfEmpty(context, seriesId);
  await publishSessionChange(
    context,
    sessions.flatMap((session) => session.player_ids),
  );
}
