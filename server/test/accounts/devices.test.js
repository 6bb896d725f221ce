import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import {
  registerDevice,
  requestResetToken,
  resetPassword,
  signInOnOtherDevice,
} from '../support/accounts.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listDeviceTokens(account) {
  const rows = await queryAsOwner(server, 'SELECT token FROM device_tokens WHERE account_id = $1', [
    account.id,
  ]);
  return rows.map(({ token }) => token);
}

describe('a device token', () => {
  it('is stored once when registered twice', async () => {
    const { family } = await createClubFixture(server);
    const token = await registerDevice(family);

    await registerDevice(family, { token });

    expect(await listDeviceTokens(family)).toEqual([token]);
  });

  it('belongs to the account that registered it last, in any organisation', async () => {
    const { family } = await createClubFixture(server);
    const otherClub = await createClubFixture(server);
    const token = await registerDevice(family);

    await registerDevice(otherClub.family, { token });

    expect(await listDeviceTokens(family)).toEqual([]);
    expect(await listDeviceTokens(otherClub.family)).toEqual([token]);
  });

  it('survives the sign-out of its previous account', async () => {
    const { coach, family } = await createClubFixture(server);
    const token = await registerDevice(family);
    await registerDevice(coach, { token });

    await family.client.post('/auth/logout');

    expect(await listDeviceTokens(coach)).toEqual([token]);
  });

  it('is deleted by a sign-out on its own device only', async () => {
    const { family } = await createClubFixture(server);
    await registerDevice(family);
    const otherToken = await registerDevice(await signInOnOtherDevice(server, family));

    await family.client.post('/auth/logout');

    expect(await listDeviceTokens(family)).toEqual([otherToken]);
  });

  it('is deleted by DELETE /devices on its own device only', async () => {
    const { family } = await createClubFixture(server);
    await registerDevice(family);
    const otherToken = await registerDevice(await signInOnOtherDevice(server, family));

    await family.client.delete('/devices');

    expect(await listDeviceTokens(family)).toEqual([otherToken]);
  });

  it('is deleted by a suspension', async () => {
    const { admin, family } = await createClubFixture(server);
    await registerDevice(family);

    await admin.client.post(`/accounts/${family.id}/suspend`);

    expect(await listDeviceTokens(family)).toEqual([]);
  });

  it('is deleted by a password reset', async () => {
    const { family } = await createClubFixture(server);
    await registerDevice(family);

    await resetPassword(server, await requestResetToken(server, family.email));

    expect(await listDeviceTokens(family)).toEqual([]);
  });

  it('is deleted once the account has 10 newer ones', async () => {
    const { family } = await createClubFixture(server);
    const oldestToken = await registerDevice(family);

    for (let index = 0; index < 10; index++) {
      await registerDevice(family);
    }

    const tokens = await listDeviceTokens(family);
    expect(tokens).toHaveLength(10);
    expect(tokens).not.toContain(oldestToken);
  });

  it('is refused for an unknown platform', async () => {
    const { family } = await createClubFixture(server);

    const response = await family.client.post('/devices', { token: 'abc', platform: 'web' });

    expect(response.status).toBe(422);
  });
});
