import { MAX_OBJECTIVE_ITEM_COUNT, MAX_OBJECTIVE_ITEM_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createLineSchema, pageByQuarter, quarter, recordVersion, uuid } from './common.schema.js';

const item = createLineSchema(MAX_OBJECTIVE_ITEM_LENGTH);

const items = Joi.array().items(item).max(MAX_OBJECTIVE_ITEM_COUNT).unique();

function requireListedAchievements(objective) {
  if (objective.achieved_items?.some((achievedItem) => !objective.items.includes(achievedItem))) {
    throw new Error('achieved_items is not a subset of items');
  }
  return objective;
}

export const listObjectivesQuery = pageByQuarter.keys({ player_id: uuid.required() });

export const saveObjectiveBody = Joi.object({
  player_id: uuid.required(),
  quarter: quarter.required(),
  items: items.min(1).required(),
  achieved_items: items,
  version: recordVersion,
}).custom(requireListedAchievements);

export const markItemBody = Joi.object({ item: item.required(), is_achieved: Joi.boolean().required() });

export const deleteObjectiveQuery = Joi.object({ version: recordVersion });
