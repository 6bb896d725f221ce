import Joi from 'joi';
import { idParams, uuid } from './common.schema.js';

export const createShareBody = Joi.object({ target_org_id: uuid.required() });

export const shareParams = idParams.keys({ target_org_id: uuid.required() });
