import { AUDIT_CATEGORIES } from '@tamis/domain';
import Joi from 'joi';
import { pageByTime, search } from './common.schema.js';

export const listAuditEntriesQuery = pageByTime.keys({
  category: Joi.string().valid(...AUDIT_CATEGORIES),
  search,
});
