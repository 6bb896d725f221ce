import { MAX_COURT_LENGTH, MAX_SESSION_DURATION_HOURS, MAX_TITLE_LENGTH } from '@tamis/domain';
import dayjs from 'dayjs';
import Joi from 'joi';
import { createLineSchema, pageByTime, playerIds, sortOrder, timestamp, uuid } from './common.schema.js';

function requireValidDuration(session) {
  const durationHours = dayjs(session.ends_at).diff(session.starts_at, 'hour', true);
  if (session.starts_at && (durationHours <= 0 || durationHours > MAX_SESSION_DURATION_HOURS)) {
    throw new Error(`ends_at must be after starts_at, by at most ${MAX_SESSION_DURATION_HOURS} hours`);
  }
  return session;
}

const sessionBody = Joi.object({
  title: createLineSchema(MAX_TITLE_LENGTH).allow(null),
  starts_at: timestamp,
  ends_at: timestamp,
  court: createLineSchema(MAX_COURT_LENGTH),
  coach_id: uuid,
  player_ids: playerIds,
})
  .and('starts_at', 'ends_at')
  .custom(requireValidDuration);

export const listSessionsQuery = pageByTime.keys({
  from: timestamp,
  to: timestamp,
  player_id: uuid,
  coach_id: uuid,
  series_id: uuid,
  order: sortOrder,
});

export const createSessionBody = sessionBody.fork(
  ['starts_at', 'ends_at', 'court', 'coach_id', 'player_ids'],
  (field) => field.required(),
);

export const updateSessionBody = sessionBody.min(1);
