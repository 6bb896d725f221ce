import Joi from 'joi';
import { uuid } from './common.schema.js';

export const createRequestBody = Joi.object({ player_id: uuid });
