import { RANKING_WRITE_RULE } from '@tamis/domain';
import * as rankingsRepo from '../repos/rankings.repo.js';
import { publishRecordChange } from './events.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

function publishRankingChange(context, entry) {
  return publishRecordChange(context, entry, 'ranking.changed', { isHiddenFromSpecialists: true });
}

export async function createRankingEntry(context, fields) {
  await getWritablePlayers(context, [fields.player_id], RANKING_WRITE_RULE);
  const entry = await rankingsRepo.getRankingEntry(
    context,
    await rankingsRepo.insertRankingEntry(context, fields),
  );
  await publishRankingChange(context, entry);
  return entry;
}

export async function updateRankingEntry(context, entryId, changes) {
  const entry = await rankingsRepo.getRankingEntry(context, entryId);
  await assertCanEditRecord(context, entry, RANKING_WRITE_RULE);
  await rankingsRepo.updateRankingEntry(context, entryId, changes);
  await publishRankingChange(context, entry);
  return rankingsRepo.getRankingEntry(context, entryId);
}

export async function deleteRankingEntry(context, entryId) {
  const entry = await rankingsRepo.getRankingEntry(context, entryId);
  await assertCanDeleteRecord(context, entry, RANKING_WRITE_RULE);
  await rankingsRepo.deleteRankingEntry(context, entryId);
  await publishRankingChange(context, entry);
}
