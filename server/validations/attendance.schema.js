import {
  ABSENCE_REASONS,
  ATTENDANCE_SOURCES,
  ATTENDANCE_STATUSES,
  MAX_ATTENDANCE_UPDATE_COUNT,
  MAX_ROSTER_SIZE,
} from '@tamis/domain';
import Joi from 'joi';
import { nonNegativeInteger, pageByText, timestamp, uuid } from './common.schema.js';

const attendanceUpdate = Joi.object({
  id: uuid.required(),
  session_id: uuid.required(),
  player_id: uuid.required(),
  source: Joi.string().valid(...ATTENDANCE_SOURCES),
  status: Joi.string()
    .valid(...ATTENDANCE_STATUSES)
    .required(),
  reason: Joi.string()
    .valid(...ABSENCE_REASONS)
    .allow(null),
  updated_at: timestamp.required(),
  client_version: nonNegativeInteger.required(),
});

// Without `limit`, one page holds the whole roster.
export const listAttendanceQuery = pageByText
  .fork('limit', (limit) => limit.default(MAX_ROSTER_SIZE))
  .keys({ session_id: uuid.required() });

export const saveAttendanceBody = Joi.object({
  attendance_updates: Joi.array().items(attendanceUpdate).min(1).max(MAX_ATTENDANCE_UPDATE_COUNT).required(),
});
