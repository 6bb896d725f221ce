import { TRAINING_LOG_WRITE_RULE } from '@tamis/domain';
import * as idempotencyKeysRepo from '../repos/idempotencyKeys.repo.js';
import * as logsRepo from '../repos/trainingLogs.repo.js';
import { publishRecordChange } from './events.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

// A replayed write returns the log as it is now, or undefined if it has been deleted since.

function publishLogChange(context, playerId) {
  const record = { player_id: playerId, org_id: context.account.org_id };
  return publishRecordChange(context, record, 'training-log.changed', { isShared: false });
}

export async function createLog(context, fields) {
  if (await idempotencyKeysRepo.claimIdempotencyKey(context, fields.id)) {
    await getWritablePlayers(context, [fields.player_id], TRAINING_LOG_WRITE_RULE);
    await logsRepo.insertLog(context, fields);
    await publishLogChange(context, fields.player_id);
  }
  return logsRepo.findLog(context, fields.id);
}

export async function updateLog(context, logId, { update_id, ...changes }) {
  if (await idempotencyKeysRepo.claimIdempotencyKey(context, update_id)) {
    const log = await logsRepo.getLog(context, logId);
    await assertCanEditRecord(context, log, TRAINING_LOG_WRITE_RULE);
    await logsRepo.updateLog(context, logId, changes);
    await publishLogChange(context, log.player_id);
  }
  return logsRepo.findLog(context, logId);
}

export async function deleteLog(context, logId) {
  const log = await logsRepo.getLog(context, logId);
  await assertCanDeleteRecord(context, log, TRAINING_LOG_WRITE_RULE);
  await logsRepo.deleteLog(context, logId);
  await publishLogChange(context, log.player_id);
}
