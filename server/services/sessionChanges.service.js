import { hasSessionEnded, STAFF_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import { groupBy, removeDuplicates } from '../utils/collections.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians, notifyStaff } from './notifications.service.js';

function describeSessions(sessions) {
  const { starts_at, ends_at, court } = sessions[0];
  return { starts_at, ends_at, court, session_count: sessions.length };
}

function createFamilyDrafts(type, sessions) {
  const entries = sessions.flatMap((session) =>
    session.players
      .filter(({ id }) => session.player_ids.includes(id))
      .map((player) => ({ player, session })),
  );
  return [...groupBy(entries, ({ player }) => player.id).values()].map((playerEntries) => {
    const { player, session } = playerEntries[0];
    const playerSessions = playerEntries.map((entry) => entry.session);
    return {
      type,
      player_id: player.id,
      session_id: session.id,
      data: { ...describeSessions(playerSessions), player_name: player.first_name },
    };
  });
}

function createCoachDrafts(type, sessions) {
  return [...groupBy(sessions, (session) => session.coach_id)].map(([coachId, coachSessions]) => ({
    type,
    account_id: coachId,
    session_id: coachSessions[0].id,
    data: describeSessions(coachSessions),
  }));
}

/** Sends one notification per child and per coach about `sessions`, which are in date order. */
export async function notifySessionChange(context, type, sessions) {
  const upcomingSessions = sessions.filter((session) => !hasSessionEnded(session, context.now));
  await notifyGuardians(context, createFamilyDrafts(type, upcomingSessions));
  await notifyStaff(context, createCoachDrafts(type, upcomingSessions));
}

/** Tells the previous and the new coach about those of `sessions`, in date order, whose coach has changed. */
export async function notifyCoachChange(context, previousSessions, sessions) {
  const previousSessionsById = new Map(previousSessions.map((session) => [session.id, session]));
  const assignedSessions = sessions.filter((session) => {
    const previous = previousSessionsById.get(session.id);
    const isUpcoming = !session.cancelled_at && !hasSessionEnded(session, context.now);
    return isUpcoming && previous && previous.coach_id !== session.coach_id;
  });
  const unassignedSessions = assignedSessions.map(({ id }) => previousSessionsById.get(id));
  await notifyStaff(context, [
    ...createCoachDrafts('session_assigned', assignedSessions),
    ...createCoachDrafts('session_unassigned', unassignedSessions),
  ]);
}

/** Tells one player's guardians that `sessions`, which are in date order, are now that player's. */
export async function notifyPlayerTransfer(context, playerId, sessions) {
  const playerSessions = sessions
    .filter((session) => !session.cancelled_at)
    .map((session) => ({ ...session, player_ids: [playerId] }));
  await notifyGuardians(context, createFamilyDrafts('session_changed', playerSessions));
}

/** Makes the staff and the families of `playerIds` fetch their sessions again. */
export async function publishSessionChange(context, playerIds) {
  const staffIds = await accountsRepo.listActiveMemberIds(context, STAFF_ROLES);
  const guardianIds = await familyLinksRepo.listGuardianIds(context, removeDuplicates(playerIds));
  publishEvent(context, [...staffIds, ...guardianIds], 'session.changed');
}
