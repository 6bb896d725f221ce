import { ACTIVATION_LINK_LIFETIME_HOURS } from '@tamis/domain';
import dayjs from 'dayjs';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as linkTokensRepo from '../repos/linkTokens.repo.js';
import { HttpError } from '../utils/errors.js';
import { generateToken, hashToken } from '../utils/tokens.js';

const LIFETIME_HOURS = { activation: ACTIVATION_LINK_LIFETIME_HOURS, password_reset: 1 };

/** Returns a new token, which voids the account's previous one. */
export async function issueLinkToken(context, account, purpose) {
  const token = generateToken();
  await linkTokensRepo.saveLinkToken(context, {
    account_id: account.id,
    org_id: account.org_id,
    purpose,
    token_hash: hashToken(token),
    expires_at: dayjs(context.now).add(LIFETIME_HOURS[purpose], 'hour').toDate(),
  });
  return token;
}

/** Returns the account of a valid token, or null. The token stays valid. */
export async function findLinkAccount(context, token, purpose) {
  const linkToken = await linkTokensRepo.findLinkToken(context, hashToken(token), purpose);
  return linkToken && accountsRepo.getAccount(context, linkToken.account_id);
}

export async function getLinkAccount(context, token, purpose) {
  const account = await findLinkAccount(context, token, purpose);
  if (!account) {
    throw new HttpError(409, 'LINK_INVALID', `The ${purpose} token is unknown, expired, replaced or used`);
  }
  return account;
}

/** Voids the token and returns its account. Call it in a transaction. */
export async function consumeLinkToken(context, token, purpose) {
  const { id } = await getLinkAccount(context, token, purpose);
  await accountsRepo.lockAccount(context, id);
  // The transaction that held the lock may have used or voided the token.
  const account = await getLinkAccount(context, token, purpose);
  await linkTokensRepo.deleteLinkTokens(context, [id]);
  return account;
}
