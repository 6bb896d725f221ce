import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as threadsRepo from '../repos/threads.repo.js';
import { HttpError } from '../utils/errors.js';
import { assertGuardian, getWritablePlayers } from './recordPermissions.service.js';

export async function listRecipients(context, playerId) {
  await assertGuardian(context, playerId);
  return threadsRepo.listRecipients(context, playerId);
}

/** The caller and the player's guardians always take part, whether or not `participant_ids` names them. */
export async function openThread(context, { player_id, participant_ids }) {
  await getWritablePlayers(context, [player_id], { writers: ['coach', 'guardian'] });
  const guardianIds = await familyLinksRepo.listLinkedAccountIds(context, player_id);
  const staffIds = [context.account.id, ...participant_ids].filter((id) => !guardianIds.includes(id));
  const threadId = await threadsRepo.openDirectThread(context, player_id, staffIds);
  if (!threadId) {
    throw new HttpError(
      409,
      'PARTICIPANT_NOT_ELIGIBLE',
      `participant_ids [${participant_ids}] must name active teachers or section heads of player ${player_id}, from one organisation`,
    );
  }
  return threadsRepo.getThread(context, threadId);
}
