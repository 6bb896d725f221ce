import { MAX_CAPTION_LENGTH, MAX_WAVEFORM_LENGTH, MAX_WAVEFORM_LEVEL, POST_KINDS } from '@tamis/domain';
import Joi from 'joi';
import { createTextSchema, pageByTime, uuid } from './common.schema.js';

const kind = Joi.string().valid(...POST_KINDS);

const caption = createTextSchema(MAX_CAPTION_LENGTH).allow('', null);

const waveform = Joi.array()
  .items(Joi.number().integer().min(0).max(MAX_WAVEFORM_LEVEL))
  .min(1)
  .max(MAX_WAVEFORM_LENGTH);

export const listPostsQuery = pageByTime
  .keys({ player_id: uuid, group_id: uuid, is_own: Joi.boolean().valid(true), kind })
  .or('player_id', 'group_id', 'is_own');

export const createPostBody = Joi.object({
  player_id: uuid.required(),
  kind: kind.required(),
  file_key: uuid.required(),
  caption,
  group_id: uuid.allow(null),
  waveform: waveform.when('kind', { not: 'voice', then: Joi.forbidden() }),
});

export const updatePostBody = Joi.object({ caption: caption.required() });
