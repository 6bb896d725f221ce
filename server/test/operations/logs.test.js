import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createCalendarUrl } from '@tamis/dev/testing/calendarFixtures.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../utils/logger.js';
import {
  activateAccount,
  generateEmail,
  inviteAccount,
  NEW_PASSWORD,
  postAccount,
  registerDevice,
} from '../support/accounts.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { setUpProductionServer } from '../support/productionServer.js';

const server = setUpProductionServer();

/** Returns the server's log once it holds every earlier entry. */
async function readLog() {
  const markerPath = `/${randomUUID()}`;
  await fetch(`${server.url}${markerPath}`);
  await expect.poll(() => server.output.stdout).toContain(markerPath);
  return server.output.stdout + server.output.stderr;
}

function captureLogEntry(fields) {
  let entry;
  createLogger('info', { write: (line) => (entry = JSON.parse(line)) }).info(fields);
  return entry;
}

describe('logs', () => {
  it('record a request without its query string', async () => {
    const { admin } = await createClubFixture(server);

    await admin.client.get('/players', { search: 'Gaspard' });

    const log = await readLog();
    expect(log).toContain('"method":"GET","path":"/players","status":200');
    expect(log).not.toContain('Gaspard');
  });

  it('hold no address, password or token after an activation', async () => {
    const { admin } = await createClubFixture(server);
    const { email, linkToken } = await inviteAccount(server, admin);

    await fetch(`${server.url}/activate?token=${linkToken}`);
    const { token } = await getData(activateAccount(server, linkToken));

    const log = await readLog();
    expect(
      [email, linkToken, token, admin.token, NEW_PASSWORD].filter((secret) => log.includes(secret)),
    ).toEqual([]);
  });

  it('record a calendar request without its token', async () => {
    const { family } = await createClubFixture(server);
    const { pathname, search, searchParams } = new URL(await createCalendarUrl(family));

    await fetch(`${server.url}${pathname}${search}`);

    const log = await readLog();
    expect(log).toContain('"path":"/calendar.ics","status":200');
    expect(log).not.toContain(searchParams.get('token'));
  });

  it.each([451, 550])('record the SMTP reply %i without the recipient', async (replyCode) => {
    const { admin } = await createClubFixture(server);
    const email = generateEmail();
    server.mailer.rejectionCodes.set(email, replyCode);

    await postAccount(admin, { email });

    await waitForJobs(server);
    const log = await readLog();
    expect(log).toContain(`SMTP command RCPT TO was answered with ${replyCode}`);
    expect(log).not.toContain(email);
  });

  it('record a failed push without the device token', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    const token = await registerDevice(family);
    server.gateway.tokenErrors.set(token, `Post "/3/device/${token}": timeout`);

    await markPlayer('absent');

    const log = await readLog();
    expect(log).toContain('The push gateway failed');
    expect(log).not.toContain(token);
  });

  it('redact sensitive fields', () => {
    expect(captureLogEntry({ token: 'abc', account: { email: 'claire@example.org' } })).toMatchObject({
      token: '[Redacted]',
      account: { email: '[Redacted]' },
    });
  });

  it('leave out the query parameters that an error carries', () => {
    const error = Object.assign(new Error('Query failed'), { parameters: ['claire@example.org'] });

    expect(captureLogEntry({ err: error }).err).toEqual({
      type: 'Error',
      message: 'Query failed',
      stack: error.stack,
    });
  });
});
