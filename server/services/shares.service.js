import { MANAGER_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as sharesRepo from '../repos/shares.repo.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians, notifyStaff } from './notifications.service.js';
import { assertNotArchived, assertOwnPlayer } from './players.service.js';

async function getOwnPlayer(context, playerId) {
  const player = await playersRepo.getPlayer(context, playerId);
  assertOwnPlayer(context, player);
  return player;
}

/** `action` is both the audit action and the type of the family's notification. */
async function broadcastShareChange(context, { action, player, share, managerDraft }) {
  const { player_id, target_org_id, organisation_name } = share;
  const staff = await accountsRepo.listActiveStaff(context, [player.org_id, target_org_id]);
  const managers = staff.filter(
    ({ org_id, role }) => org_id === target_org_id && MANAGER_ROLES.includes(role),
  );
  const data = { player_name: player.first_name, organisation_name };

  await auditRepo.insertAuditEntries(context, action, [{ player_id, target_org_id }]);
  await notifyGuardians(context, [{ type: action, player_id, subject_id: target_org_id, data }]);
  await notifyStaff(
    context,
    managers.map((manager) => ({ ...managerDraft, account_id: manager.id })),
  );
  publishEvent(
    context,
    [...staff, ...player.guardians].map((account) => account.id),
    'share.changed',
  );
}

export async function listShares(context, playerId) {
  await playersRepo.getOrganisationPlayers(context, [playerId]);
  return sharesRepo.listShares(context, playerId);
}

export async function sharePlayer(context, playerId, targetOrgId) {
  // An archiving in progress would otherwise miss this share.
  await sessionsRepo.lockSchedule(context);
  const player = await getOwnPlayer(context, playerId);
  assertNotArchived([player]);
  const share = await sharesRepo.getShare(context, playerId, targetOrgId);
  if (await sharesRepo.activateShare(context, share)) {
    const data = { player_name: player.first_name, organisation_name: player.organisation_name };
    const managerDraft = { type: 'shared_player_added', player_id: playerId, data };
    await broadcastShareChange(context, { action: 'share_created', player, share, managerDraft });
  }
  return sharesRepo.getShare(context, playerId, targetOrgId);
}

export async function revokeShare(context, playerId, targetOrgId) {
  const player = await getOwnPlayer(context, playerId);
  // A roster that the recipient is saving would otherwise keep the player.
  await sessionsRepo.lockSchedule(context, targetOrgId);
  const share = await sharesRepo.getShare(context, playerId, targetOrgId);
  if (share.status !== 'active') {
    return share;
  }
  // The draft does not name the player, about whom the recipient may no longer read anything.
  const managerDraft = {
    type: 'shared_player_removed',
    data: { organisation_name: player.organisation_name },
  };
  // Before the revocation, which can hide the recipient's staff from the caller.
  await broadcastShareChange(context, { action: 'share_revoked', player, share, managerDraft });
  await sharesRepo.revokeShare(context, share);
  return sharesRepo.getShare(context, playerId, targetOrgId);
}
