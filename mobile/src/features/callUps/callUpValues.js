import { addDays, MAX_CALL_UP_NOTE_LENGTH } from '@tamis/domain';
import { getTodayDate, toCalendarDate, toClockTime, toTimestamp } from '../../utils/dates';
import { createOptionalTextSchema, createRequiredSelectionSchema } from '../../utils/validation';

const DEFAULT_DEADLINE_TIME = '18:00';
const DEFAULT_RESPONSE_PERIOD_DAYS = 7;
const DEFAULT_ENTRY_PERIOD_DAYS = 2;

export const FIELD_NAMES_BY_ERROR_CODE = {
  DEADLINE_IN_PAST: 'deadline_date',
  DEADLINE_AFTER_TOURNAMENT: 'deadline_date',
};

export const CALL_UP_SCHEMAS = {
  deadline_date: createRequiredSelectionSchema(),
  deadline_time: createRequiredSelectionSchema(),
  note: createOptionalTextSchema(MAX_CALL_UP_NOTE_LENGTH),
};

/** Gives the families a week, unless that leaves staff no time to enter the players. */
export function suggestDeadlineDate({ start_date }, todayDate = getTodayDate()) {
  const [date] = [
    addDays(todayDate, DEFAULT_RESPONSE_PERIOD_DAYS),
    addDays(start_date, -DEFAULT_ENTRY_PERIOD_DAYS),
  ].sort();
  return date < todayDate ? todayDate : date;
}

/** `tournament` is optional. */
export function createCallUpValues(tournament) {
  return {
    deadline_date: tournament ? suggestDeadlineDate(tournament) : null,
    deadline_time: DEFAULT_DEADLINE_TIME,
    note: '',
  };
}

export function toCallUpValues({ deadline, note }) {
  return { deadline_date: toCalendarDate(deadline), deadline_time: toClockTime(deadline), note };
}

export function toCallUpFields({ deadline_date, deadline_time, note }) {
  return { deadline: toTimestamp(deadline_date, deadline_time), note };
}
