import * as accountsRepo from '../repos/accounts.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import { removeDuplicates } from '../utils/collections.js';

// In the services, `publish…` sends socket events, `notify…` creates notifications, and `broadcast…` does both.

/**
 * Sends a socket event to the accounts once the transaction commits. `payload` holds ids only. An account that
 * is not active has no socket, and receives nothing.
 */
export function publishEvent(context, accountIds, eventName, payload = {}) {
  context.afterCommit(() => context.realtime.emitToAccounts(accountIds, eventName, payload));
}

/** Tells an organisation's staff that one of its accounts, or the family links of one, changed. */
export async function publishMemberChange(context, orgId = context.account.org_id) {
  const staff = await accountsRepo.listActiveStaff(context, [orgId]);
  const accountIds = staff.map((account) => account.id);
  publishEvent(context, accountIds, 'member.changed');
}

/**
 * Sends `eventName`, with the `player_id`, to the readers of a `record` that has `player_id` and `org_id`.
 * Unless `isShared`, the staff of other organisations are not among them.
 */
export async function publishRecordChange(
  context,
  record,
  eventName,
  { isHiddenFromSpecialists = false, isShared = true } = {},
) {
  const guardianIds = await familyLinksRepo.listGuardianIds(context, [record.player_id]);
  const staff = await accountsRepo.listStaffReaders(context, record);
  const accountIds = [
    ...guardianIds,
    ...staff
      .filter(({ role }) => role !== 'specialist' || !isHiddenFromSpecialists)
      .filter(({ org_id }) => isShared || org_id === record.org_id)
      .map(({ id }) => id),
  ];
  publishEvent(context, accountIds, eventName, { player_id: record.player_id });
}

/**
 * Sends one event about any number of players to the coaching staff of `orgIds` and the guardians of
 * `playerIds`. Not all of them read each player, so `payload` must name none.
 */
export async function publishToCoachesAndGuardians(context, { orgIds, playerIds }, eventName, payload) {
  const coaches = await accountsRepo.listActiveCoaches(context, removeDuplicates(orgIds));
  const guardianIds = await familyLinksRepo.listGuardianIds(context, removeDuplicates(playerIds));
  const accountIds = [...coaches.map((coach) => coach.id), ...guardianIds];
  publishEvent(context, accountIds, eventName, payload);
}
