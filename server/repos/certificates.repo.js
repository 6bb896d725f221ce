import { addDays, MEDICAL_EXPIRY_NOTICE_DAYS } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { createPageByName } from '../utils/pagination.js';
import { paginateByColumns } from './fragments.js';
import { selectCurrentCertificate } from './medical.repo.js';

// Selects only what a person who is not a named reader may know: that a certificate exists, and its date.
function selectCertificateStatuses({ org_id }, todayDate) {
  return sql`
    SELECT player.id, player.org_id, first_name, last_name, search_name, photo_key, valid_until,
      CASE
        WHEN certificate.id IS NULL THEN 'missing'
        WHEN valid_until < ${todayDate} THEN 'expired'
        WHEN valid_until <= ${addDays(todayDate, MEDICAL_EXPIRY_NOTICE_DAYS)} THEN 'expiring'
        ELSE 'valid'
      END AS status
    FROM player_organisations AS membership
    JOIN players AS player ON player.id = membership.player_id AND archived_at IS NULL
    LEFT JOIN LATERAL (${selectCurrentCertificate(sql`player.id`)}) AS certificate ON true
    WHERE membership.org_id = ${org_id} AND revoked_at IS NULL
  `;
}

/** Lists the players whose certificate is `expired`, `expiring` or `missing`, in that order. */
export async function listDueCertificates(context, todayDate, page) {
  const rows = await runQuery(
    context,
    sql`
      SELECT *, (SELECT name FROM organisations WHERE id = player.org_id) AS organisation_name
      FROM (${selectCertificateStatuses(context.account, todayDate)}) AS player
      WHERE status <> 'valid'
      ${paginateByColumns([sql`status`, sql`search_name`, sql`id`], page)}
    `,
  );
  return createPageByName(rows, page.limit, (player) => [player.status, player.search_name, player.id]);
}

/** Returns `player_count`, and the number of those players in each status but `valid`. */
export function countCertificates(context, todayDate) {
  return findRow(
    context,
    sql`
      SELECT count(*)::int AS player_count,
        count(*) FILTER (WHERE status = 'missing')::int AS missing,
        count(*) FILTER (WHERE status = 'expired')::int AS expired,
        count(*) FILTER (WHERE status = 'expiring')::int AS expiring
      FROM (${selectCertificateStatuses(context.account, todayDate)}) AS player
    `,
  );
}
