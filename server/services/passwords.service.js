import { runInTransaction } from '../database/context.js';
import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as calendarSubscriptionsRepo from '../repos/calendarSubscriptions.repo.js';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as linkTokensRepo from '../repos/linkTokens.repo.js';
import * as passwordsRepo from '../repos/passwords.repo.js';
import { HttpError } from '../utils/errors.js';
import { hashPassword, verifyPassword } from '../utils/passwords.js';
import { issueAccessToken } from './accessTokens.service.js';
import { publishMemberChange } from './events.service.js';
import { consumeLinkToken } from './linkTokens.service.js';
import { countPasswordAttempt, countResetRequest, revertPasswordAttempt } from './rateLimits.service.js';

function recordOwnAction(context, action, account) {
  return auditRepo.insertAuditEntries({ ...context, account }, action, [{ account_id: account.id }]);
}

/** Also voids any reset link or calendar address, and signs out every device but that of `keptTokenId`. */
async function setPassword(context, accountId, password, keptTokenId) {
  await passwordsRepo.savePasswordHash(context, accountId, await hashPassword(password));
  await linkTokensRepo.deleteLinkTokens(context, [accountId]);
  await calendarSubscriptionsRepo.deleteAccountSubscriptions(context, accountId);
  const deletedTokenIds = await accessTokensRepo.deleteAccessTokens(context, accountId, keptTokenId);
  context.afterCommit(() => context.realtime.disconnectTokens(deletedTokenIds));
}

/** `activated_at` also records when the holder accepted the data notice. */
export function activateAccount(ownerContext, { token, password }) {
  return runInTransaction(ownerContext, async (context) => {
    const { id, org_id } = await consumeLinkToken(context, token, 'activation');
    await setPassword(context, id, password);
    await accountsRepo.updateAccount(context, id, { status: 'active', activated_at: context.now });
    await accountsRepo.updateAccountEmail(context, id, { is_email_confirmed: true });
    await recordOwnAction(context, 'account_activated', { id, org_id });
    await publishMemberChange(context, org_id);
    return issueAccessToken(context, id);
  });
}

export async function requestPasswordReset(context, email) {
  await countResetRequest(context, email);
  const accounts = await passwordsRepo.listCredentials(context, email);
  const payloads = accounts.map((account) => ({ account_id: account.id }));
  await jobsRepo.enqueueJobs(context, 'sendPasswordResetMail', payloads);
}

export function resetPassword(ownerContext, { token, password }) {
  return runInTransaction(ownerContext, async (context) => {
    const { id, org_id } = await consumeLinkToken(context, token, 'password_reset');
    await setPassword(context, id, password);
    await recordOwnAction(context, 'password_reset', { id, org_id });
    return issueAccessToken(context, id);
  });
}

export async function changePassword(ownerContext, { current_password, new_password }) {
  const { id, email } = await accountsRepo.getAccount(ownerContext, ownerContext.account.id);
  await countPasswordAttempt(ownerContext, email);
  const passwordHash = await passwordsRepo.getPasswordHash(ownerContext, id);
  if (!(await verifyPassword(passwordHash, current_password))) {
    throw new HttpError(409, 'CURRENT_PASSWORD_INVALID', `current_password does not match account ${id}`);
  }
  await revertPasswordAttempt(ownerContext, email);
  await runInTransaction(ownerContext, async (context) => {
    await setPassword(context, id, new_password, context.account.access_token_id);
    await recordOwnAction(context, 'password_changed', context.account);
  });
}
