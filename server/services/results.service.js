import { formatScore, orientScore, parseScore, RESULT_WRITE_RULE } from '@tamis/domain';
import * as idempotencyKeysRepo from '../repos/idempotencyKeys.repo.js';
import * as resultsRepo from '../repos/results.repo.js';
import * as tournamentsRepo from '../repos/tournaments.repo.js';
import { publishRecordChange } from './events.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

function toStoredScore({ score, won }) {
  return formatScore(orientScore(parseScore(score), won));
}

async function getEventName(context, { tournament_id, event_name }) {
  if (!tournament_id) {
    return event_name;
  }
  const tournament = await tournamentsRepo.lockTournamentForShare(context, tournament_id);
  return tournament.name;
}

export async function createResult(context, fields) {
  if (!(await idempotencyKeysRepo.claimIdempotencyKey(context, fields.id))) {
    return resultsRepo.getResult(context, fields.id);
  }
  await getWritablePlayers(context, [fields.player_id], RESULT_WRITE_RULE);
  const resultId = await resultsRepo.insertResult(context, {
    ...fields,
    event_name: await getEventName(context, fields),
    score: toStoredScore(fields),
  });
  const result = await resultsRepo.getResult(context, resultId);
  await publishRecordChange(context, result, 'result.changed');
  return result;
}

export async function updateResult(context, resultId, changes) {
  const result = await resultsRepo.lockResult(context, resultId);
  await assertCanEditRecord(context, result, RESULT_WRITE_RULE);
  await resultsRepo.updateResult(context, resultId, {
    ...changes,
    event_name: await getEventName(context, { ...result, ...changes }),
    score: toStoredScore({ ...result, ...changes }),
  });
  await publishRecordChange(context, result, 'result.changed');
  return resultsRepo.getResult(context, resultId);
}

export async function deleteResult(context, resultId) {
  const result = await resultsRepo.getResult(context, resultId);
  await assertCanDeleteRecord(context, result, RESULT_WRITE_RULE);
  await resultsRepo.deleteResult(context, resultId);
  await publishRecordChange(context, result, 'result.changed');
}
