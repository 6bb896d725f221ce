import sql from 'sql-template-tag';
import { includeIf, runQuery } from '../database/query.js';
import { createPage } from '../utils/pagination.js';
import { matchSearch, paginateBy } from './fragments.js';

/** The columns that tell people apart, without an address, for the row `account` and a player. */
function selectRelationColumns(playerId) {
  return sql`
    account.role, account.org_id,
    (SELECT name FROM organisations WHERE id = account.org_id) AS organisation_name,
    EXISTS (SELECT FROM family_links WHERE account_id = account.id AND player_id = ${playerId}) AS is_guardian,
    (
      SELECT min(role_label)
      FROM group_members
      JOIN sharing_groups ON sharing_groups.id = group_id
      WHERE account_id = account.id AND sharing_groups.player_id = ${playerId} AND archived_at IS NULL
    ) AS role_label
  `;
}

// The likeliest readers come first, and the staff of other organisations last.
const ELIGIBLE_READER_SORT_KEY = sql`
  CASE
    WHEN is_guardian THEN '1'
    WHEN role_label IS NOT NULL THEN '2'
    WHEN org_id = get_org_id() THEN '3'
    ELSE '4'
  END || search_name
`;

/** Lists the other accounts that the caller can name for a document about the player. */
export async function listEligibleReaders(context, { player_id, search, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      SELECT *, ${ELIGIBLE_READER_SORT_KEY} AS sort_key
      FROM (
        SELECT account.id, display_name, search_name, ${selectRelationColumns(player_id)}
        FROM accounts AS account
        WHERE org_id = ANY (ARRAY(SELECT org_id FROM player_organisations WHERE player_id = ${player_id}))
      ) AS candidate
      WHERE id <> ${context.account.id} AND can_account_read(id, ${player_id}, ${context.account.org_id})
      ${includeIf(search, sql`AND ${matchSearch(sql`search_name`, search)}`)}
      ${paginateBy(ELIGIBLE_READER_SORT_KEY, sql`id`, page)}
    `,
  );
  const { data, meta } = createPage(rows, page.limit, (account) => [account.sort_key, account.id]);
  return { data: data.map(({ search_name, sort_key, ...account }) => account), meta };
}

/** The uploader comes first. Only the uploader gets the readers whose account the policies hide. */
export function listReaders(context, document) {
  return runQuery(
    context,
    sql`
      SELECT reader.account_id AS id, is_uploader, ${selectRelationColumns(document.player_id)},
        coalesce(display_name, get_medical_reader_name(document_id, reader.account_id)) AS display_name,
        can_account_read(reader.account_id, ${document.player_id}, ${document.org_id}) AS has_access
      FROM medical_readers AS reader
      LEFT JOIN accounts AS account ON account.id = reader.account_id
      WHERE document_id = ${document.id} AND (account.id IS NOT NULL OR is_medical_uploader(document_id))
      ORDER BY is_uploader DESC, search_name
    `,
  );
}

/** Returns those of `accountIds` that are not named for the document yet and cannot be. */
export async function listIneligibleReaderIds(context, documentId, accountIds) {
  const rows = await runQuery(
    context,
    sql`
      SELECT candidate_id
      FROM medical_documents AS document, unnest(${accountIds}::uuid[]) AS candidate_id
      WHERE document.id = ${documentId}
        AND NOT EXISTS (SELECT FROM medical_readers WHERE document_id = document.id AND account_id = candidate_id)
        AND NOT can_account_read(candidate_id, player_id, org_id)
    `,
  );
  return rows.map((row) => row.candidate_id);
}

/** Makes `accountIds` and the uploader the document's readers. */
export async function replaceReaders(context, documentId, accountIds) {
  await runQuery(
    context,
    sql`
      DELETE FROM medical_readers
      WHERE document_id = ${documentId} AND NOT is_uploader AND account_id <> ALL (${accountIds})
    `,
  );
  // ON CONFLICT would not do: the insert policy also checks a kept reader, who may have lost access.
  await runQuery(
    context,
    sql`
      INSERT INTO medical_readers (document_id, account_id)
      SELECT ${documentId}::uuid, unnest(${accountIds}::uuid[])
      EXCEPT
      SELECT document_id, account_id FROM medical_readers WHERE document_id = ${documentId}
    `,
  );
}
