import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import {
  activateAccount,
  getLatestLinkToken,
  inviteAccount,
  NEW_PASSWORD,
  requestResetToken,
} from '../support/accounts.js';
import { backdateTokens } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function createInvitation() {
  const { admin } = await createClubFixture(server);
  const invitee = await inviteAccount(server, admin);
  return { admin, invitee, token: invitee.linkToken };
}

describe('activation', () => {
  it('activates the account and confirms its address', async () => {
    const { token } = await createInvitation();

    const { account } = await getData(activateAccount(server, token));

    expect(account).toMatchObject({
      status: 'active',
      is_email_confirmed: true,
      activated_at: expect.any(String),
    });
  });

  it('still works after two GETs of the link', async () => {
    const { token } = await createInvitation();

    const firstPage = await fetch(`${server.url}/activate?token=${token}`);
    const secondPage = await fetch(`${server.url}/activate?token=${token}`);

    expect([firstPage.status, secondPage.status]).toEqual([200, 200]);
    expect(await activateAccount(server, token)).toMatchObject({ status: 200 });
  });

  it.each([{ password: '123456789' }, { accepts_data_notice: false }, { accepts_data_notice: undefined }])(
    'refuses %o and keeps the link valid',
    async (fields) => {
      const { token } = await createInvitation();

      expect(await activateAccount(server, token, fields)).toMatchObject({ status: 422 });
      expect(await activateAccount(server, token)).toMatchObject({ status: 200 });
    },
  );

  it('accepts a password of 10 characters', async () => {
    const { token } = await createInvitation();

    const response = await activateAccount(server, token, { password: NEW_PASSWORD.slice(0, 10) });

    expect(response.status).toBe(200);
  });

  it('accepts one of several concurrent uses', async () => {
    const { token } = await createInvitation();

    const responses = await Promise.all(Array.from({ length: 4 }, () => activateAccount(server, token)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it.each([
    ['335 hours', 200],
    ['336 hours', 409],
  ])('after %s answers %i', async (interval, expectedStatus) => {
    const { invitee, token } = await createInvitation();

    await backdateTokens(server, 'link_tokens', invitee, interval);

    expect(await activateAccount(server, token)).toMatchObject({ status: expectedStatus });
  });

  it('replaces the link on a resend', async () => {
    const { admin, invitee, token } = await createInvitation();

    await admin.client.post(`/accounts/${invitee.id}/resend-activation`);

    expect(await activateAccount(server, token)).toMatchObject({
      status: 409,
      body: { code: 'LINK_INVALID' },
    });
    const newToken = await getLatestLinkToken(server, invitee.email);
    expect(await activateAccount(server, newToken)).toMatchObject({ status: 200 });
  });

  it('puts the valid link in the last mail of concurrent resends', async () => {
    const { admin, invitee } = await createInvitation();

    await Promise.all(
      Array.from({ length: 3 }, () => admin.client.post(`/accounts/${invitee.id}/resend-activation`)),
    );

    const latestToken = await getLatestLinkToken(server, invitee.email);
    expect(await activateAccount(server, latestToken)).toMatchObject({ status: 200 });
  });

  it('refuses a password reset token', async () => {
    const { family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);

    expect(await activateAccount(server, token)).toMatchObject({
      status: 409,
      body: { code: 'LINK_INVALID' },
    });
  });
});
