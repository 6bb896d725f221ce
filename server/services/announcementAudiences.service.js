import { canRescheduleSession, listAnnouncementScopes } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as playersRepo from '../repos/players.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as seriesRepo from '../repos/sessionSeries.repo.js';
import { removeDuplicates } from '../utils/collections.js';
import { HttpError } from '../utils/errors.js';

/** Returns the sessions of `session_ids` or the series of `series_ids`, if the caller may address them all. */
export async function getTargets(context, { scope, session_ids, series_ids }) {
  const { account } = context;
  if (!listAnnouncementScopes(account).includes(scope)) {
    throw new HttpError(403, 'FORBIDDEN', `Role ${account.role} cannot announce to scope ${scope}`);
  }
  const targets = [
    ...(session_ids ? await sessionsRepo.getSessions(context, session_ids) : []),
    ...(series_ids ? await seriesRepo.getSeriesList(context, series_ids) : []),
  ];
  const forbiddenTarget = targets.find((target) => !canRescheduleSession(account, target));
  if (forbiddenTarget) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `Account ${account.id} neither manages nor coaches ${forbiddenTarget.id}`,
    );
  }
  return targets;
}

function listAddressedPlayers(context, scope, targets) {
  if (scope === 'organisation' || scope === 'families') {
    return playersRepo.listOrganisationPlayers(context);
  }
  const playerIds = removeDuplicates(targets.flatMap((target) => target.player_ids));
  return playersRepo.getOrganisationPlayers(context, playerIds);
}

async function listAddressedStaffIds(context, scope, targets) {
  const staff = await accountsRepo.listActiveStaff(context, [context.account.org_id]);
  const staffIds = staff.map((account) => account.id);
  if (scope === 'organisation' || scope === 'staff') {
    return staffIds;
  }
  return staffIds.filter((id) => targets.some((target) => target.coach_id === id));
}

/**
 * Returns who `scope` and its `targets` address: the `players`, their active `guardians`, the `staffIds`,
 * and the `accountIds` of all recipients, which exclude the caller.
 */
export async function resolveAudience(context, scope, targets) {
  const addressedPlayers = await listAddressedPlayers(context, scope, targets);
  const players = addressedPlayers.filter((player) => !player.archived_at);
  const guardians = await familyLinksRepo.listGuardians(
    context,
    players.map((player) => player.id),
  );
  const staffIds = await listAddressedStaffIds(context, scope, targets);
  const addressedIds = removeDuplicates([...guardians.map((guardian) => guardian.account_id), ...staffIds]);
  return { players, guardians, staffIds, accountIds: addressedIds.filter((id) => id !== context.account.id) };
}

export async function previewAudience(context, fields) {
  const targets = await getTargets(context, fields);
  const { players, guardians, accountIds } = await resolveAudience(context, fields.scope, targets);
  const reachablePlayerIds = new Set(guardians.map((guardian) => guardian.player_id));
  return {
    recipient_count: accountIds.length,
    unreachable_player_names: players
      .filter((player) => !reachablePlayerIds.has(player.id))
      .map((player) => player.first_name),
  };
}
