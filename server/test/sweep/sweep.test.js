import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';
import { getTableChecksums } from '../support/snapshots.js';
import { createExample, EXAMPLES } from './examples/index.js';
import { listBoundaryValues } from './fieldValues.js';
import { createSweepFixture, listForeignParties, listIdentifiers, removeIdentifiers } from './fixture.js';
import { replaceValue, sendRequest } from './requests.js';
import { listSuccessMediaTypes, ROUTES } from './routes.js';
import { createUnknownIdRequest, listOtherRoleRequests, listVariants } from './variants.js';

// A refused request still counts towards a rate limit, and timers prune the other tables.
const VOLATILE_TABLES = ['rate_limits', 'socket_io_attachments', 'worker_heartbeats'];

const server = setUpServer({
  settings: { IOS_TEAM_ID: 'A1B2C3D4E5', ANDROID_CERTIFICATE_SHA256: Array(32).fill('4F').join(':') },
});
let fixture;
let tableNames;

beforeAll(async () => {
  fixture = await createSweepFixture(server);
  const tables = await queryAsOwner(server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  tableNames = tables.map((table) => table.tablename).filter((name) => !VOLATILE_TABLES.includes(name));
});

async function getChecksumsAfterJobs() {
  await waitForJobs(server);
  return getTableChecksums(server, tableNames);
}

async function sendVariant(route, variant) {
  return { ...variant, response: await sendRequest(server, route, variant.request) };
}

/** Sends every variant and then the example, whose success shows that each variant had no other fault. */
async function sweepRoute(route) {
  const example = await createExample(route, fixture.ownParty);
  const variants = listVariants(fixture, route, example);

  const checksumsBefore = await getChecksumsAfterJobs();
  const variantResults = await Promise.all(variants.map((variant) => sendVariant(route, variant)));
  const checksumsAfter = await getChecksumsAfterJobs();
  return {
    variantResults,
    checksumsBefore,
    checksumsAfter,
    exampleResult: await sendVariant(route, { description: 'the example', request: example }),
  };
}

function isExpectedResponse({ request, response, expectedStatuses, invalidField }) {
  if (invalidField && response.status === 422) {
    return JSON.parse(response.text).details?.[0].field.startsWith(invalidField);
  }
  return [...expectedStatuses, request.refusalStatus].includes(response.status);
}

/** An error may repeat an id that the request itself holds. */
function hasLeak({ request: { caller, params, query, body }, response }) {
  const foreignParties = listForeignParties(fixture, caller);
  return listIdentifiers(response.text)
    .filter((identifier) => foreignParties.some((party) => party.privateIdentifiers.has(identifier)))
    .some((identifier) => !JSON.stringify([params, query, body]).includes(identifier));
}

/** A body's `id` is no reference: it names the new record, which an unknown id would create. */
function isAcceptedForeignReference({ foreignPaths, response }) {
  const isReference = (path) => path[0] !== 'body' || path.at(-1) !== 'id';
  return response.status === 200 && foreignPaths?.every(isReference);
}

function formatResult({ description, response }) {
  return `${description}: ${response.status} ${response.text.slice(0, 200)}`;
}

function formatWithoutIdentifiers({ description, response }) {
  return `${description}: ${response.status} ${removeIdentifiers(response.text)}`;
}

it('has one example for each route of the OpenAPI document', () => {
  expect(Object.keys(EXAMPLES).sort()).toEqual(ROUTES.map((route) => route.name).sort());
});

describe.each(ROUTES.map((route) => [route.name, route]))('%s', (_name, route) => {
  let sweep;

  beforeAll(async () => {
    sweep = await sweepRoute(route);
  });

  it('accepts its example', () => {
    expect(sweep.exampleResult.response.status, formatResult(sweep.exampleResult)).toBeOneOf([200, 201]);
  });

  it('answers with a documented media type', () => {
    expect(listSuccessMediaTypes(route)).toContain(sweep.exampleResult.response.mediaType);
  });

  it('returns no internal sort column', () => {
    expect(sweep.exampleResult.response.text).not.toMatch(/search_name|sort_key/);
  });

  it('refuses wrong callers, foreign ids and invalid input', () => {
    const unexpectedResults = sweep.variantResults.filter((result) => !isExpectedResponse(result));

    expect(unexpectedResults.map(formatResult)).toEqual([]);
  });

  it('changes no table when it refuses', () => {
    expect(sweep.checksumsAfter).toEqual(sweep.checksumsBefore);
  });

  it('reveals no id or name of another club or family', () => {
    const results = [...sweep.variantResults, sweep.exampleResult];

    expect(results.filter(hasLeak).map(formatResult)).toEqual([]);
  });

  // A count or a statistic can leak without holding an id or a name.
  it('answers a foreign id that it accepts as it answers an unknown id', async () => {
    const results = sweep.variantResults.filter(isAcceptedForeignReference);

    const unknownIdResults = await Promise.all(
      results.map((result) => sendVariant(route, { ...result, request: createUnknownIdRequest(result) })),
    );

    expect(results.map(formatWithoutIdentifiers)).toEqual(unknownIdResults.map(formatWithoutIdentifiers));
  });
});

describe('as each other role', () => {
  const routes = ROUTES.filter(({ method, operation }) => method === 'GET' && operation.security.length > 0);

  it.each(routes.map((route) => [route.name, route]))(
    '%s has no leak or server error',
    async (_name, route) => {
      const requests = listOtherRoleRequests(fixture, await createExample(route, fixture.ownParty));

      const results = await Promise.all(
        requests.map((request) => sendVariant(route, { description: request.caller.role, request })),
      );

      const faultyResults = results.filter((result) => hasLeak(result) || result.response.status >= 500);
      expect(faultyResults.map(formatResult)).toEqual([]);
    },
  );
});

// Last, because the server stores many of these values in the records that the examples share.
describe('boundary values', () => {
  const routes = ROUTES.filter((route) => route.fields.flatMap(listBoundaryValues).length > 0);

  it.each(routes.map((route) => [route.name, route]))('cause no server error in %s', async (_name, route) => {
    for (const field of route.fields) {
      for (const value of listBoundaryValues(field)) {
        const example = await createExample(route, fixture.ownParty);

        const { status } = await sendRequest(server, route, replaceValue(example, field.path, value));

        expect.soft(status, `${field.path.join('.')} = ${value}`.slice(0, 100)).toBeLessThan(500);
      }
    }
  });
});
