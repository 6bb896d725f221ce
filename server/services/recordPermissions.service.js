import { getRecordPermissions } from '@tamis/domain';
import * as playersRepo from '../repos/players.repo.js';
import { HttpError } from '../utils/errors.js';

// The policies refuse the same writes, but with a SQL error or by matching no row. These checks answer 403
// instead. `rule` is a write rule of `getRecordPermissions`.

/**
 * Returns `{ id, org_id, first_name, media_consent, archived_at, relations }` for each of `playerIds`, if the
 * caller may create a record about all of them.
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

export async function assertGuardian(context, playerId) {
  await getWritablePlayers(context, [playerId], { writers: ['guardian'] });
}

/** `permissionName` is `canEdit` or `canDelete`. A record has `id`, `player_id`, `org_id` and `author_id`. */
async function assertPermission(context, permissionName, records, rule) {
  const { account } = context;
  const playerIds = records.map((record) => record.player_id);
  const players = await playersRepo.getPlayersWithRelations(context, playerIds);
  for (const [index, record] of records.entries()) {
    const permissions = getRecordPermissions(account, players[index].relations, rule);
    if (!permissions[permissionName](record)) {
      throw new HttpError(
        403,
        'FORBIDDEN',
        `Account ${account.id} lacks ${permissionName} on record ${record.id}`,
      );
    }
  }
}

export function assertCanEditRecords(context, records, rule) {
  return assertPermission(context, 'canEdit', records, rule);
}

export function assertCanEditRecord(context, record, rule) {
  return assertCanEditRecords(context, [record], rule);
}

export function assertCanDeleteRecords(context, records, rule) {
  return assertPermission(context, 'canDelete', records, rule);
}

export function assertCanDeleteRecord(context, record, rule) {
  return assertCanDeleteRecords(context, [record], rule);
}
