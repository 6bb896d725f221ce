import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

/** Records that the caller opened the document, unless `openingId` is already recorded. */
export async function insertOpening(context, documentId, openingId) {
  await runQuery(
    context,
    sql`
      INSERT INTO medical_openings (id, document_id, account_id)
      VALUES (${openingId}, ${documentId}, ${context.account.id})
      ON CONFLICT DO NOTHING
    `,
  );
}

/** Records that the caller opened each of `documentIds`. */
export async function insertOpenings(context, documentIds) {
  await runQuery(
    context,
    sql`
      INSERT INTO medical_openings (id, document_id, account_id)
      SELECT gen_random_uuid(), document_id, ${context.account.id}
      FROM unnest(${documentIds}::uuid[]) AS document_id
    `,
  );
}

export async function listOpenings(context, documentId, page) {
  const rows = await runQuery(
    context,
    sql`
      SELECT opening.id, account_id, opened_at,
        coalesce(
          (SELECT display_name FROM accounts WHERE id = account_id),
          get_medical_reader_name(document_id, account_id)
        ) AS display_name
      FROM medical_openings AS opening
      WHERE document_id = ${documentId}
      ${paginateBy(sql`opened_at`, sql`opening.id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (opening) => [opening.opened_at, opening.id]);
}
