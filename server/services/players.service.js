import { ADMIN_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { removeDuplicates } from '../utils/collections.js';
import { HttpError } from '../utils/errors.js';
import { assertEligibleCoach, broadcastClubCoachChange } from './coaches.service.js';
import { publishEvent } from './events.service.js';
import { claimFile } from './files.service.js';
import { notifyStaff } from './notifications.service.js';
import { getWritablePlayers } from './recordPermissions.service.js';

/** An organisation that only receives a share cannot change the player or the family's links. */
export function assertOwnPlayer(context, player) {
  if (player.org_id !== context.account.org_id) {
    throw new HttpError(403, 'FORBIDDEN', `Player ${player.id} belongs to another organisation`);
  }
}

/** An archived player joins no roster, sharing group, share, call-up or programme. */
export function assertNotArchived(players) {
  const player_ids = players.filter((player) => player.archived_at).map((player) => player.id);
  if (player_ids.length > 0) {
    throw new HttpError(409, 'PLAYER_ARCHIVED', `Players [${player_ids}] are archived`, { player_ids });
  }
}

/** Checks the players that are about to join a roster of the caller's organisation. */
export async function assertEligiblePlayers(context, playerIds) {
  assertNotArchived(await playersRepo.getOrganisationPlayers(context, playerIds));
}

/**
 * Checks the players of a new call-up, programme entry or sharing group. Archiving them or revoking their share
 * then waits for the commit, so that it ends the new record too.
 */
export async function lockPlannablePlayers(context, playerIds, rule) {
  await sessionsRepo.lockOwnScheduleShared(context);
  assertNotArchived(await getWritablePlayers(context, playerIds, rule));
}

export function listPlayers(context, filters) {
  const { role } = context.account;
  // A coach reads only some family links, so the filter would report linked players as unlinked.
  if (filters.has_family !== undefined && !ADMIN_ROLES.includes(role)) {
    throw new HttpError(403, 'FORBIDDEN', `Role ${role} cannot filter players by has_family`);
  }
  const defaultStatus = role === 'family' ? 'all' : 'active';
  return playersRepo.listPlayers(context, { status: defaultStatus, ...filters });
}

export async function createPlayer(context, fields) {
  await assertEligibleCoach(context, fields.club_coach_id);
  const playerId = await playersRepo.insertPlayer(context, fields);
  const player = await playersRepo.getPlayer(context, playerId);
  await publishPlayerChange(context, player);
  return player;
}

export async function publishPlayerChange(context, player) {
  const coaches = await accountsRepo.listActiveCoaches(context, [player.org_id]);
  const readers = await accountsRepo.listStaffReaders(context, {
    player_id: player.id,
    org_id: player.org_id,
  });
  const accountIds = [...player.guardians, ...coaches, ...readers].map((account) => account.id);
  publishEvent(context, removeDuplicates(accountIds), 'player.changed', { player_id: player.id });
}

async function recordClubCoachChange(context, player, previousCoachId) {
  const coachId = player.club_coach_id;
  const [draft] = await broadcastClubCoachChange(context, [player], { previousCoachId, coachId });
  if (coachId) {
    // Omits `data.status`, which would select the family's notification text.
    const { player_name, author_name } = draft.data;
    await notifyStaff(context, [{ ...draft, account_id: coachId, data: { player_name, author_name } }]);
  }
}

export async function updatePlayer(context, playerId, changes) {
  const previousPlayer = await playersRepo.lockPlayer(context, playerId);
  assertOwnPlayer(context, previousPlayer);
  await assertEligibleCoach(context, changes.club_coach_id, previousPlayer.club_coach_id);
  if (changes.photo_key && changes.photo_key !== previousPlayer.photo_key) {
    await claimFile(context, changes.photo_key, ['image']);
  }
  await playersRepo.updatePlayer(context, playerId, changes);

  const player = await playersRepo.getPlayer(context, playerId);
  if (player.club_coach_id !== previousPlayer.club_coach_id) {
    await recordClubCoachChange(context, player, previousPlayer.club_coach_id);
  }
  await publishPlayerChange(context, player);
  return player;
}
