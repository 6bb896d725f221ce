import { ATTACHMENT_AUDIENCES } from '@tamis/domain';
import Joi from 'joi';
import { pageByTime, uuid } from './common.schema.js';

export const listAttachmentsQuery = pageByTime
  .keys({ session_id: uuid, group_id: uuid, player_id: uuid })
  .or('session_id', 'group_id');

export const updateAttachmentBody = Joi.object({
  audience: Joi.string()
    .valid(...ATTACHMENT_AUDIENCES)
    .required(),
  group_id: uuid.when('audience', {
    is: 'group',
    then: Joi.required(),
    otherwise: Joi.valid(null).default(null),
  }),
});

export const createAttachmentBody = updateAttachmentBody.keys({
  session_id: uuid.required(),
  file_key: uuid.required(),
});
