import { randomUUID } from 'node:crypto';
import { SCHEDULE_NOTIFICATION_TYPES } from '@tamis/domain';
import { setTransactionAccount } from '../database/context.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as notificationsRepo from '../repos/notifications.repo.js';
import { groupBy, removeDuplicates } from '../utils/collections.js';
import { publishEvent } from './events.service.js';

// A draft is `{ type, player_id?, session_id?, group_id?, subject_id?, data }`. Its `data` ends up on lock
// screens and in mail: it holds first names, dates and courts, never the text of a message, remark or
// absence reason. So that an erasure finds it, a draft that names an account other than the caller's sets
// `named_account_id`, and one that names several players sets `data.player_ids`.

/** Sends each draft to its `account_id`, unless that is the caller or null (an erased coach), for its `audience`. */
export async function notifyAccounts(context, drafts) {
  const notifications = drafts
    .filter((draft) => draft.account_id !== null && draft.account_id !== context.account.id)
    .map((draft) => ({ ...draft, id: randomUUID() }));
  if (notifications.length === 0) {
    return;
  }
  await notificationsRepo.insertNotifications(context, notifications);
  publishEvent(
    context,
    removeDuplicates(notifications.map(({ account_id }) => account_id)),
    'notification.new',
  );
}

/** Copies each draft for its player's `guardians`, a result of `listReachableGuardians`. */
export function addressToGuardians(drafts, guardians) {
  const draftsByPlayerId = groupBy(drafts, (draft) => draft.player_id);
  return guardians.flatMap(({ player_id, account_id, is_active }) =>
    (draftsByPlayerId.get(player_id) ?? [])
      .filter((draft) => is_active || SCHEDULE_NOTIFICATION_TYPES.includes(draft.type))
      .map((draft) => ({ ...draft, account_id, audience: 'family' })),
  );
}

/** Sends each draft to its player's guardians but the caller. Until activation, a guardian gets only mail. */
export async function notifyGuardians(context, drafts) {
  if (drafts.length === 0) {
    return;
  }
  const playerIds = removeDuplicates(drafts.map((draft) => draft.player_id));
  const guardians = await familyLinksRepo.listReachableGuardians(context, playerIds);
  await notifyAccounts(context, addressToGuardians(drafts, guardians));
}

/** Does the same for a job, which has no caller: each draft is sent in the name of its `org_id`. */
export async function notifyGuardiansFromJob(context, drafts) {
  for (const [org_id, organisationDrafts] of groupBy(drafts, (draft) => draft.org_id)) {
    const account = { id: null, org_id, role: 'admin' };
    await setTransactionAccount(context, account);
    await notifyGuardians({ ...context, account }, organisationDrafts);
  }
}

/** Sends each draft to its `account_id`, unless that is the caller. */
export async function notifyStaff(context, drafts) {
  await notifyAccounts(
    context,
    drafts.map((draft) => ({ ...draft, audience: 'staff' })),
  );
}
