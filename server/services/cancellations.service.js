import { hasSessionEnded } from '@tamis/domain';
import dayjs from 'dayjs';
import * as announcementsRepo from '../repos/announcements.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as idempotencyKeysRepo from '../repos/idempotencyKeys.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { groupBy } from '../utils/collections.js';
import { createValidationError, HttpError } from '../utils/errors.js';
import { getTargets, resolveAudience } from './announcementAudiences.service.js';
import { storeAnnouncement } from './announcements.service.js';
import { notifyAccounts } from './notifications.service.js';
import { publishSessionChange } from './sessionChanges.service.js';

// Every `sessions` parameter is in date order.

// The notification names one date. The caller's time zone is unknown, so a day is any 24 hours.
function assertSameDay(sessions) {
  if (dayjs(sessions.at(-1).starts_at).diff(sessions[0].starts_at, 'hour') >= 24) {
    throw createValidationError('session_ids', 'The sessions of session_ids must start within 24 hours');
  }
}

function createDraft(announcement, accountId, sessions, children = []) {
  return {
    type: 'cancellation_announced',
    account_id: accountId,
    audience: children.length > 0 ? 'family' : 'staff',
    player_id: children.find((child) => sessions[0].player_ids.includes(child.id))?.id,
    session_id: sessions[0].id,
    subject_id: announcement.id,
    data: {
      player_ids: children.map((child) => child.id),
      player_names: children.map((child) => child.first_name),
      session_count: sessions.length,
      starts_at: sessions[0].starts_at,
      start_times: sessions.map((session) => session.starts_at),
    },
  };
}

function createFamilyDrafts(announcement, sessions, { players, guardians }) {
  return [...groupBy(guardians, (guardian) => guardian.account_id)].map(([accountId, links]) => {
    const isChild = (playerId) => links.some((link) => link.player_id === playerId);
    const familySessions = sessions.filter((session) => session.player_ids.some(isChild));
    const children = players.filter((player) => isChild(player.id));
    const draft = createDraft(announcement, accountId, familySessions, children);
    // Only an active account receives the announcement. Without a subject, the notification opens the session.
    return links[0].is_active ? draft : { ...draft, subject_id: null };
  });
}

function createCoachDrafts(announcement, sessions, { staffIds }) {
  const sessionsByCoachId = groupBy(sessions, (session) => session.coach_id);
  return staffIds.map((coachId) => createDraft(announcement, coachId, sessionsByCoachId.get(coachId)));
}

/** Cancels sessions with one announcement. It leaves out those that have ended or are already cancelled. */
export async function announceCancellation(context, { id, session_ids, body }) {
  if (!(await idempotencyKeysRepo.claimIdempotencyKey(context, id))) {
    return announcementsRepo.getAnnouncement(context, id);
  }
  await sessionsRepo.lockSchedule(context);
  const scope = 'sessions';
  const requestedSessions = await getTargets(context, { scope, session_ids });
  assertSameDay(requestedSessions);
  const sessions = requestedSessions
    .filter((session) => !session.cancelled_at && !hasSessionEnded(session, context.now))
    .map((session) => ({ ...session, cancelled_at: context.now }));
  if (sessions.length === 0) {
    throw new HttpError(409, 'NO_SESSION_TO_CANCEL', `Sessions ${session_ids} have ended or are cancelled`);
  }

  await sessionsRepo.saveSessions(context, sessions);
  const audience = await resolveAudience(context, scope, sessions);
  const announcement = await storeAnnouncement(
    context,
    { id, scope, is_cancellation: true, body, session_ids: sessions.map((session) => session.id) },
    audience,
  );
  const playerIds = audience.players.map((player) => player.id);
  // A guardian who cannot read the announcement yet still needs to know of the cancellation.
  const guardians = await familyLinksRepo.listReachableGuardians(context, playerIds);
  await notifyAccounts(context, [
    ...createFamilyDrafts(announcement, sessions, { players: audience.players, guardians }),
    ...createCoachDrafts(announcement, sessions, audience),
  ]);
  await publishSessionChange(context, playerIds);
  return announcement;
}
