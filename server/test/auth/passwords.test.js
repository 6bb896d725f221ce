import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import {
  generateEmail,
  listMails,
  NEW_PASSWORD,
  postAnonymously,
  requestResetToken,
  resetPassword,
  signIn,
  signInOnOtherDevice,
} from '../support/accounts.js';
import { backdateTokens } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function changePassword(account, fields) {
  return account.client.post('/me/password', {
    current_password: account.password,
    new_password: NEW_PASSWORD,
    ...fields,
  });
}

describe('password reset', () => {
  it('replaces the password', async () => {
    const { family } = await createClubFixture(server);

    await resetPassword(server, await requestResetToken(server, family.email));

    expect(await signIn(server, family)).toMatchObject({ status: 401 });
    expect(await signIn(server, family, { password: NEW_PASSWORD })).toMatchObject({ status: 200 });
  });

  it('leaves only the resetting device signed in', async () => {
    const { family } = await createClubFixture(server);

    const { token } = await getData(resetPassword(server, await requestResetToken(server, family.email)));

    expect(await family.client.get('/me')).toMatchObject({ status: 401 });
    expect(await createApiClient(server.url, token).get('/me')).toMatchObject({ status: 200 });
  });

  it('answers the same for a known and an unknown address', async () => {
    const { family } = await createClubFixture(server);

    for (const email of [family.email, generateEmail()]) {
      const { status, body } = await postAnonymously(server, '/auth/forgot-password', { email });

      expect({ status, body }).toEqual({ status: 200, body: { data: null } });
    }
  });

  it('refuses a used link', async () => {
    const { family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);
    await resetPassword(server, token);

    expect(await resetPassword(server, token)).toMatchObject({ status: 409, body: { code: 'LINK_INVALID' } });
  });

  it('refuses a link that a later request replaced', async () => {
    const { family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);

    await requestResetToken(server, family.email);

    expect(await resetPassword(server, token)).toMatchObject({ status: 409 });
  });

  it.each([
    ['59 minutes', 200],
    ['60 minutes', 409],
  ])('after %s answers %i', async (interval, expectedStatus) => {
    const { family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);

    await backdateTokens(server, 'link_tokens', family, interval);

    expect(await resetPassword(server, token)).toMatchObject({ status: expectedStatus });
  });

  it('sends no link to a suspended account', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);

    await postAnonymously(server, '/auth/forgot-password', { email: family.email });

    expect(await listMails(server, family.email)).toEqual([]);
  });

  it('sends one link for each organisation of the address', async () => {
    const { family } = await createClubFixture(server);
    await createActiveAccount(server, await createOrganisation(server), {
      role: 'coach',
      email: family.email,
    });

    await postAnonymously(server, '/auth/forgot-password', { email: family.email });

    expect(await listMails(server, family.email)).toHaveLength(2);
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    const { family } = await createClubFixture(server);

    await changePassword(family);

    expect(await signIn(server, family)).toMatchObject({ status: 401 });
    expect(await signIn(server, family, { password: NEW_PASSWORD })).toMatchObject({ status: 200 });
  });

  it('requires the current password', async () => {
    const { family } = await createClubFixture(server);

    const response = await changePassword(family, { current_password: 'a wrong password' });

    expect(response).toMatchObject({ status: 409, body: { code: 'CURRENT_PASSWORD_INVALID' } });
  });

  it('refuses a new password of 9 characters', async () => {
    const { family } = await createClubFixture(server);

    const response = await changePassword(family, { new_password: '123456789' });

    expect(response.body.details).toMatchObject([{ field: 'new_password', type: 'string.min' }]);
  });

  it('leaves only the calling device signed in', async () => {
    const { family } = await createClubFixture(server);
    const otherDevice = await signInOnOtherDevice(server, family);

    await changePassword(family);

    expect(await family.client.get('/me')).toMatchObject({ status: 200 });
    expect(await otherDevice.client.get('/me')).toMatchObject({ status: 401 });
  });

  it('voids a pending reset link', async () => {
    const { family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);

    await changePassword(family);

    expect(await resetPassword(server, token)).toMatchObject({ status: 409 });
  });
});
