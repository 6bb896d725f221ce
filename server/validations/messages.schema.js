import { MAX_MESSAGE_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createPageSchema, createTextSchema, idParams, nonNegativeInteger, uuid } from './common.schema.js';

const revision = nonNegativeInteger;

const sequence = revision.min(1);

export const messageParams = idParams.keys({ message_id: uuid.required() });

export const listMessagesQuery = createPageSchema(sequence)
  .keys({ before_sequence: sequence, after_revision: revision })
  .oxor('before_sequence', 'after_revision');

export const sendMessageBody = Joi.object({
  id: uuid.required(),
  body: createTextSchema(MAX_MESSAGE_LENGTH).empty(['', null]),
  attachment_key: uuid.empty(null),
}).or('body', 'attachment_key');

export const markReadBody = Joi.object({ sequence: sequence.required() });
