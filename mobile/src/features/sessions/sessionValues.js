import { addDays, MAX_TITLE_LENGTH } from '@tamis/domain';
import { object } from 'yup';
import { countClockMinutes, toCalendarDate, toClockTime, toTimestamp } from '../../utils/dates';
import { pickChangedFields } from '../../utils/forms';
import {
  createMessage,
  createOptionalTextSchema,
  createRequiredSelectionSchema,
} from '../../utils/validation';
import { ASSIGNMENT_SCHEMAS, toAssignmentFields, toAssignmentValues } from './assignmentValues';

// Seen from another time zone, a session can cross midnight. Beyond this duration, the times are swapped.
const MAX_OVERNIGHT_DURATION_MINUTES = 12 * 60;

export function isOvernight({ start_time, end_time }) {
  if (!start_time || !end_time) return false;
  return end_time < start_time && countClockMinutes(start_time, end_time) <= MAX_OVERNIGHT_DURATION_MINUTES;
}

export const sessionSchema = object({
  ...ASSIGNMENT_SCHEMAS,
  title: createOptionalTextSchema(MAX_TITLE_LENGTH),
  date: createRequiredSelectionSchema(),
  start_time: createRequiredSelectionSchema(),
  end_time: createRequiredSelectionSchema().test({
    message: createMessage('validation:endTime'),
    test: (endTime, { parent }) =>
      !endTime || !parent.start_time || parent.start_time < endTime || isOvernight(parent),
  }),
});

export function toSessionValues(session) {
  return {
    ...toAssignmentValues(session),
    title: session.title,
    date: toCalendarDate(session.starts_at),
    start_time: toClockTime(session.starts_at),
    end_time: toClockTime(session.ends_at),
  };
}

export function toSessionFields(values) {
  const { title, date, start_time, end_time } = values;
  return {
    ...toAssignmentFields(values),
    title,
    starts_at: toTimestamp(date, start_time),
    ends_at: toTimestamp(isOvernight(values) ? addDays(date, 1) : date, end_time),
  };
}

/** Returns the body of `PATCH /sessions/:id`. */
export function getSessionChanges(session, values) {
  const initialFields = toSessionFields(toSessionValues(session));
  return pickChangedFields(initialFields, toSessionFields(values), ['starts_at', 'ends_at']);
}
