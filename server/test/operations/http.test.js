import { randomUUID } from 'node:crypto';
import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { router } from '../../routes/index.js';
import { generateEmail, signIn } from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /activate',
  'GET /calendar.ics',
  'GET /files/{key}/content',
  'GET /health',
  'GET /medical/{id}/content/{access_token_id}/{opening_id}',
  'GET /players/{id}/export/{scope}/{access_token_id}',
  'GET /reset-password',
  'POST /auth/activate',
  'POST /auth/forgot-password',
  'POST /auth/invitation',
  'POST /auth/login',
  'POST /auth/reset-password',
];

async function getOpenApiDocument() {
  const { body } = await createApiClient(server.url).get('/openapi.json');
  return body;
}

async function listRoutes() {
  const { paths } = await getOpenApiDocument();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path,
      security,
    })),
  );
}

async function postRawLogin(body, headers) {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

describe('authentication by default', () => {
  it('answers 401 without a token on every route but the public ones', async () => {
    const openRoutes = [];

    for (const { method, path } of await listRoutes()) {
      const response = await fetch(`${server.url}${path.replaceAll(/{\w+}/g, randomUUID())}`, { method });
      if (response.status !== 401) {
        openRoutes.push(`${method} ${path}`);
      }
    }

    expect(openRoutes.sort()).toEqual(PUBLIC_ROUTES);
  });
});

describe('the error envelope', () => {
  it.each([
    ['truncated JSON', '{"email":', {}],
    ['null', 'null', {}],
    ['an array', '[]', {}],
    ['an empty body', '', {}],
    ['deep nesting', `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, {}],
    ['a form', 'email=a', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=ebcdic' }],
    ['invalid gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ])('reports %s as 422', async (_name, body, headers) => {
    expect(await postRawLogin(body, headers)).toMatchObject({
      status: 422,
      body: { code: 'VALIDATION_FAILED' },
    });
  });

  it('reports a body over 256 KB as 413', async () => {
    expect(await postRawLogin(JSON.stringify({ email: 'a'.repeat(256 * 1024) }))).toEqual({
      status: 413,
      body: { code: 'PAYLOAD_TOO_LARGE', message: 'The request body exceeds 262144 bytes' },
    });
  });

  it('names the invalid field', async () => {
    const response = await signIn(server, { email: generateEmail() });

    expect(response.body.details).toEqual([
      { field: 'password', type: 'any.required', message: '"password" is required' },
    ]);
  });

  it.each([
    ['/accounts/%E0', 422, 'VALIDATION_FAILED'],
    ['/accounts/42', 422, 'VALIDATION_FAILED'],
    ['/accounts?cursor=abc', 422, 'VALIDATION_FAILED'],
    ['/accounts?limit=101', 422, 'VALIDATION_FAILED'],
    ['/unknown', 404, 'NOT_FOUND'],
  ])('reports GET %s as %i', async (path, status, code) => {
    const { admin } = await createClubFixture(server);

    expect(await admin.client.get(path)).toMatchObject({ status, body: { code } });
  });
});

describe('OpenAPI', () => {
  it('lists every route of the router but its own', async () => {
    const servedRoutes = router.stack
      .filter(({ route }) => route && route.path !== '/openapi.json')
      .flatMap(({ route }) =>
        Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
      );

    const routes = await listRoutes();

    const documentedRoutes = routes.map(
      ({ method, path }) => `${method} ${path.replaceAll(/{(\w+)}/g, ':$1')}`,
    );
    expect(documentedRoutes.sort()).toEqual(servedRoutes.sort());
  });

  it.each([
    ['put', '/media/uploads/{id}'],
    ['post', '/imports/players'],
  ])('describes the body of %s %s as bytes', async (method, path) => {
    const { paths } = await getOpenApiDocument();

    expect(paths[path][method].requestBody.content).toEqual({ 'application/octet-stream': {} });
  });

  it('requires the Content-Range header of a chunk', async () => {
    const { paths } = await getOpenApiDocument();

    expect(paths['/media/uploads/{id}'].put.parameters).toMatchObject([
      { name: 'id' },
      { name: 'Content-Range', in: 'header', required: true },
    ]);
  });

  it('allows null in a nullable enumeration', async () => {
    const { paths } = await getOpenApiDocument();

    const { schema } = paths['/attendance'].post.requestBody.content['application/json'];
    expect(schema.properties.attendance_updates.items.properties.reason.enum).toContain(null);
  });

  it('marks only the public routes as needing no token', async () => {
    const routes = await listRoutes();

    const publicRoutes = routes.filter(({ security }) => security.length === 0);

    expect(publicRoutes.map(({ method, path }) => `${method} ${path}`).sort()).toEqual(PUBLIC_ROUTES);
  });

  it('describes a body from its Joi schema', async () => {
    const { paths } = await getOpenApiDocument();

    expect(paths['/auth/activate'].post.requestBody.content['application/json'].schema).toMatchObject({
      required: expect.arrayContaining(['token', 'password', 'accepts_data_notice']),
      properties: { password: { type: 'string', minLength: 10 } },
    });
  });

  it('describes the roles and path parameters of a route', async () => {
    const { paths } = await getOpenApiDocument();

    expect(paths['/accounts/{id}'].get).toMatchObject({
      'x-roles': ['admin'],
      parameters: [{ name: 'id', in: 'path', required: true }],
    });
  });

  it('serves the documentation page without a token', async () => {
    const response = await fetch(`${server.url}/docs/`);

    expect(await response.text()).toContain('id="swagger-ui"');
  });
});
