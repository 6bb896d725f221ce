import { MAX_GROUP_MEMBER_COUNT } from '@tamis/domain';
import Joi from 'joi';
import { pageByTime, search, uuid } from './common.schema.js';

export const listThreadsQuery = pageByTime.keys({
  audience: Joi.string().valid('family', 'staff'),
  player_id: uuid,
  group_id: uuid,
  search,
});

export const listRecipientsQuery = Joi.object({ player_id: uuid.required() });

export const openThreadBody = Joi.object({
  player_id: uuid.required(),
  participant_ids: Joi.array().items(uuid).max(MAX_GROUP_MEMBER_COUNT).default([]),
});
