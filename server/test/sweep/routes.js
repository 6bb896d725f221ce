import { openApiDocument } from '../../routes/index.js';

// A field is `{ path, schema }`, where `path` leads from a request to a value: `['body', 'player_ids', 0]`.

const REQUEST_KEYS_BY_LOCATION = { path: 'params', query: 'query' };

/** Returns the field at `path` and every field nested in it. */
function listFields(path, fieldSchema) {
  const schema = fieldSchema.anyOf?.[0] ?? fieldSchema;
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ path, schema }, ...children.flatMap(([key, child]) => listFields([...path, key], child))];
}

function describeRoute(method, path, operation) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const parameterFields = operation.parameters
    .filter((parameter) => parameter.in !== 'header')
    .flatMap((parameter) =>
      listFields([REQUEST_KEYS_BY_LOCATION[parameter.in], parameter.name], parameter.schema),
    );
  const bodyFields = bodySchema ? listFields(['body'], bodySchema).slice(1) : [];
  return {
    name: `${method} ${path}`,
    method,
    path,
    operation,
    hasJsonBody: Boolean(bodySchema),
    fields: [...parameterFields, ...bodyFields],
  };
}

export const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) =>
    describeRoute(method.toUpperCase(), path, operation),
  ),
);

/** Returns the media types that the document gives for a success of `route`. */
export function listSuccessMediaTypes({ operation }) {
  const response = operation.responses[200] ?? openApiDocument.components.responses.Success;
  return Object.keys(response.content);
}
