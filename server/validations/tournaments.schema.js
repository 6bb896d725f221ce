import {
  countDaysBetween,
  MAX_CLASSIFICATION_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOURNAMENT_DURATION_DAYS,
} from '@tamis/domain';
import Joi from 'joi';
import { calendarDate, createLineSchema, pageByDate, search, sortOrder } from './common.schema.js';

function requireValidDuration(tournament) {
  const { start_date, end_date } = tournament;
  const dayCount = countDaysBetween(start_date, end_date);
  if (dayCount < 0 || dayCount > MAX_TOURNAMENT_DURATION_DAYS) {
    throw new Error(
      `end_date ${end_date} is not 0 to ${MAX_TOURNAMENT_DURATION_DAYS} days after start_date ${start_date}`,
    );
  }
  return tournament;
}

const classification = createLineSchema(MAX_CLASSIFICATION_LENGTH);

const tournamentBody = Joi.object({
  name: createLineSchema(MAX_TITLE_LENGTH),
  start_date: calendarDate,
  end_date: calendarDate,
  category: classification,
  level: classification,
  location: createLineSchema(MAX_LOCATION_LENGTH),
})
  .and('start_date', 'end_date')
  .custom(requireValidDuration);

export const listTournamentsQuery = pageByDate.keys({
  search,
  from: calendarDate,
  to: calendarDate,
  category: classification,
  level: classification,
  order: sortOrder,
});

export const createTournamentBody = tournamentBody.fork(
  ['name', 'start_date', 'end_date', 'category', 'level', 'location'],
  (field) => field.required(),
);

export const updateTournamentBody = tournamentBody.min(1);
