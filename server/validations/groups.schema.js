import { MAX_ROLE_LABEL_LENGTH, MAX_TITLE_LENGTH } from '@tamis/domain';
import Joi from 'joi';
import { createLineSchema, idParams, pageByText, uuid } from './common.schema.js';

const name = createLineSchema(MAX_TITLE_LENGTH).required();
const roleLabel = createLineSchema(MAX_ROLE_LABEL_LENGTH);

export const listGroupsQuery = pageByText.keys({
  player_id: uuid,
  session_id: uuid,
  member_id: uuid,
  include_archived: Joi.boolean(),
});

export const createGroupBody = Joi.object({ player_id: uuid.required(), name, role_label: roleLabel });

export const renameGroupBody = Joi.object({ name });

export const memberParams = idParams.keys({ account_id: uuid.required() });

export const updateMemberBody = Joi.object({ role_label: roleLabel.required() });

export const addMemberBody = updateMemberBody.keys({ account_id: uuid.required() });
