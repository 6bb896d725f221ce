import { MAX_COMMENT_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createTextSchema } from './common.schema.js';

export const commentBody = Joi.object({ body: createTextSchema(MAX_COMMENT_LENGTH).required() });
