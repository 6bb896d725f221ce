import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createLineSchema, email, uuid } from './common.schema.js';

const MAX_TOKEN_LENGTH = 200;

export const token = createLineSchema(MAX_TOKEN_LENGTH);
// Normalised, because keyboards encode an accented letter in different ways. Unpaired surrogates would all hash
// alike. Joi's own message would repeat the password.
const password = Joi.string()
  .normalize()
  .max(MAX_PASSWORD_LENGTH)
  .pattern(/^[^\0\p{Cs}]*$/u)
  .message('{{#label}} must not contain NUL or an unpaired surrogate');
const newPassword = password.min(MIN_PASSWORD_LENGTH);

export const loginBody = Joi.object({ email: email.required(), password: password.required(), org_id: uuid });

export const invitationBody = Joi.object({ token: token.required() });

export const activateBody = Joi.object({
  token: token.required(),
  password: newPassword.required(),
  accepts_data_notice: Joi.boolean().valid(true).required(),
});

export const forgotPasswordBody = Joi.object({ email: email.required() });

export const resetPasswordBody = Joi.object({ token: token.required(), password: newPassword.required() });

export const changePasswordBody = Joi.object({
  current_password: password.required(),
  new_password: newPassword.required(),
});
