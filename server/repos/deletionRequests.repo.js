import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';
import { selectPlayerSummary } from './players.repo.js';

const SELECT_REQUESTS = sql`
  SELECT id, account_id, player_id, requester_id, created_at, ${selectPlayerSummary(sql`player_id`)} AS player,
    (SELECT display_name FROM accounts WHERE id = requester_id) AS requester_name,
    (SELECT role FROM accounts WHERE id = requester_id) AS requester_role
  FROM deletion_requests
`;

export async function listRequests(context, page) {
  const rows = await runQuery(
    context,
    sql`${SELECT_REQUESTS} WHERE org_id = ${context.account.org_id} ${paginateBy(sql`created_at`, sql`id`, page)}`,
  );
  return createPage(rows, page.limit, (request) => [request.created_at, request.id]);
}

export async function getRequest(context, requestId) {
  const request = await findRow(context, sql`${SELECT_REQUESTS} WHERE id = ${requestId}`);
  return requireRecord(request, `Deletion request ${requestId}`);
}

export async function getTargetRequest(context, { account_id, player_id }) {
  const request = await findRow(
    context,
    sql`${SELECT_REQUESTS} WHERE account_id = ${account_id} OR player_id = ${player_id}`,
  );
  return requireRecord(request, `The deletion request for ${account_id ?? player_id}`);
}

/** Returns false if the account or the player already has a request. */
export async function insertRequest(context, { account_id, player_id }) {
  const { id, org_id } = context.account;
  const insertedRow = await findRow(
    context,
    sql`
      INSERT INTO deletion_requests (org_id, requester_id, account_id, player_id)
      VALUES (${org_id}, ${id}, ${account_id}, ${player_id})
      ON CONFLICT DO NOTHING
      RETURNING id
    `,
  );
  return Boolean(insertedRow);
}

export async function deleteRequest(context, requestId) {
  const deletedRow = await findRow(
    context,
    sql`DELETE FROM deletion_requests WHERE id = ${requestId} RETURNING id`,
  );
  requireRecord(deletedRow, `Deletion request ${requestId}`);
}
