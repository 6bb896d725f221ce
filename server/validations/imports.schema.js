import { DATE_ORDERS, IMPORT_FIELDS, NAME_ORDERS, REPEATABLE_IMPORT_FIELDS } from '@tamis/domain';
import Joi from 'joi';
import { uuid } from './common.schema.js';

// The body is the file, so a list is a query parameter that holds JSON.
function createJsonSchema(schema) {
  return Joi.string().custom((text) => Joi.attempt(JSON.parse(text), schema));
}

function isRepeatedField(field, otherField) {
  return field !== null && field === otherField && !REPEATABLE_IMPORT_FIELDS.includes(field);
}

const classChoice = Joi.object({
  title: Joi.string().required(),
  series_ids: Joi.array().items(uuid).unique().required(),
});

export const importPlayersQuery = Joi.object({
  dry_run: Joi.boolean().default(true),
  checksum: Joi.string().hex(),
  sheet_indexes: createJsonSchema(Joi.array().items(Joi.number().integer().min(0))),
  column_fields: createJsonSchema(
    Joi.array()
      .items(Joi.valid(...IMPORT_FIELDS, null))
      .unique(isRepeatedField),
  ),
  date_order: Joi.string().valid(...DATE_ORDERS),
  name_order: Joi.string().valid(...NAME_ORDERS),
  class_choices: createJsonSchema(Joi.array().items(classChoice)),
});
