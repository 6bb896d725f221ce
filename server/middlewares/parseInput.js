import { HttpError } from '../utils/errors.js';

function parseWithSchema(schema, rawInput) {
  const { value, error } = schema.validate(rawInput ?? {});
  if (error) {
    const details = error.details.map(({ path, type, message }) => ({
      field: path.join('.'),
      type,
      message,
    }));
    throw new HttpError(422, 'VALIDATION_FAILED', error.message, details);
  }
  return value;
}

/** Validates `params`, `query` and `body` with the Joi `schemas`. Controllers receive no other input. */
export function parseInput(schemas) {
  function setInput(request, _response, next) {
    request.input = {};
    for (const [location, schema] of Object.entries(schemas)) {
      request.input[location] = parseWithSchema(schema, request[location]);
    }
    next();
  }
  // The OpenAPI document reads `schemas`.
  return Object.assign(setInput, { schemas });
}
