import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as sharesRepo from '../repos/shares.repo.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians } from './notifications.service.js';
import { assertOwnPlayer } from './players.service.js';
import { revokeShare } from './shares.service.js';

/** `action` is both the audit action and the type of the family's notification. */
async function broadcastArchiveChange(context, action, player) {
  const staff = await accountsRepo.listActiveStaff(context, [player.org_id]);
  const accountIds = [...staff, ...player.guardians].map((account) => account.id);
  const data = { player_name: player.first_name };

  await auditRepo.insertAuditEntries(context, action, [{ player_id: player.id }]);
  await notifyGuardians(context, [{ type: action, player_id: player.id, data }]);
  publishEvent(context, accountIds, 'archive.changed');
}

/** Also revokes the player's shares. Repeating it changes nothing. */
export async function archivePlayer(context, playerId) {
  assertOwnPlayer(context, await playersRepo.getPlayer(context, playerId));
  const shares = await sharesRepo.listShares(context, playerId);
  const targetOrgIds = shares.map((share) => share.target_org_id);
  // A roster that is being saved would otherwise keep the player. The order is that of lockSchedulesShared.
  for (const orgId of [context.account.org_id, ...targetOrgIds].sort()) {
    await sessionsRepo.lockSchedule(context, orgId);
  }
  const player = await playersRepo.lockPlayer(context, playerId);
  if (player.archived_at) {
    return player;
  }

  for (const targetOrgId of targetOrgIds) {
    await revokeShare(context, playerId, targetOrgId);
  }
  await playersRepo.setPlayerArchived(context, playerId, true);
  await broadcastArchiveChange(context, 'player_archived', player);
  return playersRepo.getPlayer(context, playerId);
}

/** Does not restore the player's classes, shares or sharing groups. */
export async function restorePlayer(context, playerId) {
  const player = await playersRepo.lockPlayer(context, playerId);
  assertOwnPlayer(context, player);
  if (player.archived_at) {
    await playersRepo.setPlayerArchived(context, playerId, false);
    await broadcastArchiveChange(context, 'player_restored', player);
  }
  return { ...player, archived_at: null };
}
