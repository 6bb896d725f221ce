import { MAX_REMARK_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createTextSchema, pageByTime, playerIds, uuid } from './common.schema.js';

const body = createTextSchema(MAX_REMARK_LENGTH).required();

export const listRemarksQuery = pageByTime.keys({ player_id: uuid.required() });

export const createRemarksBody = Joi.object({
  player_id: uuid,
  player_ids: playerIds.min(1),
  batch_id: uuid,
  body,
}).xor('player_id', 'player_ids');

export const updateRemarkBody = Joi.object({ body, include_batch: Joi.boolean() });

export const deleteRemarkQuery = Joi.object({ include_batch: Joi.boolean() });
