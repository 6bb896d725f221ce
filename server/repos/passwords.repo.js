import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

/** Lists the activated accounts that have `email`, in every organisation. */
export function listCredentials(context, email) {
  return runQuery(
    context,
    sql`
      SELECT account.id, account.org_id, account.status, password_hash,
        json_build_object('id', organisation.id, 'name', name, 'type', type) AS organisation
      FROM account_emails
      JOIN account_passwords USING (account_id)
      JOIN accounts AS account ON account.id = account_id
      JOIN organisations AS organisation ON organisation.id = account.org_id
      WHERE email = ${email}
      ORDER BY name
    `,
  );
}

export async function getPasswordHash({ models, transaction }, accountId) {
  const password = await models.AccountPassword.findByPk(accountId, { raw: true, transaction });
  return password.password_hash;
}

export async function savePasswordHash({ models, transaction }, accountId, passwordHash) {
  await models.AccountPassword.upsert(
    { account_id: accountId, password_hash: passwordHash },
    { transaction },
  );
}
