import {
  ANNOUNCEMENT_SCOPES,
  MAX_ANNOUNCEMENT_LENGTH,
  MAX_ANNOUNCEMENT_TARGET_COUNT,
  MAX_TITLE_LENGTH,
} from '@tamis/domain';
import Joi from 'joi';
import {
  createLineSchema,
  createTextSchema,
  idempotencyKey,
  pageByText,
  timestamp,
  uuid,
} from './common.schema.js';

const title = createLineSchema(MAX_TITLE_LENGTH);

const body = createTextSchema(MAX_ANNOUNCEMENT_LENGTH);

const targetIds = Joi.array().items(uuid).min(1).max(MAX_ANNOUNCEMENT_TARGET_COUNT).unique();

function createTargetIdsSchema(scope) {
  return targetIds.when('scope', { is: scope, then: Joi.required(), otherwise: Joi.forbidden() });
}

export const audienceBody = Joi.object({
  scope: Joi.string()
    .valid(...ANNOUNCEMENT_SCOPES)
    .required(),
  series_ids: createTargetIdsSchema('classes'),
  session_ids: createTargetIdsSchema('sessions'),
});

export const createAnnouncementBody = audienceBody.keys({
  id: idempotencyKey,
  title: title.required(),
  body: body.required(),
});

export const cancellationBody = Joi.object({
  id: idempotencyKey,
  session_ids: targetIds.required(),
  body: body.required(),
});

export const updateAnnouncementBody = Joi.object({ title, body, is_resent: Joi.boolean().default(true) }).or(
  'title',
  'body',
);

export const markReadBody = Joi.object({ edited_at: timestamp.allow(null) });

export const listRecipientsQuery = pageByText.keys({ is_read: Joi.boolean() });
