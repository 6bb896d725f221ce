import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as devicesRepo from '../repos/devices.repo.js';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as linkTokensRepo from '../repos/linkTokens.repo.js';
import { HttpError } from '../utils/errors.js';
import { publishEvent, publishMemberChange } from './events.service.js';
import { linkGuardian } from './familyLinks.service.js';
import { inviteAccounts } from './invitations.service.js';

/** Audits `action`, and tells the staff's apps. */
async function recordAccountAction(context, action, accountId) {
  await auditRepo.insertAuditEntries(context, action, [{ account_id: accountId }]);
  await publishMemberChange(context);
}

export async function assertNotLastAdmin(context, accountId) {
  const adminIds = await accountsRepo.lockActiveAdmins(context);
  if (adminIds.every((adminId) => adminId === accountId)) {
    throw new HttpError(
      409,
      'LAST_ADMIN',
      `Account ${accountId} is the last active admin of its organisation`,
    );
  }
}

// An unconfirmed address receives no reset link, so an admin cannot take an account over through it.
async function changeEmail(context, account, email) {
  await accountsRepo.updateAccountEmail(context, account.id, { email, is_email_confirmed: false });
  await linkTokensRepo.deleteLinkTokens(context, [account.id]);
  await recordAccountAction(context, 'account_email_changed', account.id);
  if (account.status === 'invited' && account.invited_at) {
    await inviteAccounts(context, [account.id]);
  }
  if (account.activated_at) {
    const payload = {
      account_id: account.id,
      previous_email: account.email,
      was_confirmed: account.is_email_confirmed,
    };
    await jobsRepo.enqueueJobs(context, 'sendEmailChangedMail', [payload]);
  }
}

export async function createAccount(context, { player_ids, ...fields }) {
  const accountId = await accountsRepo.insertAccount(context, { ...fields, org_id: context.account.org_id });
  await inviteAccounts(context, [accountId]);
  await recordAccountAction(context, 'account_created', accountId);
  if (player_ids.length > 0) {
    await linkGuardian(context, accountId, player_ids);
  }
  return accountsRepo.getAccount(context, accountId);
}

export async function updateAccount(context, accountId, { email, ...changes }) {
  if (changes.role && changes.role !== 'admin') {
    await assertNotLastAdmin(context, accountId);
  }
  const account = await accountsRepo.lockAccount(context, accountId);
  await accountsRepo.updateAccount(context, accountId, changes);
  if (changes.display_name && changes.display_name !== account.display_name) {
    await recordAccountAction(context, 'account_renamed', accountId);
  }
  if (changes.role && changes.role !== account.role) {
    await recordAccountAction(context, 'account_role_changed', accountId);
  }
  if (email && email !== account.email) {
    await changeEmail(context, account, email);
  }
  publishEvent(context, [accountId], 'account.changed');
  return accountsRepo.getAccount(context, accountId);
}

export async function suspendAccount(context, accountId) {
  await assertNotLastAdmin(context, accountId);
  const account = await accountsRepo.lockAccount(context, accountId);
  if (account.status === 'suspended') {
    return account;
  }
  await accountsRepo.updateAccount(context, accountId, { status: 'suspended' });
  await linkTokensRepo.deleteLinkTokens(context, [accountId]);
  await devicesRepo.deleteAccountDevices(context, accountId);
  const revokedTokenIds = await accessTokensRepo.revokeAccessTokens(context, accountId);
  context.afterCommit(() => context.realtime.disconnectTokens(revokedTokenIds));
  await recordAccountAction(context, 'account_suspended', accountId);
  return accountsRepo.getAccount(context, accountId);
}

export async function reactivateAccount(context, accountId) {
  const account = await accountsRepo.lockAccount(context, accountId);
  if (account.status !== 'suspended') {
    return account;
  }
  if (account.activated_at) {
    await accountsRepo.updateAccount(context, accountId, { status: 'active' });
  } else if (account.invited_at) {
    await inviteAccounts(context, [accountId]);
  } else {
    await accountsRepo.updateAccount(context, accountId, { status: 'invited' });
  }
  await recordAccountAction(context, 'account_reactivated', accountId);
  return accountsRepo.getAccount(context, accountId);
}

/** `email` is the address that the holder saw, in case an admin has changed it again since. */
export async function confirmOwnEmail(context, email) {
  const account = await accountsRepo.lockAccount(context, context.account.id);
  if (email !== account.email) {
    throw new HttpError(409, 'EMAIL_MISMATCH', `${email} is not the current email of account ${account.id}`);
  }
  await accountsRepo.updateAccountEmail(context, account.id, { is_email_confirmed: true });
  if (!account.is_email_confirmed) {
    await recordAccountAction(context, 'account_email_confirmed', account.id);
  }
  return accountsRepo.getAccount(context, account.id);
}
