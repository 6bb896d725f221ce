import { ACCOUNT_STATUSES, MAX_NAME_LENGTH, ROLES } from '@tamis/domain';
import Joi from 'joi';
import { createLineSchema, email, locale, pageByText, playerIds, search, uuid } from './common.schema.js';

const displayName = createLineSchema(MAX_NAME_LENGTH);
const role = Joi.string().valid(...ROLES);

export const listAccountsQuery = pageByText.keys({
  search,
  status: Joi.string().valid(...ACCOUNT_STATUSES),
  has_invitation: Joi.boolean(),
  is_former_family: Joi.boolean(),
  role,
  player_id: uuid,
});

export const listStaffQuery = pageByText.keys({ search });

export const createAccountBody = Joi.object({
  email: email.required(),
  display_name: displayName.required(),
  role: role.required(),
  locale: locale.default('fr'),
  player_ids: playerIds.default([]),
});

export const updateAccountBody = Joi.object({ email, display_name: displayName, role, locale }).min(1);

export const handoverBody = Joi.object({ coach_id: uuid.required() });

export const sendInvitationsBody = Joi.object({
  recipients: Joi.string().valid('not_activated', 'not_invited').required(),
});

export const updateOwnAccountBody = Joi.object({ locale: locale.required() });

export const confirmEmailBody = Joi.object({ email: email.required() });
