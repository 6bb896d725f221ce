import { REVIEW_STATUSES } from '@tamis/domain';
import Joi from 'joi';
import { pageByQuarter, pageByText, quarter, search, uuid } from './common.schema.js';

export const listReviewsQuery = pageByQuarter.keys({ player_id: uuid.required() });

export const createReviewBody = Joi.object({
  player_id: uuid.required(),
  quarter: quarter.required(),
  pdf_key: uuid.required(),
});

export const replacePdfBody = Joi.object({ pdf_key: uuid.required() });

export const countWorklistQuery = Joi.object({ quarter: quarter.required(), is_assigned: Joi.boolean() });

export const listWorklistQuery = pageByText
  .concat(countWorklistQuery)
  .keys({ status: Joi.string().valid(...REVIEW_STATUSES), search });
