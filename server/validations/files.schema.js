import Joi from 'joi';
import { uuid } from './common.schema.js';

export const fileParams = Joi.object({ key: uuid.required() });

export const signedUrlQuery = Joi.object({
  expires: Joi.number().integer().required(),
  signature: Joi.string().required(),
});

export const downloadFileQuery = signedUrlQuery.keys({ variant: Joi.string().valid('thumbnail') });
