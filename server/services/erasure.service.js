import { MANAGER_ROLES, ROLES } from '@tamis/domain';
import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as erasureRepo from '../repos/erasure.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as sharesRepo from '../repos/shares.repo.js';
import { assertNotLastAdmin } from './accounts.service.js';
import { recordErasedEmail, recordErasedPlayer } from './erasureDigests.service.js';
import { publishEvent } from './events.service.js';
import { notifyAccounts, notifyStaff } from './notifications.service.js';
import { assertOwnPlayer } from './players.service.js';

/** Returns the player's own organisation and those of the active shares, in the order of their locks. */
async function listFollowingOrgIds(context, player) {
  const shares = await sharesRepo.listShares(context, player.id);
  const activeShares = shares.filter((share) => share.status === 'active');
  return [player.org_id, ...activeShares.map((share) => share.target_org_id)].sort();
}

/** These notifications outlive the player, so they hold neither the name nor the id. */
async function broadcastPlayerErasure(context, player, orgIds) {
  const staff = await accountsRepo.listActiveStaff(context, orgIds);
  const recipientManagers = staff.filter(
    ({ org_id, role }) => org_id !== player.org_id && MANAGER_ROLES.includes(role),
  );
  const data = { organisation_name: player.organisation_name };

  await notifyAccounts(
    context,
    player.guardians.map(({ id }) => ({ type: 'player_erased', account_id: id, audience: 'family', data })),
  );
  await notifyStaff(
    context,
    recipientManagers.map(({ id }) => ({ type: 'shared_player_removed', account_id: id, data })),
  );
  const accountIds = [...staff, ...player.guardians].map((account) => account.id);
  publishEvent(context, accountIds, 'account.changed');
}

export async function erasePlayer(context, playerId) {
  const player = await playersRepo.getPlayer(context, playerId);
  assertOwnPlayer(context, player);
  const orgIds = await listFollowingOrgIds(context, player);
  for (const orgId of orgIds) {
    await sessionsRepo.lockSchedule(context, orgId);
  }
  // Answers 404 if another admin erased the player while this request waited for the locks.
  const lockedPlayer = await playersRepo.lockPlayer(context, playerId);

  // Before the erasure, which can hide the recipients' staff from the caller.
  await broadcastPlayerErasure(context, lockedPlayer, orgIds);
  await auditRepo.insertAuditEntries(context, 'player_erased', [{}]);
  await recordErasedPlayer(context, lockedPlayer);
  await erasureRepo.erasePlayer(context, playerId);
}

export async function eraseAccount(context, accountId) {
  await sessionsRepo.lockSchedule(context);
  await assertNotLastAdmin(context, accountId);
  const { email } = await accountsRepo.lockAccount(context, accountId);

  const tokenIds = await accessTokensRepo.revokeAccessTokens(context, accountId);
  context.afterCommit(() => context.realtime.disconnectTokens(tokenIds));
  const memberIds = await accountsRepo.listActiveMemberIds(context, ROLES);
  const otherMemberIds = memberIds.filter((id) => id !== accountId);
  publishEvent(context, otherMemberIds, 'account.changed');
  // Before the erasure, because the account can be the caller's.
  await auditRepo.insertAuditEntries(context, 'account_erased', [{}]);
  await recordErasedEmail(context, email);
  await erasureRepo.eraseAccount(context, accountId);
}
