import { runInTransaction } from '../database/context.js';
import { getTranslator } from '../i18n/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import { issueLinkToken } from '../services/linkTokens.service.js';
import { composeMail } from '../templates/index.js';
import { waitForEarlierJobs } from './ordering.js';

function composeAccountMail(account, textKey, actionUrl) {
  const t = getTranslator(account.locale);
  const replace = { organisation_name: account.organisation.name, email: account.email };
  return composeMail(account, {
    subject: t(`mail.${textKey}.subject`, { replace }),
    message: t(`mail.${textKey}.message`, { replace }),
    action: actionUrl && { label: t(`mail.${textKey}.action`), url: actionUrl },
    note: t(`mail.${textKey}.note`, { replace }),
  });
}

async function sendLinkMail(ownerContext, job, { purpose, path, isEligible }) {
  await waitForEarlierJobs(ownerContext, job);
  const mail = await runInTransaction(ownerContext, async (context) => {
    // The lock stops the token from reaching an address that an admin is replacing at the same time.
    const account = await accountsRepo.lockAccount(context, job.payload.account_id);
    if (!isEligible(account)) {
      return null;
    }
    const token = await issueLinkToken(context, account, purpose);
    return composeAccountMail(account, purpose, `${context.config.PUBLIC_URL}/${path}?token=${token}`);
  });
  if (mail) {
    // It has no `id`: a retry voids the previous link, so its mail must not be dropped as a duplicate.
    await ownerContext.mailer.send(mail);
  }
}

export function sendActivationMail(context, _payload, job) {
  return sendLinkMail(context, job, {
    purpose: 'activation',
    path: 'activate',
    isEligible: (account) => account.status === 'invited',
  });
}

export function sendPasswordResetMail(context, _payload, job) {
  return sendLinkMail(context, job, {
    purpose: 'password_reset',
    path: 'reset-password',
    isEligible: (account) => account.status === 'active' && account.is_email_confirmed,
  });
}

/** It waits for no earlier job: consecutive changes write to different addresses, and each names the current one. */
export async function sendEmailChangedMail(context, { account_id, previous_email, was_confirmed }, job) {
  const account = await accountsRepo.getAccount(context, account_id);
  // An unconfirmed address may be a stranger's, who must learn neither the holder's name nor the new address.
  const mail = was_confirmed
    ? composeAccountMail(account, 'email_changed')
    : composeAccountMail({ ...account, display_name: null }, 'unconfirmed_email_changed');
  await context.mailer.send({
    ...mail,
    to: previous_email,
    id: `${account_id}.${job.created_at.getTime()}`,
    date: job.created_at,
  });
}
