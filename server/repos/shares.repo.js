import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';

// The managers of the player's own organisation also get each organisation that they could share with.
function selectShares(playerId) {
  return sql`
    SELECT player.id AS player_id, target.id AS target_org_id,
      target.name AS organisation_name, target.type AS organisation_type, shared_at, revoked_at,
      CASE WHEN shared_at IS NULL THEN 'unshared' WHEN revoked_at IS NULL THEN 'active' ELSE 'revoked' END AS status
    FROM players AS player
    JOIN organisations AS target ON target.id <> player.org_id AND target.id = ANY (ARRAY(
      SELECT org_id FROM player_organisations WHERE player_id = ${playerId}
      UNION ALL
      SELECT unnest(get_ancestor_org_ids()) FROM players WHERE id = ${playerId} AND org_id = get_managed_org_id()
    ))
    LEFT JOIN player_organisations AS share ON share.player_id = player.id AND share.org_id = target.id
    WHERE player.id = ${playerId}
  `;
}

/** The committee comes before the league. */
export function listShares(context, playerId) {
  return runQuery(context, sql`${selectShares(playerId)} ORDER BY target.type`);
}

export async function getShare(context, playerId, targetOrgId) {
  const share = await findRow(context, sql`${selectShares(playerId)} AND target.id = ${targetOrgId}`);
  return requireRecord(share, `Committee or league ${targetOrgId} of player ${playerId}`);
}

/** Returns false if the share was already active. */
export async function activateShare(context, { player_id, target_org_id }) {
  const share = await findRow(
    context,
    sql`
      INSERT INTO player_organisations AS share (player_id, org_id, home_org_id, shared_at)
      VALUES (${player_id}, ${target_org_id}, ${context.account.org_id}, ${context.now})
      ON CONFLICT (player_id, org_id)
        DO UPDATE SET shared_at = excluded.shared_at, revoked_at = NULL WHERE share.revoked_at IS NOT NULL
      RETURNING player_id
    `,
  );
  return Boolean(share);
}

/** A trigger then ends the recipient's plans for the player; see end_player_plans. */
export async function revokeShare({ models, transaction, now }, { player_id, target_org_id }) {
  await models.PlayerOrganisation.update(
    { revoked_at: now },
    { where: { player_id, org_id: target_org_id }, transaction },
  );
}
