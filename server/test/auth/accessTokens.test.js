import { hash } from 'node:crypto';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { deleteExpiredData } from '../../jobs/cleanUp.job.js';
import { activateAccount, inviteAccount, signInOnOtherDevice } from '../support/accounts.js';
import { backdateTokens, queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('access tokens', () => {
  it('expire after 120 days without use', async () => {
    const { family } = await createClubFixture(server);

    await backdateTokens(server, 'access_tokens', family, '121 days');

    expect(await family.client.get('/me')).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  it('are extended by use', async () => {
    const { family } = await createClubFixture(server);
    await backdateTokens(server, 'access_tokens', family, '119 days');

    await family.client.get('/me');

    await backdateTokens(server, 'access_tokens', family, '119 days');
    expect(await family.client.get('/me')).toMatchObject({ status: 200 });
  });

  it('are deleted by the clean-up job only once expired', async () => {
    const { coach, family } = await createClubFixture(server);
    await backdateTokens(server, 'access_tokens', family, '121 days');

    await deleteExpiredData(createOwnerContext(server));

    const rows = await queryAsOwner(
      server,
      'SELECT account_id FROM access_tokens WHERE account_id IN ($1, $2)',
      [coach.id, family.id],
    );
    expect(rows).toEqual([{ account_id: coach.id }]);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { family } = await createClubFixture(server);

    await family.client.post('/auth/logout');

    expect(await family.client.get('/me')).toMatchObject({ status: 401 });
  });

  it('leaves other devices signed in', async () => {
    const { family } = await createClubFixture(server);
    const otherDevice = await signInOnOtherDevice(server, family);

    await family.client.post('/auth/logout');

    expect(await otherDevice.client.get('/me')).toMatchObject({ status: 200 });
  });
});

describe('stored secrets', () => {
  function listRows(tableName, account) {
    return queryAsOwner(server, `SELECT * FROM ${tableName} WHERE account_id = $1`, [account.id]);
  }

  it('stores an access token as its SHA-256 hash', async () => {
    const { family } = await createClubFixture(server);

    expect(await listRows('access_tokens', family)).toMatchObject([
      { token_hash: hash('sha256', family.token) },
    ]);
  });

  it('stores a link token as its SHA-256 hash', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    expect(await listRows('link_tokens', invitee)).toMatchObject([
      { token_hash: hash('sha256', invitee.linkToken) },
    ]);
  });

  it('stores a password as an Argon2id hash', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    await activateAccount(server, invitee.linkToken);

    const [{ password_hash }] = await listRows('account_passwords', invitee);
    expect(password_hash).toMatch(/^\$argon2id\$/);
  });
});
