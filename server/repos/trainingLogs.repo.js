import { UniqueConstraintError } from 'sequelize';
import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { HttpError, requireRecord } from '../utils/errors.js';
import { createPage } from '../utils/pagination.js';
import { paginateByColumns } from './fragments.js';

const SELECT_LOGS = sql`
  SELECT id, player_id, org_id, author_id, date, minutes, effort, note, created_at FROM training_logs
`;

export function findLog(context, logId) {
  return findRow(context, sql`${SELECT_LOGS} WHERE id = ${logId}`);
}

export async function getLog(context, logId) {
  return requireRecord(await findLog(context, logId), `Training log ${logId}`);
}

/** Latest first. */
export async function listLogs(context, { player_id, ...page }) {
  const rows = await runQuery(
    context,
    sql`
      ${SELECT_LOGS}
      WHERE player_id = ${player_id}
      ${paginateByColumns([sql`date`, sql`created_at`, sql`id`], { ...page, order: 'desc' })}
    `,
  );
  return createPage(rows, page.limit, (log) => [log.date, log.created_at, log.id]);
}

export async function insertLog({ account, models, now, transaction }, fields) {
  try {
    await models.TrainingLog.create(
      { ...fields, org_id: account.org_id, author_id: account.id, created_at: now },
      { transaction },
    );
  } catch (error) {
    if (error instanceof UniqueConstraintError) {
      throw new HttpError(403, 'FORBIDDEN', `Training log id ${fields.id} belongs to another account`);
    }
    throw error;
  }
}

export async function updateLog({ models, transaction }, logId, changes) {
  await models.TrainingLog.update(changes, { where: { id: logId }, transaction });
}

export async function deleteLog({ models, transaction }, logId) {
  await models.TrainingLog.destroy({ where: { id: logId }, transaction });
}
