import { ADMIN_ROLES } from '@tamis/domain';
import * as playersRepo from '../repos/players.repo.js';
import { HttpError } from '../utils/errors.js';
import { assertEligibleCoach } from './coaches.service.js';

/** An organisation that only receives a share cannot change the player or the family's links. */
export function assertOwnPlayer(context, player) {
  if (player.org_id !== context.account.org_id) {
    throw new HttpError(403, 'FORBIDDEN', `Player ${player.id} belongs to another organisation`);
  }
}

export function listPlayers(context, filters) {
  const { role } = context.account;
  // A coach reads only some family links, so the filter would report linked players as unlinked.
  if (filters.has_family !== undefined && !ADMIN_ROLES.includes(role)) {
    throw new HttpError(403, 'FORBIDDEN', `Role ${role} cannot filter players by has_family`);
  }
  return playersRepo.listPlayers(context, filters);
}

export async function createPlayer(context, fields) {
  await assertEligibleCoach(context, fields.club_coach_id);
  const playerId = await playersRepo.insertPlayer(context, fields);
  return playersRepo.getPlayer(context, playerId);
}

export async function updatePlayer(context, playerId, changes) {
  const player = await playersRepo.getPlayer(context, playerId);
  assertOwnPlayer(context, player);
  await assertEligibleCoach(context, changes.club_coach_id, player.club_coach_id);
  await playersRepo.updatePlayer(context, playerId, changes);
  return playersRepo.getPlayer(context, playerId);
}
