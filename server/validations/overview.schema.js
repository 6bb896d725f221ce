import {
  ATTENDANCE_EXPORT_LAYOUTS,
  countDaysBetween,
  MAX_PERIOD_DAYS,
  ONE_OFF_CLASS_ID,
} from '@tamis/domain';
import Joi from 'joi';
import { calendarDate, createPageSchema, pageByTime, sortText, uuid } from './common.schema.js';

function requireValidPeriod(query) {
  const dayCount = countDaysBetween(query.from, query.to) + 1;
  if (dayCount < 1 || dayCount > MAX_PERIOD_DAYS) {
    throw new Error(`from ${query.from} to ${query.to} is not a period of 1 to ${MAX_PERIOD_DAYS} days`);
  }
  return query;
}

const classId = Joi.alternatives(uuid, Joi.string().valid(ONE_OFF_CLASS_ID));

export const periodQuery = Joi.object({ from: calendarDate.required(), to: calendarDate.required() }).custom(
  requireValidPeriod,
);

export const listPlayersQuery = periodQuery
  .concat(createPageSchema(Joi.number().integer(), sortText, uuid))
  .keys({ class_id: classId, has_repeated_absences: Joi.boolean() });

export const listSessionsQuery = periodQuery.concat(pageByTime);

export const listCertificatesQuery = createPageSchema(sortText, sortText, uuid);

export const exportQuery = periodQuery.keys({
  class_id: classId,
  layout: Joi.string()
    .valid(...ATTENDANCE_EXPORT_LAYOUTS)
    .default('sessions'),
});
