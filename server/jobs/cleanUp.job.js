import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as linkTokensRepo from '../repos/linkTokens.repo.js';

export async function deleteExpiredTokens(context) {
  await accessTokensRepo.deleteExpiredAccessTokens(context);
  await linkTokensRepo.deleteExpiredLinkTokens(context);
}
