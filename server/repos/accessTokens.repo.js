import { Op } from 'sequelize';
import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';

export function findAccessToken(context, tokenHash) {
  return findRow(
    context,
    sql`
      SELECT token.id, token.expires_at, token.is_revoked, token.account_id, token.org_id, role, status
      FROM access_tokens AS token
      JOIN accounts ON accounts.id = token.account_id
      WHERE token_hash = ${tokenHash}
    `,
  );
}

/** Returns `{ id, org_id, role }` of the token's account; 404 unless the token can still authenticate. */
export async function getAccessTokenAccount(context, tokenId) {
  const account = await findRow(
    context,
    sql`
      SELECT accounts.id, accounts.org_id, role
      FROM access_tokens AS token
      JOIN accounts ON accounts.id = token.account_id
      WHERE token.id = ${tokenId} AND NOT is_revoked AND expires_at > ${context.now} AND status = 'active'
    `,
  );
  return requireRecord(account, `Access token ${tokenId}`);
}

export async function insertAccessToken({ models, transaction }, fields) {
  await models.AccessToken.create(fields, { transaction });
}

export async function extendAccessToken({ models, transaction }, tokenId, expiresAt) {
  await models.AccessToken.update({ expires_at: expiresAt }, { where: { id: tokenId }, transaction });
}

/** Returns the revoked ids. The rows stay, so that a suspended account's token still identifies it. */
export async function revokeAccessTokens(context, accountId) {
  const tokens = await runQuery(
    context,
    sql`UPDATE access_tokens SET is_revoked = true WHERE account_id = ${accountId} RETURNING id`,
  );
  return tokens.map((token) => token.id);
}

export async function deleteAccessToken({ models, transaction }, tokenId) {
  await models.AccessToken.destroy({ where: { id: tokenId }, transaction });
}

/** Deletes the account's tokens other than `keptTokenId`, and returns their ids. */
export async function deleteAccessTokens(context, accountId, keptTokenId = null) {
  const tokens = await runQuery(
    context,
    sql`
      DELETE FROM access_tokens
      WHERE account_id = ${accountId} AND id IS DISTINCT FROM ${keptTokenId}
      RETURNING id
    `,
  );
  return tokens.map((token) => token.id);
}

export async function deleteExpiredAccessTokens({ models, now, transaction }) {
  await models.AccessToken.destroy({ where: { expires_at: { [Op.lte]: now } }, transaction });
}
