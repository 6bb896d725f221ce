import { MAX_NAME_LENGTH, ORGANISATION_TYPES } from '@tamis/domain';
import Joi from 'joi';
import { createLineSchema, email, locale, pageByText, search, uuid } from './common.schema.js';

function canonicalizeTimeZone(timeZone) {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

export const listClubsQuery = pageByText.keys({ search });

export const createOrganisationOptions = Joi.object({
  name: createLineSchema(MAX_NAME_LENGTH).required(),
  type: Joi.string()
    .valid(...ORGANISATION_TYPES)
    .required(),
  'admin-email': email.required(),
  'admin-name': createLineSchema(MAX_NAME_LENGTH).required(),
  'admin-locale': locale.default('fr'),
  'parent-id': uuid,
  'time-zone': Joi.string()
    .pattern(/^[A-Z]/i, 'IANA time zone name')
    .custom(canonicalizeTimeZone)
    .default('Europe/Paris'),
});
