import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import { removeDuplicates } from '../utils/collections.js';
import { requireRecord } from '../utils/errors.js';
import { publishEvent, publishMemberChange } from './events.service.js';
import { notifyGuardians } from './notifications.service.js';
import { assertOwnPlayer } from './players.service.js';

/** Creates, audits and broadcasts `links`, each `{ guardian, player }`, none of which exists yet. */
export async function addFamilyLinks(context, links) {
  // Before the insert, so that only the existing guardians are told.
  await notifyGuardians(
    context,
    links.map(({ guardian, player }) => ({
      type: 'guardian_linked',
      player_id: player.id,
      named_account_id: guardian.id,
      data: { player_name: player.first_name, guardian_name: guardian.display_name },
    })),
  );
  const rows = links.map(({ guardian, player }) => ({ account_id: guardian.id, player_id: player.id }));
  await familyLinksRepo.insertFamilyLinks(context, rows);
  await auditRepo.insertAuditEntries(context, 'guardian_linked', rows);
  publishEvent(context, removeDuplicates(rows.map((row) => row.account_id)), 'account.changed');
}

export async function linkGuardian(context, accountId, playerIds) {
  const players = await playersRepo.getOrganisationPlayers(context, playerIds);
  players.forEach((player) => assertOwnPlayer(context, player));
  const guardian = await accountsRepo.lockAccount(context, accountId);
  const linkedPlayerIds = new Set(guardian.players.map((player) => player.id));
  const newPlayers = players.filter((player) => !linkedPlayerIds.has(player.id));
  await addFamilyLinks(
    context,
    newPlayers.map((player) => ({ guardian, player })),
  );
  await publishMemberChange(context);
}

export async function unlinkGuardian(context, accountId, playerId) {
  const link = { account_id: accountId, player_id: playerId };
  const wasLinked = await familyLinksRepo.deleteFamilyLink(context, link);
  requireRecord(wasLinked, `Link between account ${accountId} and player ${playerId}`);
  await auditRepo.insertAuditEntries(context, 'guardian_unlinked', [link]);
  publishEvent(context, [accountId], 'account.changed');
  await publishMemberChange(context);
}
