import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { activateAccount, getLatestLinkToken, inviteAccount, signIn } from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('suspension', () => {
  it('answers 403 to every later request of the old token', async () => {
    const { admin, family } = await createClubFixture(server);

    await admin.client.post(`/accounts/${family.id}/suspend`);

    for (const path of ['/me', '/sessions']) {
      expect(await family.client.get(path)).toMatchObject({
        status: 403,
        body: { code: 'ACCOUNT_SUSPENDED' },
      });
    }
  });

  it('voids the link of an invited account', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    await admin.client.post(`/accounts/${invitee.id}/suspend`);

    expect(await activateAccount(server, invitee.linkToken)).toMatchObject({ status: 409 });
  });

  it('can be repeated', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);

    const account = await getData(admin.client.post(`/accounts/${family.id}/suspend`));

    expect(account.status).toBe('suspended');
  });
});

describe('reactivation', () => {
  async function suspendAndReactivate(admin, account) {
    await getData(admin.client.post(`/accounts/${account.id}/suspend`));
    await getData(admin.client.post(`/accounts/${account.id}/reactivate`));
  }

  it('answers 401 to the old token', async () => {
    const { admin, family } = await createClubFixture(server);

    await suspendAndReactivate(admin, family);

    expect(await family.client.get('/me')).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  it('keeps the password and the family links', async () => {
    const { admin, family } = await createClubFixture(server);

    await suspendAndReactivate(admin, family);

    const { account } = await getData(signIn(server, family));
    expect(account.players).toMatchObject([{ first_name: 'Léa' }]);
  });

  it('invites again an account that never activated', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    await suspendAndReactivate(admin, invitee);

    const token = await getLatestLinkToken(server, invitee.email);
    expect(await activateAccount(server, token)).toMatchObject({ status: 200 });
  });

  it('does not activate an invited account', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    const account = await getData(admin.client.post(`/accounts/${invitee.id}/reactivate`));

    expect(account.status).toBe('invited');
  });
});
