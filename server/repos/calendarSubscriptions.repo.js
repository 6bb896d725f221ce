import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';

const SUBSCRIPTION_COLUMNS = sql`audience, created_at, fetched_at`;

export function listSubscriptions(context) {
  return runQuery(
    context,
    sql`
      SELECT ${SUBSCRIPTION_COLUMNS}
      FROM calendar_subscriptions
      WHERE account_id = ${context.account.id}
      ORDER BY audience
    `,
  );
}

export function saveSubscription(context, { audience, token_hash }) {
  return findRow(
    context,
    sql`
      INSERT INTO calendar_subscriptions (account_id, org_id, audience, token_hash)
      VALUES (${context.account.id}, ${context.account.org_id}, ${audience}, ${token_hash})
      ON CONFLICT (account_id, audience)
        DO UPDATE SET token_hash = ${token_hash}, created_at = now(), fetched_at = NULL
      RETURNING ${SUBSCRIPTION_COLUMNS}
    `,
  );
}

/** Returns the `audience` and the `account` of a token, or undefined unless an active account holds it. */
export function markSubscriptionFetched(context, tokenHash) {
  return findRow(
    context,
    sql`
      UPDATE calendar_subscriptions SET fetched_at = ${context.now}
      FROM accounts
      WHERE token_hash = ${tokenHash} AND accounts.id = account_id AND status = 'active'
      RETURNING audience,
        json_build_object('id', accounts.id, 'org_id', accounts.org_id, 'role', role, 'locale', locale) AS account
    `,
  );
}

export async function deleteSubscription(context, audience) {
  await runQuery(
    context,
    sql`DELETE FROM calendar_subscriptions WHERE account_id = ${context.account.id} AND audience = ${audience}`,
  );
}

export async function deleteAccountSubscriptions(context, accountId) {
  await runQuery(context, sql`DELETE FROM calendar_subscriptions WHERE account_id = ${accountId}`);
}
