import { Op } from 'sequelize';

export async function saveLinkToken({ models, transaction }, fields) {
  await models.LinkToken.upsert(fields, { transaction });
}

export function findLinkToken({ models, now, transaction }, tokenHash, purpose) {
  return models.LinkToken.findOne({
    where: { token_hash: tokenHash, purpose, expires_at: { [Op.gt]: now } },
    raw: true,
    transaction,
  });
}

export async function deleteLinkTokens({ models, transaction }, accountIds) {
  await models.LinkToken.destroy({ where: { account_id: accountIds }, transaction });
}

export async function deleteExpiredLinkTokens({ models, now, transaction }) {
  await models.LinkToken.destroy({ where: { expires_at: { [Op.lte]: now } }, transaction });
}
