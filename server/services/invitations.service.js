import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as linkTokensRepo from '../repos/linkTokens.repo.js';
import { HttpError } from '../utils/errors.js';
import { publishMemberChange } from './events.service.js';

// The job creates the new token, so that no token is ever stored in a job payload.
export async function inviteAccounts(context, accountIds) {
  await accountsRepo.markAccountsInvited(context, accountIds);
  await linkTokensRepo.deleteLinkTokens(context, accountIds);
  const payloads = accountIds.map((account_id) => ({ account_id }));
  await jobsRepo.enqueueJobs(context, 'sendActivationMail', payloads);
}

async function sendAuditedInvitations(context, accounts) {
  const toSubject = ({ id }) => ({ account_id: id });
  const firstSubjects = accounts.filter((account) => !account.invited_at).map(toSubject);
  const resentSubjects = accounts.filter((account) => account.invited_at).map(toSubject);
  await inviteAccounts(
    context,
    accounts.map(({ id }) => id),
  );
  await auditRepo.insertAuditEntries(context, 'activation_sent', firstSubjects);
  await auditRepo.insertAuditEntries(context, 'activation_resent', resentSubjects);
  await publishMemberChange(context);
  return { sent_count: firstSubjects.length, resent_count: resentSubjects.length };
}

export async function resendActivation(context, accountId) {
  const account = await accountsRepo.lockAccount(context, accountId);
  if (account.status !== 'invited') {
    throw new HttpError(409, 'ACCOUNT_NOT_INVITED', `Account ${accountId} is ${account.status}, not invited`);
  }
  await sendAuditedInvitations(context, [account]);
  return accountsRepo.getAccount(context, accountId);
}

/** `recipients` is `not_activated`, or `not_invited` for those among them who never got a link. */
export async function sendInvitations(context, recipients) {
  const accounts = await accountsRepo.lockUnactivatedAccounts(context);
  const isRecipient = (account) => recipients === 'not_activated' || !account.invited_at;
  return sendAuditedInvitations(context, accounts.filter(isRecipient));
}
