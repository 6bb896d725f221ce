import { MAX_RANKING_POINTS, parseRanking } from '@tamis/domain';
import Joi from 'joi';
import { calendarDate, createPageSchema, pastDate, timestamp, uuid } from './common.schema.js';

const MAX_RANKING_LENGTH = 20;

function requireRanking(text) {
  const parsedRanking = parseRanking(text);
  if (!parsedRanking) {
    throw new Error(`"${text}" is not a French ranking such as NC, 30/1, -2/6, N42 or orange`);
  }
  return parsedRanking;
}

/** Becomes a member of the domain's `RANKINGS`. */
export const ranking = Joi.string().max(MAX_RANKING_LENGTH).custom(requireRanking);

const entryBody = Joi.object({
  date: pastDate,
  ranking,
  points: Joi.number().integer().min(0).max(MAX_RANKING_POINTS).allow(null),
});

export const listRankingEntriesQuery = createPageSchema(calendarDate, timestamp, uuid).keys({
  player_id: uuid.required(),
});

export const createRankingEntryBody = entryBody
  .keys({ player_id: uuid })
  .fork(['player_id', 'date', 'ranking'], (field) => field.required());

export const updateRankingEntryBody = entryBody.min(1);
