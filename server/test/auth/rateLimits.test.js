import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { hashToken } from '../../utils/tokens.js';
import { generateEmail, NEW_PASSWORD } from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const WRONG_PASSWORD = 'a wrong password';

/** Posts as a proxy would for a client at `clientAddress`. */
function postFrom(server, clientAddress, path, body) {
  return fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress },
    body: JSON.stringify(body),
  });
}

function signInFrom(server, clientAddress, { email, password }) {
  return postFrom(server, clientAddress, '/auth/login', { email, password });
}

/** Sends `requestCount` concurrent requests and returns the number of responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_item, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describe('rate limits behind a proxy', () => {
  const server = setUpServer({ settings: { TRUSTED_PROXY_COUNT: 1 } });

  function failSignIn(clientAddress, email) {
    return signInFrom(server, clientAddress, { email, password: WRONG_PASSWORD });
  }

  it('lets 50 families at one client address sign in after two typos each', async () => {
    const organisation = await createOrganisation(server);

    const statusCounts = await countStatuses(50, async () => {
      const family = await createActiveAccount(server, organisation, { role: 'family' });
      await failSignIn('192.0.2.1', family.email);
      await failSignIn('192.0.2.1', `typo.${family.email}`);
      return signInFrom(server, '192.0.2.1', family);
    });

    expect(statusCounts).toEqual({ 200: 50 });
  });

  it('checks only 10 concurrent wrong passwords for an account', async () => {
    const { family } = await createClubFixture(server);

    expect(await countStatuses(13, () => failSignIn('192.0.2.2', family.email))).toEqual({ 401: 10, 429: 3 });
  });

  it('refuses even the correct password past the limit, with Retry-After', async () => {
    const { family } = await createClubFixture(server);
    await countStatuses(10, () => failSignIn('192.0.2.3', family.email));

    const response = await signInFrom(server, '192.0.2.3', family);

    expect(await response.json()).toMatchObject({ code: 'RATE_LIMITED' });
    expect(Number(response.headers.get('Retry-After'))).toBeCloseTo(900, -2);
  });

  it('lets the holder sign in from another client address', async () => {
    const { family } = await createClubFixture(server);
    await countStatuses(55, () => failSignIn('192.0.2.4', family.email));

    expect(await signInFrom(server, '192.0.2.5', family)).toHaveProperty('status', 200);
  });

  it('does not count successful sign-ins', async () => {
    const { family } = await createClubFixture(server);
    await countStatuses(10, () => signInFrom(server, '192.0.2.6', family));

    expect(await signInFrom(server, '192.0.2.6', family)).toHaveProperty('status', 200);
  });

  it('allows 50 failures for an e-mail address across client addresses', async () => {
    const email = generateEmail();

    expect(await countStatuses(51, (index) => failSignIn(`198.51.100.${index}`, email))).toEqual({
      401: 50,
      429: 1,
    });
  });

  it('counts a sign-in whose password is wrong for another account of the e-mail address', async () => {
    const { family } = await createClubFixture(server);
    await createActiveAccount(server, await createOrganisation(server), {
      role: 'admin',
      email: family.email,
    });
    await family.client.post('/me/password', {
      current_password: family.password,
      new_password: NEW_PASSWORD,
    });
    await server.rateLimiters.passwordFailuresByEmail.consume(hashToken(family.email), 49);

    const firstResponse = await signInFrom(server, '192.0.2.10', family);
    const secondResponse = await signInFrom(server, '192.0.2.10', family);

    expect([firstResponse.status, secondResponse.status]).toEqual([200, 429]);
  });

  it('allows 500 failures for a client address', async () => {
    await server.rateLimiters.passwordFailuresByAddress.consume(hashToken('192.0.2.7'), 499);

    expect(await countStatuses(2, () => failSignIn('192.0.2.7', generateEmail()))).toEqual({
      401: 1,
      429: 1,
    });
  });

  it('limits wrong current passwords in a password change', async () => {
    const { family } = await createClubFixture(server);
    const body = { current_password: WRONG_PASSWORD, new_password: NEW_PASSWORD };

    expect(await countStatuses(11, () => family.client.post('/me/password', body))).toEqual({
      409: 10,
      429: 1,
    });
  });

  it('allows 3 reset requests for an e-mail address', async () => {
    const email = generateEmail();

    const statusCounts = await countStatuses(4, () =>
      postFrom(server, '192.0.2.8', '/auth/forgot-password', { email }),
    );

    expect(statusCounts).toEqual({ 200: 3, 429: 1 });
  });

  it('allows 200 reset requests for a client address', async () => {
    const statusCounts = await countStatuses(201, () =>
      postFrom(server, '192.0.2.9', '/auth/forgot-password', { email: generateEmail() }),
    );

    expect(statusCounts).toEqual({ 200: 200, 429: 1 });
  });
});

describe('rate limits without a trusted proxy', () => {
  const server = setUpServer();

  it('ignores X-Forwarded-For', async () => {
    const credentials = { email: generateEmail(), password: WRONG_PASSWORD };

    const statusCounts = await countStatuses(11, (index) =>
      signInFrom(server, `192.0.2.${index}`, credentials),
    );

    expect(statusCounts).toEqual({ 401: 10, 429: 1 });
  });
});
