import { CALENDAR_AUDIENCES } from '@tamis/domain';
import Joi from 'joi';
import { token } from './auth.schema.js';
import { locale } from './common.schema.js';

export const audienceInput = Joi.object({
  audience: Joi.string()
    .valid(...CALENDAR_AUDIENCES)
    .required(),
});

// Some clients append a parameter of their own to bypass caches.
export const feedQuery = Joi.object({
  token: token.required(),
  locale: locale.default('fr'),
}).unknown();
