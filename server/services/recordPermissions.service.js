import { getRecordPermissions } from '@tamis/domain';
import * as playersRepo from '../repos/players.repo.js';
import { HttpError } from '../utils/errors.js';

// The policies refuse the same writes, but with a SQL error or by matching no row. These checks answer 403
// instead. `rule` is a write rule of `getRecordPermissions`.

/**
 * Returns `{ id, org_id, first_name, media_consent, relations }` for each of `playerIds`, if the caller may
 * create a record about all of them.
 */
export async function getWritablePlayers(context, playerIds, rule) {
  const players = await playersRepo.getPlayersWithRelations(context, playerIds);
  for (const { id, relations } of players) {
    if (!getRecordPermissions(context.account, relations, rule).canCreate) {
      throw new HttpError(
        403,
        'FORBIDDEN',
        `Relations [${relations}] to player ${id} do not allow this write`,
      );
    }
  }
  return players;
}

async function loadPermissions(context, record, rule) {
  const [player] = await playersRepo.getPlayersWithRelations(context, [record.player_id]);
  return getRecordPermissions(context.account, player.relations, rule);
}

/** `record` has `id`, `player_id`, `org_id` and `author_id`. */
export async function assertCanEditRecord(context, record, rule) {
  const { canEdit } = await loadPermissions(context, record, rule);
  if (!canEdit(record)) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${context.account.id} may not edit record ${record.id}`);
  }
}

/** `record` has `id`, `player_id`, `org_id` and `author_id`. */
export async function assertCanDeleteRecord(context, record, rule) {
  const { canDelete } = await loadPermissions(context, record, rule);
  if (!canDelete(record)) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${context.account.id} may not delete record ${record.id}`);
  }
}
