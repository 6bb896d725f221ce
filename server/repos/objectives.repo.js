import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateBy } from './fragments.js';

const SELECT_OBJECTIVES = sql`
  SELECT *,
    (SELECT name FROM organisations WHERE id = objectives.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = objectives.editor_id) AS editor_name
  FROM objectives
`;

export async function getObjective(context, objectiveId) {
  const objective = await findRow(context, sql`${SELECT_OBJECTIVES} WHERE id = ${objectiveId}`);
  return requireRecord(objective, `Objective ${objectiveId}`);
}

export async function lockObjective(context, objectiveId) {
  await runQuery(context, sql`SELECT FROM objectives WHERE id = ${objectiveId} FOR UPDATE`);
  return getObjective(context, objectiveId);
}

export async function listObjectives(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_OBJECTIVES}
      WHERE player_id = ${player_id}
      ${paginateBy(sql`quarter`, sql`org_id`, { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (objective) => [objective.quarter, objective.org_id]);
}

/** Inserts the objective with `id`, or locks the organisation's existing one. Returns the row's id. */
export async function insertOrLockObjective(context, { id, player_id, quarter, items, achieved_items = [] }) {
  const { account, now } = context;
  const objective = await findRow(
    context,
    sql`
      INSERT INTO objectives (id, player_id, org_id, quarter, items, achieved_items, editor_id, notified_at)
      VALUES (${id}, ${player_id}, ${account.org_id}, ${quarter}, ${items}, ${achieved_items}, ${account.id}, ${now})
      ON CONFLICT (player_id, quarter, org_id) DO UPDATE SET version = objectives.version
      RETURNING id
    `,
  );
  return objective.id;
}

export async function updateObjective(context, { id, items, achieved_items, editor_id, notified_at }) {
  await runQuery(
    context,
    sql`
      UPDATE objectives
      SET items = ${items}, achieved_items = ${achieved_items}, editor_id = ${editor_id},
        notified_at = ${notified_at}, version = version + 1
      WHERE id = ${id}
    `,
  );
}

export async function deleteObjective(context, objectiveId) {
  await runQuery(context, sql`DELETE FROM objectives WHERE id = ${objectiveId}`);
}
