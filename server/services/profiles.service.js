import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import { notifyGuardians } from './notifications.service.js';
import { publishPlayerChange, updatePlayer } from './players.service.js';
import { assertGuardian } from './recordPermissions.service.js';

export async function updateProfile(context, playerId, changes) {
  await assertGuardian(context, playerId);
  return updatePlayer(context, playerId, changes);
}

/** The latest answer of any guardian stands. Repeating the current answer changes nothing. */
export async function answerConsent(context, playerId, answer) {
  await assertGuardian(context, playerId);
  const player = await playersRepo.lockPlayer(context, playerId);
  if (answer !== player.media_consent) {
    const guardian = await accountsRepo.getOrganisationMember(context, context.account.id);
    const data = { player_name: player.first_name, guardian_name: guardian.display_name, status: answer };
    await playersRepo.saveMediaConsent(context, playerId, answer);
    await auditRepo.insertAuditEntries(context, `consent_${answer}`, [{ player_id: playerId }]);
    await notifyGuardians(context, [{ type: 'consent_changed', player_id: playerId, data }]);
    await publishPlayerChange(context, player);
  }
  return playersRepo.getPlayer(context, playerId);
}
