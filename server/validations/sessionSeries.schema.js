import {
  MAX_COURT_LENGTH,
  MAX_SERIES_COPY_COUNT,
  MAX_SKIPPED_RANGE_COUNT,
  MAX_TITLE_LENGTH,
} from '@tamis/domain';
import Joi from 'joi';
import {
  calendarDate,
  clockTime,
  createLineSchema,
  pageByText,
  playerIds,
  search,
  uuid,
  weekdayIndex,
} from './common.schema.js';

function requireOrderedDates(range) {
  if (range.end_date < range.start_date) {
    throw new Error(`end_date ${range.end_date} is before start_date ${range.start_date}`);
  }
  return range;
}

function requireOrderedTimes(series) {
  if (series.start_time && series.end_time <= series.start_time) {
    throw new Error(`end_time ${series.end_time} is not after start_time ${series.start_time}`);
  }
  return series;
}

const skippedRanges = Joi.array()
  .items(
    Joi.object({ start_date: calendarDate.required(), end_date: calendarDate.required() }).custom(
      requireOrderedDates,
    ),
  )
  .max(MAX_SKIPPED_RANGE_COUNT);

const seriesBody = Joi.object({
  title: createLineSchema(MAX_TITLE_LENGTH),
  weekday_index: weekdayIndex,
  start_time: clockTime,
  end_time: clockTime,
  end_date: calendarDate,
  court: createLineSchema(MAX_COURT_LENGTH),
  coach_id: uuid,
})
  .and('weekday_index', 'start_time', 'end_time')
  .custom(requireOrderedTimes);

export const listSeriesQuery = pageByText.keys({
  search,
  coach_id: uuid,
  from_date: calendarDate,
});

export const createSeriesBody = seriesBody
  .fork(['title', 'weekday_index', 'start_time', 'end_time', 'end_date', 'court', 'coach_id'], (field) =>
    field.required(),
  )
  .keys({
    start_date: calendarDate.required(),
    skipped_ranges: skippedRanges.default([]),
    player_ids: playerIds.required(),
  })
  .custom(requireOrderedDates);

export const copySeriesBody = Joi.object({
  series: Joi.array()
    .items(Joi.object({ id: uuid.required(), coach_id: uuid }))
    .min(1)
    .max(MAX_SERIES_COPY_COUNT)
    .unique('id')
    .required(),
  start_date: calendarDate.required(),
  end_date: calendarDate.required(),
  skipped_ranges: skippedRanges.default([]),
  include_players: Joi.boolean().required(),
}).custom(requireOrderedDates);

export const updateSeriesBody = seriesBody.keys({
  from_date: calendarDate,
  start_date: calendarDate,
  skipped_ranges: skippedRanges,
  added_player_ids: playerIds.default([]),
  removed_player_ids: playerIds.default([]),
});

export const transferPlayerBody = Joi.object({
  player_id: uuid.required(),
  target_series_id: uuid.required(),
  from_date: calendarDate,
});

export const deleteSeriesQuery = Joi.object({
  from_date: calendarDate,
  scope: Joi.string().valid('all'),
}).oxor('from_date', 'scope');
