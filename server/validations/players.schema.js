import { MAX_NAME_LENGTH, MIN_BIRTH_DATE, PHONE_NUMBER_PATTERN } from '@tamis/domain';
import Joi from 'joi';
import { calendarDate, createLineSchema, idParams, pageByText, search, uuid } from './common.schema.js';

function requirePlausibleBirthDate(date) {
  if (date < MIN_BIRTH_DATE || new Date(date) > new Date()) {
    throw new Error(`${date} is not between ${MIN_BIRTH_DATE} and today`);
  }
  return date;
}

const line = createLineSchema(MAX_NAME_LENGTH);

const playerBody = Joi.object({
  first_name: line,
  last_name: line,
  birth_date: calendarDate.custom(requirePlausibleBirthDate),
  club_coach_id: uuid.allow(null),
  emergency_name: line.allow(null),
  emergency_phone: line.pattern(PHONE_NUMBER_PATTERN, 'phone number').allow(null),
});

export const listPlayersQuery = pageByText.keys({
  search,
  org_id: uuid,
  has_family: Joi.boolean(),
  session_id: uuid,
  series_id: uuid,
});

export const createPlayerBody = playerBody.fork(['first_name', 'last_name', 'birth_date'], (field) =>
  field.required(),
);

export const updatePlayerBody = playerBody.min(1);

export const createFamilyLinkBody = Joi.object({ account_id: uuid.required() });

export const familyLinkParams = idParams.keys({ account_id: uuid.required() });
