import { ACTIVE_PROGRAMME_STATUSES, PROGRAMME_STATUSES } from '@tamis/domain';
import Joi from 'joi';
import { calendarDate, pageByDate, playerIds, sortOrder, uuid } from './common.schema.js';

export const listEntriesQuery = pageByDate
  .keys({ player_id: uuid, tournament_id: uuid, from: calendarDate, to: calendarDate, order: sortOrder })
  .or('player_id', 'tournament_id');

export const addEntriesBody = Joi.object({
  player_ids: playerIds.min(1).required(),
  tournament_id: uuid.required(),
  status: Joi.string()
    .valid(...ACTIVE_PROGRAMME_STATUSES)
    .default('planned'),
});

export const updateEntryBody = Joi.object({
  status: Joi.string()
    .valid(...PROGRAMME_STATUSES)
    .required(),
});
