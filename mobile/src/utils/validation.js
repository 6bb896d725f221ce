import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizePhoneNumber,
  PHONE_NUMBER_PATTERN,
} from '@tamis/domain';
import { mixed, number, string } from 'yup';
import { i18n } from '../i18n';

// yup's email() accepts a domain without a dot, which the server refuses.
const DOTTED_DOMAIN_PATTERN = /@.+\.[^.]{2,}$/;

/** Returns a yup message that translates `key` at validation time, so a schema can be a module constant. */
export function createMessage(key) {
  return (params) => i18n.t(key, { replace: params });
}

function convertBlankToNull(text) {
  return text?.trim() || null;
}

export function createRequiredTextSchema(maxLength = MAX_NAME_LENGTH) {
  return string()
    .trim()
    .required(createMessage('validation:required'))
    .max(maxLength, createMessage('validation:maxLength'));
}

/** Blank input is cast to null, which is how the API clears an optional field. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH) {
  return string()
    .transform(convertBlankToNull)
    .nullable()
    .max(maxLength, createMessage('validation:maxLength'));
}

export function createEmailSchema() {
  const message = createMessage('validation:email');
  return createRequiredTextSchema(MAX_EMAIL_LENGTH)
    .email(message)
    .matches(DOTTED_DOMAIN_PATTERN, { message, excludeEmptyString: true });
}

/** Spaces are significant in a password, so it is not trimmed. */
export function createCurrentPasswordSchema() {
  return string()
    .required(createMessage('validation:required'))
    .max(MAX_PASSWORD_LENGTH, createMessage('validation:maxLength'));
}

export function createNewPasswordSchema() {
  return createCurrentPasswordSchema().min(MIN_PASSWORD_LENGTH, createMessage('validation:minLength'));
}

export function createOptionalPhoneSchema() {
  return createOptionalTextSchema()
    .transform((text) => normalizePhoneNumber(text ?? '') || null)
    .matches(PHONE_NUMBER_PATTERN, { message: createMessage('validation:phone') });
}

/** For a StepperField, which holds a whole number or null. */
export function createCountSchema(max) {
  const message = () => i18n.t('validation:count', { max });
  return number().required(message).min(1, message).max(max, message);
}

/** For a required chip, date, time or select field. */
export function createRequiredSelectionSchema() {
  const message = createMessage('validation:selectionRequired');
  return mixed().required(message).notOneOf([''], message);
}

/** For a required `end_time` that follows the `start_time` of the same day. */
export function createEndTimeSchema() {
  return createRequiredSelectionSchema().test({
    message: createMessage('validation:endTime'),
    test: (endTime, { parent }) => !endTime || !parent.start_time || parent.start_time < endTime,
  });
}

/** For a required calendar date that is not before the field named `startName`. */
export function createEndDateSchema(startName = 'start_date') {
  return createRequiredSelectionSchema().test({
    message: createMessage('validation:endDate'),
    test: (endDate, { parent }) => !endDate || !parent[startName] || parent[startName] <= endDate,
  });
}
