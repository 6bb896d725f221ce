import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { stringify as stringifyQuery } from 'node:querystring';
import { text as readText } from 'node:stream/consumers';

const NESTING_DEPTH = 10_000;

/** In a body, stands for an array that is nested too deeply for JSON.stringify. */
export const DEEPLY_NESTED_ARRAY = '<deeply nested array>';

// node:http rather than fetch, whose overhead would dominate thousands of requests.
const agent = new Agent({ keepAlive: true, maxSockets: 4, scheduling: 'fifo', timeout: 2_000 });

export function getValue(container, path) {
  return path.reduce((value, key) => value?.[key], container);
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceValue(container, [key, ...nestedPath], value) {
  const child = nestedPath.length > 0 ? replaceValue(container?.[key], nestedPath, value) : value;
  return key === 0 ? [child, ...(container ?? []).slice(1)] : { ...container, [key]: child };
}

function serializeBody(body) {
  return JSON.stringify(body)?.replace(
    `"${DEEPLY_NESTED_ARRAY}"`,
    () => '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  );
}

/** Sends an example, or a variant of one, and resolves to `{ status, mediaType, text }`. */
export async function sendRequest(server, route, { caller, params, query, body, rawBody, headers }) {
  const path = route.path.replaceAll(/{(\w+)}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = createRequest(`${server.url}${path}?${stringifyQuery(query)}`, {
    agent,
    method: route.method,
    headers: {
      'Content-Type': route.hasJsonBody ? 'application/json' : 'application/octet-stream',
      ...(caller && { Authorization: `Bearer ${caller.token}` }),
      ...headers,
    },
  });
  const [response] = await once(request.end(rawBody ?? serializeBody(body)), 'response');
  const [mediaType] = response.headers['content-type'].split(';');
  return { status: response.statusCode, mediaType, text: await readText(response) };
}
