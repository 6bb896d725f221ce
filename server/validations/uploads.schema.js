import { MAX_FILE_NAME_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createLineSchema, uuid } from './common.schema.js';

const MAX_MIME_LENGTH = 255;

export const createUploadBody = Joi.object({
  file_name: createLineSchema(MAX_FILE_NAME_LENGTH).required(),
  mime: createLineSchema(MAX_MIME_LENGTH).required(),
  size_bytes: Joi.number().integer().min(1).required(),
  poster_key: uuid.allow(null),
});
