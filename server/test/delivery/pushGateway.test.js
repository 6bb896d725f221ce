import { sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { listDevices } from '../../repos/devices.repo.js';
import { listMails, registerDevice } from '../support/accounts.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { setUpDeliveryServer } from '../support/deliveryServer.js';
import { retryFailedJobs } from '../support/jobQueue.js';
import { backdateTokens } from '../support/ownerQueries.js';
import { listNotifications } from '../support/records.js';

const server = setUpDeliveryServer();

const ABSENT_MAIL = { subject: 'Léa was marked absent' };

async function sendAbsentPush(platform) {
  const { family, player, session, markPlayer } = await createDeliveryFixture(server, {
    starts_at: '2025-03-26T16:00:00Z',
  });
  const token = await registerDevice(family, { platform });
  await markPlayer('absent');
  const [notification] = await listNotifications(family);
  const expectedData = {
    notification_id: notification.id,
    account_id: family.id,
    type: 'attendance_absent',
    audience: 'family',
    player_id: player.id,
    session_id: session.id,
    subject_id: null,
  };
  return { token, expectedData };
}

describe('push payloads', () => {
  it('gives iOS an alert, the bundle id and the data under "body"', async () => {
    const { token, expectedData } = await sendAbsentPush('ios');

    expect(server.gateway.listPushesTo(token)).toEqual([
      {
        tokens: [token],
        platform: 1,
        priority: 'high',
        topic: 'app.tamis.mobile',
        collapse_id: expectedData.notification_id,
        title: 'Léa was marked absent',
        message: 'Session on Wednesday 26 March at 17:00.',
        sound: 'default',
        data: { body: expectedData },
      },
    ]);
  });

  // With a top-level title, message or sound, Gorush adds an FCM notification that bypasses expo-notifications.
  it('gives Android a data-only message', async () => {
    const { token, expectedData } = await sendAbsentPush('android');

    expect(server.gateway.listPushesTo(token)).toEqual([
      {
        tokens: [token],
        platform: 2,
        priority: 'high',
        data: {
          title: 'Léa was marked absent',
          message: 'Session on Wednesday 26 March at 17:00.',
          body: JSON.stringify(expectedData),
          channelId: 'default',
          tag: expectedData.notification_id,
        },
      },
    ]);
  });
});

describe('device token errors', () => {
  it.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
    'deletes a token refused with "%s"',
    async (error) => {
      const { family, markPlayer } = await createDeliveryFixture(server);
      const validToken = await registerDevice(family);
      server.gateway.tokenErrors.set(await registerDevice(family), error);

      await markPlayer('absent');

      expect(await listDevices(createOwnerContext(server), family.id)).toMatchObject([{ token: validToken }]);
    },
  );

  it('retries a token refused with a temporary error', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    const token = await registerDevice(family);
    server.gateway.tokenErrors.set(token, 'ServiceUnavailable');
    await markPlayer('absent');

    server.gateway.tokenErrors.delete(token);
    await retryFailedJobs(server);

    expect(server.gateway.listPushesTo(token)).toHaveLength(1);
  });

  it('sends no push to a device whose sign-in has expired', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    const token = await registerDevice(family);
    await backdateTokens(server, 'access_tokens', family, '121 days');

    await markPlayer('absent');

    expect(server.gateway.listPushesTo(token)).toEqual([]);
  });
});

describe('the e-mail fallback', () => {
  it.each(['absent', 'late'])('mails the mark "%s" to an account without a device', async (status) => {
    const { family, markPlayer } = await createDeliveryFixture(server);

    await markPlayer(status);

    expect(await listMails(server, family.email)).toMatchObject([{ subject: `Léa was marked ${status}` }]);
  });

  it('mails a cancellation to an account without a device', async () => {
    const { admin, family, session } = await createDeliveryFixture(server);

    await admin.client.post(`/sessions/${session.id}/cancel`);

    expect(await listMails(server, family.email)).toMatchObject([{ subject: 'Session cancelled for Léa' }]);
  });

  it('mails an account whose only token is invalid', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    server.gateway.tokenErrors.set(await registerDevice(family), 'Unregistered');

    await markPlayer('absent');

    expect(await listMails(server, family.email)).toMatchObject([ABSENT_MAIL]);
  });

  it('mails an account whose platform is disabled in the gateway', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    await registerDevice(family, { platform: 'ios' });
    server.gateway.disabledPlatform = 1;

    await markPlayer('absent');

    expect(await listMails(server, family.email)).toMatchObject([ABSENT_MAIL]);
  });

  it('sends no mail when one of two devices is reached', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    await registerDevice(family);
    server.gateway.tokenErrors.set(await registerDevice(family), 'Unregistered');

    await markPlayer('absent');

    expect(await listMails(server, family.email)).toEqual([]);
  });

  it('does not mail an absence report to the coach', async () => {
    const { coach, family, player, session } = await createDeliveryFixture(server);

    await sendAttendanceUpdate(family, { session, player, status: 'excused', reason: 'illness' });

    expect(await listMails(server, coach.email)).toEqual([]);
  });
});
