import { runInTransaction } from '../database/context.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as passwordsRepo from '../repos/passwords.repo.js';
import { HttpError } from '../utils/errors.js';
import { hashPassword, verifyPassword } from '../utils/passwords.js';
import { createSuspendedError, issueAccessToken } from './accessTokens.service.js';
import { countPasswordAttempt, countPasswordFailure, revertPasswordAttempt } from './rateLimits.service.js';

function createInvalidCredentialsError() {
  return new HttpError(401, 'INVALID_CREDENTIALS', 'Invalid credentials');
}

async function filterByPassword(accounts, password) {
  if (accounts.length === 0) {
    // Takes as long as a verification, so that the response time does not reveal an unknown address.
    await hashPassword(password);
  }
  const results = await Promise.all(
    accounts.map((account) => verifyPassword(account.password_hash, password)),
  );
  return accounts.filter((_account, index) => results[index]);
}

// A reset or a suspension that committed during the verification could not revoke the new token.
function issueTokenIfUnchanged(ownerContext, { id, password_hash }) {
  return runInTransaction(ownerContext, async (context) => {
    const { status } = await accountsRepo.lockAccount(context, id);
    if ((await passwordsRepo.getPasswordHash(context, id)) !== password_hash) {
      throw createInvalidCredentialsError();
    }
    if (status === 'suspended') {
      throw createSuspendedError();
    }
    return issueAccessToken(context, id);
  });
}

export async function signIn(context, { email, password, org_id }) {
  await countPasswordAttempt(context, email);
  const accounts = await passwordsRepo.listCredentials(context, email);
  const candidates = accounts.filter((account) => !org_id || account.org_id === org_id);
  const matches = await filterByPassword(candidates, password);
  if (matches.length === 0) {
    throw createInvalidCredentialsError();
  }
  // An admin of another organisation can give their own account this address, and then try any password.
  if (matches.length < candidates.length) {
    await countPasswordFailure(context, email);
  }
  await revertPasswordAttempt(context, email);

  const activeMatches = matches.filter((account) => account.status === 'active');
  if (activeMatches.length === 0) {
    throw createSuspendedError();
  }
  if (activeMatches.length > 1) {
    throw new HttpError(409, 'ORGANISATION_REQUIRED', 'The credentials match several accounts; send org_id', {
      organisations: activeMatches.map((account) => account.organisation),
    });
  }
  return issueTokenIfUnchanged(context, activeMatches[0]);
}
