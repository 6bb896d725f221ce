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

// A session can cross midnight. Beyond this duration, the user has more likely swapped the times.
const MAX_OVERNIGHT_DURATION_MINUTES = 12 * 60;

export function isOvernight({ start_time, end_time }) {
  return Boolean(start_time && end_time) && end_time <= start_time;
}

// The saved duration always passes, so that any session that the API accepts stays editable.
function areTimesSwapped(values) {
  if (!isOvernight(values)) return false;
  const durationMinutes = countClockMinutes(values.start_time, values.end_time);
  if (durationMinutes === values.saved_duration_minutes) return false;
  return durationMinutes === 0 || durationMinutes > MAX_OVERNIGHT_DURATION_MINUTES;
}

export const sessionSchema = object({
  ...ASSIGNMENT_SCHEMAS,
  title: createOptionalTextSchema(MAX_TITLE_LENGTH),
  date: createRequiredSelectionSchema(),
  start_time: createRequiredSelectionSchema(),
  end_time: createRequiredSelectionSchema().test({
    message: createMessage('validation:endTime'),
    test: (_endTime, { parent }) => !areTimesSwapped(parent),
  }),
});

export function toSessionValues(session) {
  const start_time = toClockTime(session.starts_at);
  const end_time = toClockTime(session.ends_at);
  return {
    ...toAssignmentValues(session),
    title: session.title,
    date: toCalendarDate(session.starts_at),
    start_time,
    end_time,
    saved_duration_minutes: countClockMinutes(start_time, end_time),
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
