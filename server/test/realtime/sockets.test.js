import { startDevServer } from '@tamis/dev/server.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { postAccount, requestResetToken, resetPassword, signInOnOtherDevice } from '../support/accounts.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { setUpServer } from '../support/server.js';
import { connectSocket } from '../support/socketClient.js';

const server = setUpServer();

const ACCOUNT_CHANGED_EVENT = { name: 'account.changed', payload: {} };

/** Sends an event to `account` and waits for it, so that every earlier event has arrived too. */
async function flushEvents(admin, account, connection) {
  await admin.client.patch(`/accounts/${account.id}`, { locale: 'en' });
  await expect.poll(() => connection.events).toContainEqual(ACCOUNT_CHANGED_EVENT);
}

describe('socket authentication', () => {
  it.each([undefined, 'unknown', { id: 1 }])('refuses the token %j', async (token) => {
    await expect(connectSocket(server, token)).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  });

  it('refuses a suspended account', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);

    await expect(connectSocket(server, family.token)).rejects.toMatchObject({
      data: { code: 'ACCOUNT_SUSPENDED' },
    });
  });

  it('closes the socket of every device at a suspension', async () => {
    const { admin, family } = await createClubFixture(server);
    const devices = [family, await signInOnOtherDevice(server, family)];
    const connections = await Promise.all(devices.map(({ token }) => connectSocket(server, token)));

    await admin.client.post(`/accounts/${family.id}/suspend`);

    await expect
      .poll(() => connections)
      .toMatchObject(Array(2).fill({ disconnectReason: 'io server disconnect' }));
  });

  it('closes the socket at a password reset', async () => {
    const { family } = await createClubFixture(server);
    const connection = await connectSocket(server, family.token);

    await resetPassword(server, await requestResetToken(server, family.email));

    await expect.poll(() => connection.disconnectReason).toBe('io server disconnect');
  });

  it('closes only the socket of the device that signs out', async () => {
    const { admin, family } = await createClubFixture(server);
    const otherDevice = await signInOnOtherDevice(server, family);
    const connection = await connectSocket(server, family.token);
    const otherConnection = await connectSocket(server, otherDevice.token);

    await family.client.post('/auth/logout');

    await expect.poll(() => connection.disconnectReason).toBe('io server disconnect');
    await flushEvents(admin, family, otherConnection);
    expect(otherConnection.disconnectReason).toBeNull();
  });
});

describe('socket events', () => {
  it.each(['family', 'admin'])(
    'sends attendance.changed to the %s with the session id only',
    async (role) => {
      const fixture = await createDeliveryFixture(server);
      const { events } = await connectSocket(server, fixture[role].token);

      await fixture.markPlayer('present');

      await expect
        .poll(() => events)
        .toContainEqual({ name: 'attendance.changed', payload: { session_id: fixture.session.id } });
    },
  );

  it.each(['session.changed', 'notification.new'])(
    'sends %s to the family at a cancellation',
    async (name) => {
      const { admin, family, session } = await createDeliveryFixture(server);
      const { events } = await connectSocket(server, family.token);

      await admin.client.post(`/sessions/${session.id}/cancel`);

      await expect.poll(() => events).toContainEqual({ name, payload: {} });
    },
  );

  it('sends nothing about a mark to another family', async () => {
    const { organisation, admin, markPlayer } = await createDeliveryFixture(server);
    const otherFamily = await createActiveAccount(server, organisation, { role: 'family' });
    const connection = await connectSocket(server, otherFamily.token);

    await markPlayer('absent');

    await flushEvents(admin, otherFamily, connection);
    expect(connection.events).toEqual([ACCOUNT_CHANGED_EVENT]);
  });

  it('sends nothing about a mark to another club', async () => {
    const { markPlayer } = await createDeliveryFixture(server);
    const otherClub = await createClubFixture(server);
    const connection = await connectSocket(server, otherClub.coach.token);

    await markPlayer('absent');

    await flushEvents(otherClub.admin, otherClub.coach, connection);
    expect(connection.events).toEqual([ACCOUNT_CHANGED_EVENT]);
  });

  it('closes no socket when an account without tokens is suspended', async () => {
    const { admin, coach } = await createClubFixture(server);
    const invitee = await getData(postAccount(admin));
    const connection = await connectSocket(server, coach.token);

    await admin.client.post(`/accounts/${invitee.id}/suspend`);

    await flushEvents(admin, coach, connection);
    expect(connection.disconnectReason).toBeNull();
  });

  it('reaches a socket connected to another server of the same database', async () => {
    const otherServer = await startDevServer({ settings: server.config });
    onTestFinished(otherServer.stop);
    const { admin, coach } = await createClubFixture(server);
    const { events } = await connectSocket(otherServer, coach.token);

    await admin.client.patch(`/accounts/${coach.id}`, { role: 'section_head' });

    await expect.poll(() => events).toContainEqual(ACCOUNT_CHANGED_EVENT);
  });
});
