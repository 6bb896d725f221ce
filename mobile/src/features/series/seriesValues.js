import {
  addDays,
  getSeasonRange,
  isDateInRange,
  MAX_SKIPPED_RANGE_COUNT,
  MAX_TITLE_LENGTH,
} from '@tamis/domain';
import { array, object } from 'yup';
import { pickChangedFields } from '../../utils/forms';
import {
  createEndDateSchema,
  createEndTimeSchema,
  createMessage,
  createRequiredSelectionSchema,
  createRequiredTextSchema,
} from '../../utils/validation';
import { ASSIGNMENT_SCHEMAS, toAssignmentFields, toAssignmentValues } from '../sessions/assignmentValues';

// In July and August, a club has no weekly classes and plans the season that starts in September.
const SUMMER_DAY_COUNT = 62;
const SLOT_FIELD_NAMES = ['weekday_index', 'start_time', 'end_time'];

export const SERIES_FIELD_NAMES_BY_ERROR_CODE = {
  COACH_NOT_ELIGIBLE: 'coach',
  SERIES_EMPTY: 'end_date',
  SERIES_TOO_LONG: 'end_date',
};

export const skippedRangesSchema = array().max(
  MAX_SKIPPED_RANGE_COUNT,
  createMessage('series:holidays.tooMany'),
);

const seriesSchema = object({
  ...ASSIGNMENT_SCHEMAS,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  weekday_index: createRequiredSelectionSchema(),
  start_time: createRequiredSelectionSchema(),
  end_time: createEndTimeSchema(),
  skipped_ranges: skippedRangesSchema,
});

export const newSeriesSchema = seriesSchema.shape({ end_date: createEndDateSchema() });

export const seriesEditSchema = seriesSchema.shape({ end_date: createEndDateSchema('from_date') });

/** Returns the first date of `period` that is not in the past. */
export function getFirstOpenDate(period, todayDate) {
  return period.start_date > todayDate ? period.start_date : todayDate;
}

/** Returns the dates of a new series: the rest of the median of `otherSeries`, or else of the school year. */
export function getDefaultPeriod(todayDate, otherSeries) {
  const season = getSeasonRange(addDays(todayDate, SUMMER_DAY_COUNT));
  const seasonSeries = otherSeries
    .filter((series) => isDateInRange(series.end_date, season))
    .sort((first, second) => first.end_date.localeCompare(second.end_date));
  const schoolYear = { ...season, end_date: addDays(season.end_date, -SUMMER_DAY_COUNT) };
  const period = seasonSeries[Math.floor(seasonSeries.length / 2)] ?? schoolYear;
  return { start_date: getFirstOpenDate(period, todayDate), end_date: period.end_date };
}

export function toSeriesValues(series) {
  const { title, weekday_index, start_time, end_time, end_date, skipped_ranges } = series;
  return {
    ...toAssignmentValues(series),
    title,
    weekday_index,
    start_time,
    end_time,
    end_date,
    skipped_ranges,
  };
}

export function toSeriesFields({ court, coach, players, ...fields }) {
  return { ...fields, ...toAssignmentFields({ court, coach, players }) };
}

/** Returns the body of `PATCH /session-series/:id`, without `from_date`. */
export function getSeriesChanges(series, { from_date, ...values }) {
  const initialFields = toSeriesFields(toSeriesValues(series));
  const { player_ids, ...changes } = pickChangedFields(
    initialFields,
    toSeriesFields(values),
    SLOT_FIELD_NAMES,
  );
  if (!player_ids) return changes;
  return {
    ...changes,
    added_player_ids: player_ids.filter((playerId) => !series.player_ids.includes(playerId)),
    removed_player_ids: series.player_ids.filter((playerId) => !player_ids.includes(playerId)),
  };
}
