import { CALL_UP_ANSWERS, MAX_CALL_UP_NOTE_LENGTH, MAX_CALL_UP_SELECTION_SIZE } from '@tamis/domain';
import Joi from 'joi';
import { createTextSchema, pageByTime, playerIds, timestamp, uuid } from './common.schema.js';

const note = createTextSchema(MAX_CALL_UP_NOTE_LENGTH).allow(null);

export const listCallUpsQuery = pageByTime.keys({ player_id: uuid, tournament_id: uuid });

export const issueCallUpsBody = Joi.object({
  player_ids: playerIds.min(1).required(),
  tournament_id: uuid.required(),
  deadline: timestamp.required(),
  note: note.default(null),
});

export const callUpSelectionBody = Joi.object({
  call_up_ids: Joi.array().items(uuid).min(1).max(MAX_CALL_UP_SELECTION_SIZE).unique().required(),
});

export const updateCallUpsBody = callUpSelectionBody
  .keys({ deadline: timestamp, note })
  .or('deadline', 'note');

export const answerCallUpBody = Joi.object({
  status: Joi.string()
    .valid(...CALL_UP_ANSWERS)
    .required(),
});
