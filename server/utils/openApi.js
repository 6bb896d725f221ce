import { ERROR_CODES } from '@tamis/domain';

const SUCCESS_SCHEMA = {
  type: 'object',
  required: ['data'],
  properties: {
    data: {},
    meta: { type: 'object', properties: { next_cursor: { type: ['string', 'null'] } } },
  },
};

const ERROR_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { enum: ERROR_CODES }, message: { type: 'string' }, details: {} },
};

// Joi lists null in the `type` of a nullable enumeration but not in its `enum`, which then refuses it.
function addNullToEnum(_key, schema) {
  const isNullMissing = schema?.enum && schema.type?.includes('null') && !schema.enum.includes(null);
  return isNullMissing ? { ...schema, enum: [...schema.enum, null] } : schema;
}

function toJsonSchema(joiSchema) {
  const schema = joiSchema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
  return JSON.parse(JSON.stringify(schema), addNullToEnum);
}

/** Describes a body or a response that is the raw content of one of `mediaTypes`, without the JSON envelope. */
export function describeRawContent(description, mediaTypes) {
  return { description, content: Object.fromEntries(mediaTypes.map((mediaType) => [mediaType, {}])) };
}

/** Returns `handler`, which now adds the `parameters`, `requestBody` and `responses` of `operation` to its route. */
export function documentHandler(operation, handler) {
  return Object.assign(handler, { operation });
}

function describeJsonContent(schema) {
  return { 'application/json': { schema } };
}

function describeParameters(joiSchema, location) {
  if (!joiSchema) {
    return [];
  }
  const { properties, required = [] } = toJsonSchema(joiSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation({ path, handlers }, isPublic) {
  const roles = handlers.find((handler) => handler.roles)?.roles;
  const { params, query, body } = handlers.find((handler) => handler.schemas)?.schemas ?? {};
  const {
    parameters = [],
    requestBody,
    responses,
  } = handlers.find((handler) => handler.operation)?.operation ?? {};
  return {
    tags: [path.split('/')[1]],
    summary: roles && `Roles: ${roles.join(', ')}`,
    'x-roles': roles,
    security: isPublic ? [] : [{ bearerToken: [] }],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query'), ...parameters],
    requestBody: body ? { required: true, content: describeJsonContent(toJsonSchema(body)) } : requestBody,
    responses: {
      ...(responses ?? { '2XX': { $ref: '#/components/responses/Success' } }),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** Describes routes from the arguments of `allowRoles`, `parseInput` and `documentHandler`. */
export function createOpenApiDocument({ publicRoutes, authenticatedRoutes }) {
  const paths = {};
  for (const route of [...publicRoutes, ...authenticatedRoutes]) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route, publicRoutes.includes(route)) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Tamis API', version: '1' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Success: { description: 'Success', content: describeJsonContent(SUCCESS_SCHEMA) },
        Error: { description: 'Error', content: describeJsonContent(ERROR_SCHEMA) },
      },
    },
  };
}
