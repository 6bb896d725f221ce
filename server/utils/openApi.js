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

function describeOperation(route, isPublic) {
  const handlers = route.stack.map((layer) => layer.handle);
  const roles = handlers.find((handler) => handler.roles)?.roles;
  const { params, query, body } = handlers.find((handler) => handler.schemas)?.schemas ?? {};
  return {
    tags: [route.path.split('/')[1]],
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

/** Describes the routers' routes from the arguments of their `allowRoles` and `parseInput` middlewares. */
export function createOpenApiDocument({ publicRouters, authenticatedRouters }) {
  const paths = {};
  for (const router of [...publicRouters, ...authenticatedRouters]) {
    for (const { route } of router.stack) {
      const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
      const [method] = Object.keys(route.methods);
      paths[path] = { ...paths[path], [method]: describeOperation(route, publicRouters.includes(router)) };
    }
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
