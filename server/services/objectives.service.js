import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { canNotifyAgain, hasNewItems, OBJECTIVE_WRITE_RULE } from '@tamis/domain';
import * as objectivesRepo from '../repos/objectives.repo.js';
import { assertCurrentVersion, HttpError } from '../utils/errors.js';
import { publishRecordChange } from './events.service.js';
import { notifyAboutRecords } from './recordNotifications.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

/** Tells the objective's readers, notifies its family if `notificationType` is given, and returns it. */
async function broadcastObjectiveChange(context, objectiveId, notificationType) {
  const objective = await objectivesRepo.getObjective(context, objectiveId);
  await publishRecordChange(context, objective, 'objective.changed');
  if (notificationType) {
    await notifyAboutRecords(context, [objective], {
      type: notificationType,
      author_name: objective.editor_name,
    });
  }
  return objective;
}

async function replaceItems(
  context,
  objective,
  { items, version, achieved_items = objective.achieved_items },
) {
  const changes = { items, achieved_items: items.filter((item) => achieved_items.includes(item)) };
  // A retry after a lost response has an outdated version, and is no conflict.
  if (isDeepStrictEqual(objective, { ...objective, ...changes })) {
    return objective;
  }
  assertCurrentVersion(objective, version);

  const shouldNotify = hasNewItems(objective.items, items) && canNotifyAgain(objective, context.now);
  await objectivesRepo.updateObjective(context, {
    id: objective.id,
    ...changes,
    editor_id: context.account.id,
    notified_at: shouldNotify ? context.now : objective.notified_at,
  });
  return broadcastObjectiveChange(context, objective.id, shouldNotify ? 'objectives_changed' : null);
}

export async function saveObjective(context, fields) {
  await getWritablePlayers(context, [fields.player_id], OBJECTIVE_WRITE_RULE);
  const newId = randomUUID();
  const objectiveId = await objectivesRepo.insertOrLockObjective(context, { ...fields, id: newId });
  if (objectiveId === newId) {
    return broadcastObjectiveChange(context, objectiveId, 'objectives_set');
  }
  return replaceItems(context, await objectivesRepo.getObjective(context, objectiveId), fields);
}

export async function markItem(context, objectiveId, { item: markedItem, is_achieved }) {
  const objective = await objectivesRepo.lockObjective(context, objectiveId);
  await assertCanEditRecord(context, objective, OBJECTIVE_WRITE_RULE);
  if (!objective.items.includes(markedItem)) {
    throw new HttpError(409, 'EDIT_CONFLICT', `The items of objective ${objectiveId} do not include item`);
  }
  const achieved_items = objective.items.filter((item) =>
    item === markedItem ? is_achieved : objective.achieved_items.includes(item),
  );
  await objectivesRepo.updateObjective(context, { ...objective, achieved_items });
  return broadcastObjectiveChange(context, objectiveId);
}

export async function deleteObjective(context, objectiveId, { version }) {
  const objective = await objectivesRepo.lockObjective(context, objectiveId);
  await assertCanDeleteRecord(context, objective, OBJECTIVE_WRITE_RULE);
  assertCurrentVersion(objective, version ?? objective.version);
  await objectivesRepo.deleteObjective(context, objectiveId);
  await publishRecordChange(context, objective, 'objective.changed');
}
