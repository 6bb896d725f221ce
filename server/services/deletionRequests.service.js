import { ADMIN_ROLES, getDeletionKind } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as requestsRepo from '../repos/deletionRequests.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import { HttpError } from '../utils/errors.js';
import { publishEvent } from './events.service.js';
import { notifyAccounts, notifyGuardians, notifyStaff } from './notifications.service.js';
import { assertGuardian } from './recordPermissions.service.js';

/** Audits `change`, which is `requested`, `withdrawn` or `declined`, and tells the request's readers. */
async function recordChange(context, request, change) {
  const { account_id, player_id } = request;
  const action = `${getDeletionKind(request)}_deletion_${change}`;
  await auditRepo.insertAuditEntries(context, action, [{ account_id, player_id }]);

  const adminIds = await accountsRepo.listActiveMemberIds(context, ADMIN_ROLES);
  const otherReaderIds = player_id
    ? await familyLinksRepo.listLinkedAccountIds(context, player_id)
    : [account_id];
  publishEvent(context, [...adminIds, ...otherReaderIds], 'deletion-request.changed');
}

// The other guardians are told too, so that they can export the record or object.
async function notifyAboutRequest(context, request) {
  const { id, player_id, player, requester_name } = request;
  const draft = {
    type: `${getDeletionKind(request)}_deletion_requested`,
    player_id,
    subject_id: id,
    data: { author_name: requester_name, player_name: player?.first_name },
  };
  const adminIds = await accountsRepo.listActiveMemberIds(context, ADMIN_ROLES);
  await notifyStaff(
    context,
    adminIds.map((account_id) => ({ ...draft, account_id })),
  );
  if (player_id) {
    await notifyGuardians(context, [draft]);
  }
}

function notifyAboutRefusal(context, { account_id, player_id, player, requester_role }) {
  if (player_id) {
    const data = { player_name: player.first_name };
    return notifyGuardians(context, [{ type: 'player_deletion_declined', player_id, data }]);
  }
  const audience = requester_role === 'family' ? 'family' : 'staff';
  return notifyAccounts(context, [{ type: 'account_deletion_declined', account_id, audience, data: {} }]);
}

/** Without `player_id`, it is for the caller's account. A repeated call returns the pending request. */
export async function createRequest(context, { player_id }) {
  if (player_id) {
    await assertGuardian(context, player_id);
  }
  const target = player_id ? { player_id } : { account_id: context.account.id };
  const isNew = await requestsRepo.insertRequest(context, target);
  const request = await requestsRepo.getTargetRequest(context, target);
  if (isNew) {
    await recordChange(context, request, 'requested');
    await notifyAboutRequest(context, request);
  }
  return request;
}

export async function withdrawRequest(context, requestId) {
  const request = await requestsRepo.getRequest(context, requestId);
  if (request.requester_id !== context.account.id) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${context.account.id} did not make request ${requestId}`);
  }
  await requestsRepo.deleteRequest(context, requestId);
  await recordChange(context, request, 'withdrawn');
}

export async function declineRequest(context, requestId) {
  const request = await requestsRepo.getRequest(context, requestId);
  await requestsRepo.deleteRequest(context, requestId);
  await recordChange(context, request, 'declined');
  await notifyAboutRefusal(context, request);
}
