import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

const MAX_DEVICE_COUNT = 10;

/** Gives the device token to the caller, and keeps only the caller's most recent devices. */
export async function saveDevice(context, { token, platform }) {
  const { account, models, now, transaction } = context;
  await models.DeviceToken.upsert(
    {
      token,
      platform,
      account_id: account.id,
      org_id: account.org_id,
      access_token_id: account.access_token_id,
      registered_at: now,
    },
    { transaction },
  );
  await runQuery(
    context,
    sql`
      DELETE FROM device_tokens
      WHERE token IN (
        SELECT token
        FROM device_tokens
        WHERE account_id = ${account.id}
        ORDER BY registered_at DESC
        OFFSET ${MAX_DEVICE_COUNT}
      )
    `,
  );
}

/** Lists the devices on which the account is still signed in. */
export function listDevices(context, accountId) {
  return runQuery(
    context,
    sql`
      SELECT token, platform
      FROM device_tokens AS device
      JOIN access_tokens ON access_tokens.id = access_token_id
      WHERE device.account_id = ${accountId} AND NOT is_revoked AND expires_at > ${context.now}
      ORDER BY registered_at
    `,
  );
}

export async function deleteDevices({ models, transaction }, tokens) {
  await models.DeviceToken.destroy({ where: { token: tokens }, transaction });
}

export async function deleteAccountDevices({ models, transaction }, accountId) {
  await models.DeviceToken.destroy({ where: { account_id: accountId }, transaction });
}

export async function deleteSignInDevices({ models, transaction }, accessTokenId) {
  await models.DeviceToken.destroy({ where: { access_token_id: accessTokenId }, transaction });
}
