import { MAX_MEDICAL_READER_COUNT, MEDICAL_DOCUMENT_KINDS } from '@tamis/domain';
import Joi from 'joi';
import { calendarDate, idParams, pageByText, pageByTime, search, uuid } from './common.schema.js';

const documentBody = Joi.object({
  kind: Joi.string().valid(...MEDICAL_DOCUMENT_KINDS),
  valid_until: calendarDate.allow(null),
  reader_ids: Joi.array().items(uuid).max(MAX_MEDICAL_READER_COUNT).unique(),
});

export const listDocumentsQuery = pageByTime.keys({ player_id: uuid.required() });

export const listEligibleReadersQuery = pageByText.keys({ player_id: uuid.required(), search });

export const createDocumentBody = documentBody
  .keys({ player_id: uuid.required(), file_key: uuid.required() })
  .fork(['kind', 'reader_ids'], (field) => field.required());

export const updateDocumentBody = documentBody.min(1);

export const downloadParams = idParams.keys({
  access_token_id: uuid.required(),
  opening_id: uuid.required(),
});
