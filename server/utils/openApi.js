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

function toJsonSchema(joiSchema) {
  return joiSchema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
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
  return {
    tags: [path.split('/')[1]],
    summary: roles && `Roles: ${roles.join(', ')}`,
    'x-roles': roles,
    security: isPublic ? [] : [{ bearerToken: [] }],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: body && { required: true, content: describeJsonContent(toJsonSchema(body)) },
    responses: {
      '2XX': { $ref: '#/components/responses/Success' },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** Describes routes from the arguments of their `allowRoles` and `parseInput` middlewares. */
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
