import {
  CONSENT_ANSWERS,
  findOverlappingSlot,
  MAX_NAME_LENGTH,
  MAX_WEEK_SLOT_COUNT,
  MIN_BIRTH_DATE,
  normalizePhoneNumber,
  PHONE_NUMBER_PATTERN,
  sortSlots,
} from '@tamis/domain';
import Joi from 'joi';
import {
  calendarDate,
  clockTime,
  createLineSchema,
  idParams,
  pageByText,
  search,
  uuid,
  weekdayIndex,
} from './common.schema.js';

function requirePlausibleBirthDate(date) {
  if (date < MIN_BIRTH_DATE || new Date(date) > new Date()) {
    throw new Error(`${date} is not between ${MIN_BIRTH_DATE} and today`);
  }
  return date;
}

function requireOrderedTimes(slot) {
  if (slot.end <= slot.start) {
    throw new Error(`end ${slot.end} is not after start ${slot.start}`);
  }
  return slot;
}

function requireSeparateSlots(slots) {
  for (const [index, slot] of slots.entries()) {
    if (findOverlappingSlot(slot, slots.slice(0, index))) {
      throw new Error(`the slot from ${slot.start} to ${slot.end} overlaps another on day ${slot.day}`);
    }
  }
  return slots;
}

const line = createLineSchema(MAX_NAME_LENGTH);

const weekSlot = Joi.object({
  day: weekdayIndex.required(),
  start: clockTime.required(),
  end: clockTime.required(),
}).custom(requireOrderedTimes);

// The fields that both admins and guardians edit.
const contactsBody = Joi.object({
  club_coach_id: uuid.allow(null),
  emergency_name: line.allow(null),
  emergency_phone: line
    .custom(normalizePhoneNumber)
    .pattern(PHONE_NUMBER_PATTERN, 'phone number')
    .allow(null),
});

const playerBody = contactsBody.keys({
  first_name: line,
  last_name: line,
  birth_date: calendarDate.custom(requirePlausibleBirthDate),
});

export const listPlayersQuery = pageByText.keys({
  search,
  status: Joi.string().valid('active', 'archived', 'all'),
  org_id: uuid,
  birth_date: calendarDate,
  has_family: Joi.boolean(),
  session_id: uuid,
  series_id: uuid,
  group_id: uuid,
  has_group: Joi.boolean().valid(true),
  is_coached: Joi.boolean().valid(true),
});

export const createPlayerBody = playerBody.fork(['first_name', 'last_name', 'birth_date'], (field) =>
  field.required(),
);

export const updatePlayerBody = playerBody.min(1);

export const updateProfileBody = contactsBody
  .keys({
    photo_key: uuid.allow(null),
    typical_week: Joi.array()
      .max(MAX_WEEK_SLOT_COUNT)
      .items(weekSlot)
      .custom(requireSeparateSlots)
      .custom(sortSlots),
  })
  .min(1);

export const answerConsentBody = Joi.object({
  media_consent: Joi.string()
    .valid(...CONSENT_ANSWERS)
    .required(),
});

export const createFamilyLinkBody = Joi.object({ account_id: uuid.required() });

export const familyLinkParams = idParams.keys({ account_id: uuid.required() });
