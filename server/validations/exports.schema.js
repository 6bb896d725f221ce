import { EXPORT_SCOPES } from '@tamis/domain';
import Joi from 'joi';
import { idParams, uuid } from './common.schema.js';

const scope = Joi.string().valid(...EXPORT_SCOPES);

export const exportUrlQuery = Joi.object({ scope: scope.default('complete') });

export const downloadParams = idParams.keys({ scope: scope.required(), access_token_id: uuid.required() });
