import {
  MAX_EFFORT,
  MAX_EXERCISE_COUNT,
  MAX_EXERCISE_PER_WEEK,
  MAX_EXERCISE_REPS,
  MAX_EXERCISE_SETS,
  MAX_NAME_LENGTH,
  MAX_TRAINING_MINUTES,
  MAX_TRAINING_NOTE_LENGTH,
  REPS_UNITS,
} from '@tamis/domain';
import Joi from 'joi';
import {
  calendarDate,
  createLineSchema,
  createPageSchema,
  createTextSchema,
  idempotencyKey,
  pastDate,
  recordVersion,
  timestamp,
  uuid,
} from './common.schema.js';

const positiveInteger = Joi.number().integer().min(1);

const note = createTextSchema(MAX_TRAINING_NOTE_LENGTH).allow(null);

const exercise = Joi.object({
  name: createLineSchema(MAX_NAME_LENGTH).required(),
  sets: positiveInteger.max(MAX_EXERCISE_SETS).required(),
  reps: positiveInteger.max(MAX_EXERCISE_REPS).required(),
  reps_unit: Joi.string()
    .valid(...REPS_UNITS)
    .default('repetitions'),
  per_week: positiveInteger.max(MAX_EXERCISE_PER_WEEK).required(),
  note: note.default(null),
});

const exercises = Joi.array().items(exercise).min(1).max(MAX_EXERCISE_COUNT).required();

const logBody = Joi.object({
  date: pastDate,
  minutes: positiveInteger.max(MAX_TRAINING_MINUTES),
  effort: positiveInteger.max(MAX_EFFORT),
  note,
});

export const listProgrammesQuery = Joi.object({ player_id: uuid.required() });

export const createProgrammeBody = Joi.object({ player_id: uuid.required(), exercises });

export const updateProgrammeBody = Joi.object({ version: recordVersion.required(), exercises });

export const deleteProgrammeQuery = Joi.object({ version: recordVersion.required() });

export const listLogsQuery = createPageSchema(calendarDate, timestamp, uuid).keys({
  player_id: uuid.required(),
});

export const createLogBody = logBody
  .keys({ id: idempotencyKey, player_id: uuid })
  .fork(['player_id', 'date', 'minutes', 'effort'], (field) => field.required());

export const updateLogBody = logBody
  .keys({ update_id: idempotencyKey })
  .or('date', 'minutes', 'effort', 'note');
