import {
  canRescheduleSession,
  hasSessionEnded,
  hasTimeChanged,
  isNotableChange,
  MANAGER_ROLES,
} from '@tamis/domain';
import * as attendanceRepo from '../repos/attendance.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { HttpError } from '../utils/errors.js';
import { assertEligibleCoach } from './coaches.service.js';
import { assertEligiblePlayers } from './players.service.js';
import { notifyCoachChange, notifySessionChange, publishSessionChange } from './sessionChanges.service.js';

const COACH_EDITABLE_FIELDS = ['starts_at', 'ends_at', 'court'];

async function lockEditableSession(context, sessionId) {
  const { account } = context;
  await sessionsRepo.lockSchedule(context);
  const session = await sessionsRepo.getSession(context, sessionId);
  if (!canRescheduleSession(account, session)) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `Account ${account.id} neither manages nor coaches session ${sessionId}`,
    );
  }
  return session;
}

function assertFieldsEditable({ role }, changes) {
  const restrictedField = Object.keys(changes).find((field) => !COACH_EDITABLE_FIELDS.includes(field));
  if (restrictedField && !MANAGER_ROLES.includes(role)) {
    throw new HttpError(403, 'FORBIDDEN', `Role ${role} cannot change a session's ${restrictedField}`);
  }
}

function assertMovable(session, movedSession, now) {
  if (hasSessionEnded(session, now)) {
    throw new HttpError(
      409,
      'SESSION_ENDED',
      `Session ${session.id} ended at ${session.ends_at.toISOString()}`,
    );
  }
  if (hasSessionEnded(movedSession, now)) {
    throw new HttpError(
      409,
      'SESSION_IN_PAST',
      `ends_at ${movedSession.ends_at.toISOString()} is in the past`,
    );
  }
}

async function replaceRoster(context, session, playerIds) {
  const addedPlayerIds = playerIds.filter((playerId) => !session.player_ids.includes(playerId));
  const removedPlayerIds = session.player_ids.filter((playerId) => !playerIds.includes(playerId));
  await assertEligiblePlayers(context, addedPlayerIds);
  await attendanceRepo.removeFromRosters(context, [session.id], removedPlayerIds);
  await attendanceRepo.addToRosters(context, [session.id], addedPlayerIds);
}

export async function createSession(context, { player_ids, ...fields }) {
  await sessionsRepo.lockSchedule(context);
  await assertEligibleCoach(context, fields.coach_id);
  await assertEligiblePlayers(context, player_ids);
  const [sessionId] = await sessionsRepo.insertSessions(context, [fields]);
  await attendanceRepo.addToRosters(context, [sessionId], player_ids);
  await publishSessionChange(context, player_ids);
  return sessionsRepo.getSession(context, sessionId);
}

export async function updateSession(context, sessionId, changes) {
  const session = await lockEditableSession(context, sessionId);
  const editedSession = { ...session, ...changes };
  assertFieldsEditable(context.account, changes);
  if (hasTimeChanged(session, editedSession)) {
    assertMovable(session, editedSession, context.now);
  }
  await assertEligibleCoach(context, changes.coach_id, session.coach_id);

  await sessionsRepo.saveSessions(context, [editedSession]);
  if (changes.player_ids) {
    await replaceRoster(context, session, changes.player_ids);
  }
  const savedSession = await sessionsRepo.getSession(context, sessionId);
  if (isNotableChange(session, savedSession)) {
    await notifySessionChange(context, 'session_changed', [savedSession]);
  }
  await notifyCoachChange(context, [session], [savedSession]);
  await publishSessionChange(context, [...session.player_ids, ...savedSession.player_ids]);
  return savedSession;
}

export async function setSessionCancelled(context, sessionId, isCancelled) {
  const session = await lockEditableSession(context, sessionId);
  if (Boolean(session.cancelled_at) === isCancelled) {
    return session;
  }
  const savedSession = { ...session, cancelled_at: isCancelled ? context.now : null };
  await sessionsRepo.saveSessions(context, [savedSession]);
  await notifySessionChange(context, isCancelled ? 'session_cancelled' : 'session_restored', [savedSession]);
  await publishSessionChange(context, session.player_ids);
  return savedSession;
}

export async function deleteSession(context, sessionId) {
  const session = await lockEditableSession(context, sessionId);
  // For families and the coach, a deletion is a cancellation.
  if (!session.cancelled_at) {
    await notifySessionChange(context, 'session_cancelled', [session]);
  }
  await publishSessionChange(context, session.player_ids);
  const deletedIds = await sessionsRepo.deleteSessions(context, [sessionId]);
  if (deletedIds.length === 0) {
    throw new HttpError(
      409,
      'SESSION_HAS_ATTENDANCE',
      `Session ${sessionId} has attendance; cancel it instead`,
    );
  }
}
