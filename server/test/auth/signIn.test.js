import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext, runInTransaction } from '../../database/context.js';
import { lockAccount } from '../../repos/accounts.repo.js';
import { savePasswordHash } from '../../repos/passwords.repo.js';
import { hashPassword } from '../../utils/passwords.js';
import {
  activateAccount,
  inviteAccount,
  NEW_PASSWORD,
  signIn,
  signInOnOtherDevice,
} from '../support/accounts.js';
import { countLockWaiters } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function createAccountsInTwoClubs() {
  const { admin, family } = await createClubFixture(server, { name: 'TC Annecy' });
  const otherClub = await createOrganisation(server, { name: 'TC Biarritz' });
  const otherAccount = await createActiveAccount(server, otherClub, { role: 'coach', email: family.email });
  return { admin, family, otherAccount };
}

describe('sign-in', () => {
  it('returns a token that identifies the account', async () => {
    const { family } = await createClubFixture(server);

    const { client } = await signInOnOtherDevice(server, family);

    expect(await getData(client.get('/me'))).toMatchObject({
      id: family.id,
      players: [{ first_name: 'Léa' }],
    });
  });

  it('ignores the case of the address and spaces around it', async () => {
    const { family } = await createClubFixture(server);

    const response = await signIn(server, family, { email: `  ${family.email.toUpperCase()} ` });

    expect(response.body.data.account.id).toBe(family.id);
  });

  it.each([{ password: 'a wrong password' }, { email: 'unknown@example.org' }])(
    'gives the same refusal for %o',
    async (fields) => {
      const { family } = await createClubFixture(server);

      const response = await signIn(server, family, fields);

      expect(response.status).toBe(401);
      expect(response.body).toEqual({ code: 'INVALID_CREDENTIALS', message: 'Invalid credentials' });
    },
  );

  it('accepts another Unicode encoding of an accented password', async () => {
    const { admin } = await createClubFixture(server);
    const { email, linkToken } = await inviteAccount(server, admin);
    await activateAccount(server, linkToken, { password: `\u00e9${NEW_PASSWORD}` });

    const response = await signIn(server, { email, password: `e\u0301${NEW_PASSWORD}` });

    expect(response.status).toBe(200);
  });

  it('reports a suspension after a correct password', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);

    expect(await signIn(server, family)).toMatchObject({
      status: 403,
      body: { code: 'ACCOUNT_SUSPENDED', message: 'Account suspended' },
    });
  });

  it('hides a suspension after a wrong password', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);

    const response = await signIn(server, family, { password: 'a wrong password' });

    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_CREDENTIALS' } });
  });

  it('refuses a password that is replaced during its verification', async () => {
    const { family } = await createClubFixture(server);
    let responsePromise;

    await runInTransaction(createOwnerContext(server), async (context) => {
      await lockAccount(context, family.id);
      await savePasswordHash(context, family.id, await hashPassword(NEW_PASSWORD));
      responsePromise = signIn(server, family);
      await expect.poll(() => countLockWaiters(server)).toBe(1);
    });

    expect(await responsePromise).toMatchObject({ status: 401, body: { code: 'INVALID_CREDENTIALS' } });
  });
});

describe('sign-in with accounts in several organisations', () => {
  it('asks which organisation', async () => {
    const { family, otherAccount } = await createAccountsInTwoClubs();

    const response = await signIn(server, family);

    expect(response).toMatchObject({ status: 409, body: { code: 'ORGANISATION_REQUIRED' } });
    expect(response.body.details.organisations).toEqual([
      { id: family.org_id, name: 'TC Annecy', type: 'club' },
      { id: otherAccount.org_id, name: 'TC Biarritz', type: 'club' },
    ]);
  });

  it('signs in to the organisation of org_id', async () => {
    const { family, otherAccount } = await createAccountsInTwoClubs();

    const response = await signIn(server, family, { org_id: otherAccount.org_id });

    expect(response.body.data.account.id).toBe(otherAccount.id);
  });

  it('does not offer an account with another password', async () => {
    const { family, otherAccount } = await createAccountsInTwoClubs();
    await otherAccount.client.post('/me/password', {
      current_password: otherAccount.password,
      new_password: NEW_PASSWORD,
    });

    const response = await signIn(server, family);

    expect(response.body.data.account.id).toBe(family.id);
  });

  it('does not offer a suspended account', async () => {
    const { admin, family, otherAccount } = await createAccountsInTwoClubs();
    await admin.client.post(`/accounts/${family.id}/suspend`);

    const response = await signIn(server, family);

    expect(response.body.data.account.id).toBe(otherAccount.id);
  });
});
