import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { generateEmail, listMails, postAccount } from '../support/accounts.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const ACCOUNT_REQUESTS = [
  { method: 'get', suffix: '' },
  { method: 'patch', suffix: '', body: { display_name: 'Sophie Bernard' } },
  { method: 'post', suffix: '/resend-activation' },
  { method: 'post', suffix: '/suspend' },
  { method: 'post', suffix: '/reactivate' },
];

async function listNames(account, path, query) {
  const accounts = await getData(account.client.get(path, query));
  return accounts.map(({ display_name }) => display_name);
}

describe('creating an account', () => {
  it('links the players of player_ids', async () => {
    const { admin, player } = await createClubFixture(server);

    const account = await getData(postAccount(admin, { player_ids: [player.id] }));

    expect(account.players).toEqual([
      { id: player.id, first_name: 'Léa', last_name: 'Martin', photo_key: null, archived_at: null },
    ]);
  });

  it('saves and sends nothing when a player belongs to another club', async () => {
    const { admin } = await createClubFixture(server);
    const otherClub = await createClubFixture(server);
    const email = generateEmail();

    const response = await postAccount(admin, { email, player_ids: [otherClub.player.id] });

    expect(response.status).toBe(404);
    expect(await listNames(admin, '/accounts', { status: 'invited' })).toEqual([]);
    expect(await listMails(server, email)).toEqual([]);
  });

  it('accepts an address that exists in another organisation', async () => {
    const { admin } = await createClubFixture(server);
    const otherClub = await createClubFixture(server);

    expect(await postAccount(admin, { email: otherClub.family.email })).toMatchObject({ status: 201 });
  });

  it('accepts one of two concurrent requests for an address', async () => {
    const { admin } = await createClubFixture(server);
    const email = generateEmail();

    const responses = await Promise.all([postAccount(admin, { email }), postAccount(admin, { email })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['email', 'sophie'],
    ['email', 'sophie@example.org, paul@example.org'],
    ['display_name', '   '],
    ['display_name', 'Sophie\r\nBernard'],
    ['display_name', 'Sophie\u0000'],
    ['role', 'owner'],
    ['locale', 'de'],
    ['status', 'active'],
  ])('refuses %s %j', async (field, value) => {
    const { admin } = await createClubFixture(server);

    expect(await postAccount(admin, { [field]: value })).toMatchObject({
      status: 422,
      body: { details: [{ field }] },
    });
  });
});

describe('listing accounts', () => {
  it.each([
    [{}, ['Claire Martin', 'Éloïse Petit', 'Julien Roche', 'Marc Girard']],
    [{ search: 'petit ELOISE' }, ['Éloïse Petit']],
    [{ search: 'lolo@' }, ['Éloïse Petit']],
    [{ search: '%' }, []],
    [{ status: 'invited' }, ['Éloïse Petit']],
    [{ role: 'coach' }, ['Julien Roche']],
  ])('filters by %o', async (query, expectedNames) => {
    const { admin } = await createClubFixture(server);
    await postAccount(admin, { display_name: 'Éloïse Petit', email: 'lolo@example.org' });

    expect(await listNames(admin, '/accounts', query)).toEqual(expectedNames);
  });

  it('lists the guardians of player_id', async () => {
    const { admin, player } = await createClubFixture(server);

    expect(await listNames(admin, '/accounts', { player_id: player.id })).toEqual(['Claire Martin']);
  });

  it('continues from next_cursor', async () => {
    const { admin } = await createClubFixture(server);
    const { body } = await admin.client.get('/accounts', { limit: 2 });

    expect(await listNames(admin, '/accounts', { cursor: body.meta.next_cursor })).toEqual(['Marc Girard']);
  });

  it('lists coaching staff who are not suspended, without addresses', async () => {
    const { admin, coach } = await createClubFixture(server);
    await admin.client.post(`/accounts/${coach.id}/suspend`);

    expect(await getData(admin.client.get('/coaches'))).toEqual([
      { id: admin.id, display_name: 'Marc Girard', role: 'admin', status: 'active' },
    ]);
  });
});

describe('account permissions', () => {
  it.each(['family', 'coach', 'section_head', 'specialist'])(
    'refuses every admin route to a %s',
    async (role) => {
      const { organisation, family } = await createClubFixture(server);
      const caller = await createActiveAccount(server, organisation, { role });

      const responses = await Promise.all([
        caller.client.get('/accounts'),
        postAccount(caller),
        ...ACCOUNT_REQUESTS.map(({ method, suffix, body }) =>
          caller.client[method](`/accounts/${family.id}${suffix}`, body),
        ),
      ]);

      expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403, 403]);
    },
  );

  it.each(ACCOUNT_REQUESTS)(
    'answers 404 to $method $suffix for an account of another club',
    async ({ method, suffix, body }) => {
      const { admin } = await createClubFixture(server);
      const otherClub = await createClubFixture(server);

      const response = await admin.client[method](`/accounts/${otherClub.coach.id}${suffix}`, body);

      expect(response.status).toBe(404);
    },
  );

  it('applies a new role to an existing token', async () => {
    const { admin, coach } = await createClubFixture(server);

    await admin.client.patch(`/accounts/${coach.id}`, { role: 'family' });

    expect(await coach.client.get('/staff')).toMatchObject({ status: 403 });
  });

  it('refuses a role in PATCH /me', async () => {
    const { family } = await createClubFixture(server);

    const response = await family.client.patch('/me', { locale: 'fr', role: 'admin' });

    expect(response.status).toBe(422);
  });

  it('audits each admin action', async () => {
    const { admin } = await createClubFixture(server);
    const { id } = await getData(postAccount(admin));

    await admin.client.post(`/accounts/${id}/resend-activation`);
    await admin.client.patch(`/accounts/${id}`, { role: 'coach', email: generateEmail() });
    await admin.client.post(`/accounts/${id}/suspend`);
    await admin.client.post(`/accounts/${id}/reactivate`);

    const entries = await queryAsOwner(
      server,
      'SELECT action FROM audit_entries WHERE account_id = $1 AND actor_id = $2',
      [id, admin.id],
    );
    expect(entries.map(({ action }) => action).sort()).toEqual([
      'account_created',
      'account_email_changed',
      'account_reactivated',
      'account_role_changed',
      'account_suspended',
      'activation_resent',
    ]);
  });
});

describe('the set-up checklist', () => {
  it('counts the records of the own organisation', async () => {
    const { admin } = await createClubFixture(server);
    await createPlayer(admin);
    await postAccount(admin);

    expect(await getData(admin.client.get('/organisation/setup'))).toEqual({
      coach_count: 1,
      player_count: 2,
      unlinked_player_count: 1,
      archived_player_count: 0,
      family_count: 2,
      invited_family_count: 1,
      not_invited_count: 0,
      invited_count: 1,
      active_count: 3,
      has_sessions: false,
      has_shared_players: false,
    });
  });
});
