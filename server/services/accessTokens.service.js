import dayjs from 'dayjs';
import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import { HttpError } from '../utils/errors.js';
import { generateToken, hashToken } from '../utils/tokens.js';

// Longer than the summer holidays, so that families stay signed in between two seasons.
const IDLE_TIMEOUT_DAYS = 120;

function getExpiryTime(context) {
  return dayjs(context.now).add(IDLE_TIMEOUT_DAYS, 'day').toDate();
}

export function createSuspendedError() {
  return new HttpError(403, 'ACCOUNT_SUSPENDED', 'Account suspended');
}

export async function issueAccessToken(context, accountId) {
  const account = await accountsRepo.getAccount(context, accountId);
  const token = generateToken();
  await accessTokensRepo.insertAccessToken(context, {
    token_hash: hashToken(token),
    account_id: account.id,
    org_id: account.org_id,
    expires_at: getExpiryTime(context),
  });
  return { token, account };
}

/** Returns the caller that `token` identifies. Status and role are read again for every request. */
export async function authenticateAccessToken(context, token) {
  const record =
    typeof token === 'string' && (await accessTokensRepo.findAccessToken(context, hashToken(token)));
  if (record?.status === 'suspended') {
    throw createSuspendedError();
  }
  if (!record || record.is_revoked || record.expires_at <= context.now) {
    throw new HttpError(401, 'UNAUTHENTICATED', 'The bearer token is missing, expired or revoked');
  }
  // Extending at most once a day keeps writes out of ordinary reads.
  const expiresAt = getExpiryTime(context);
  if (dayjs(expiresAt).diff(record.expires_at, 'day') >= 1) {
    await accessTokensRepo.extendAccessToken(context, record.id, expiresAt);
  }
  return { id: record.account_id, org_id: record.org_id, role: record.role, access_token_id: record.id };
}

export async function signOut(context) {
  const tokenId = context.account.access_token_id;
  await accessTokensRepo.deleteAccessToken(context, tokenId);
  context.realtime.disconnectTokens([tokenId]);
}
