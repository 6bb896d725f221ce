import {
  MAX_ROUND_LENGTH,
  MAX_SCORE_LENGTH,
  MAX_TITLE_LENGTH,
  parseRound,
  parseScore,
  ROUNDS,
} from '@tamis/domain';
import Joi from 'joi';
import {
  calendarDate,
  createLineSchema,
  createPageSchema,
  idempotencyKey,
  pastDate,
  timestamp,
  uuid,
} from './common.schema.js';
import { ranking } from './rankings.schema.js';

function requireReadableScore(text) {
  if (!parseScore(text)) {
    throw new Error(`"${text}" is not a score such as "6-4 7-6(5)", "6/4 2/3 ab." or "WO"`);
  }
  return text;
}

const season = Joi.number().integer().min(1899).max(2199);

const roundIndex = Joi.number().integer().min(0).max(ROUNDS.length);

const resultBody = Joi.object({
  date: pastDate,
  score: Joi.string().trim().max(MAX_SCORE_LENGTH).custom(requireReadableScore),
  won: Joi.boolean(),
  round: createLineSchema(MAX_ROUND_LENGTH)
    .custom((text) => parseRound(text) ?? text)
    .allow(null),
  opponent_ranking: ranking.allow(null),
  event_name: createLineSchema(MAX_TITLE_LENGTH).allow(null),
  tournament_id: uuid.allow(null),
});

export const listResultsQuery = createPageSchema(calendarDate, roundIndex, timestamp, uuid).keys({
  player_id: uuid.required(),
  tournament_id: uuid,
  season,
  from: calendarDate,
  to: calendarDate,
});

export const statisticsQuery = Joi.object({ player_id: uuid.required(), season });

export const createResultBody = resultBody
  .keys({ id: idempotencyKey, player_id: uuid })
  .fork(['player_id', 'date', 'score', 'won'], (field) => field.required());

// Only `won` tells which side of a new score is the player's.
export const updateResultBody = resultBody.min(1).with('score', 'won');
