import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext, runInTransaction } from '../../database/context.js';
import { lockAccount } from '../../repos/accounts.repo.js';
import { postAccount } from '../support/accounts.js';
import { countLockWaiters } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe.each([
  ['suspension', (caller, admin) => caller.client.post(`/accounts/${admin.id}/suspend`)],
  ['demotion', (caller, admin) => caller.client.patch(`/accounts/${admin.id}`, { role: 'coach' })],
  ['erasure', (caller, admin) => caller.client.delete(`/accounts/${admin.id}`)],
])('the %s of an admin', (_name, removeAdmin) => {
  it('is refused for the last one', async () => {
    const { admin } = await createClubFixture(server);

    expect(await removeAdmin(admin, admin)).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
  });

  it('is refused when the other admin is only invited', async () => {
    const { admin } = await createClubFixture(server);
    await postAccount(admin, { role: 'admin' });

    expect(await removeAdmin(admin, admin)).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
  });

  it('is accepted when another admin is active', async () => {
    const { organisation, admin } = await createClubFixture(server);
    await createActiveAccount(server, organisation, { role: 'admin' });

    expect(await removeAdmin(admin, admin)).toMatchObject({ status: 200 });
  });

  it('is accepted once when two admins remove each other concurrently', async () => {
    const { organisation, admin } = await createClubFixture(server);
    const otherAdmin = await createActiveAccount(server, organisation, { role: 'admin' });
    let responsesPromise;

    // The locks hold both requests until each has been authenticated.
    await runInTransaction(createOwnerContext(server), async (context) => {
      await lockAccount(context, admin.id);
      await lockAccount(context, otherAdmin.id);
      responsesPromise = Promise.all([removeAdmin(admin, otherAdmin), removeAdmin(otherAdmin, admin)]);
      await expect.poll(() => countLockWaiters(server)).toBe(2);
    });

    const responses = await responsesPromise;
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
