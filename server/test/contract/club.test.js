import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { previewImport, saveImport } from '@tamis/dev/testing/importFixtures.js';
import { buildAttendanceUpdate, createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { activateAccount, generateEmail, getMailToken, listMails, signIn } from '../support/accounts.js';
import { createContractFixture, expectFields, fetchData, postData } from '../support/contract.js';
import { listPages, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();
let club, admin, coach, family, player;

beforeEach(async () => {
  club = await createContractFixture(server);
  ({ admin, coach, family, player } = club);
});

describe('conventions', () => {
  it('pages a list with limit, cursor and meta.next_cursor', async () => {
    await createPlayer(admin, { first_name: 'Zoé' });

    expect(await listPages(admin, '/players', { limit: 1 })).toMatchObject([
      [{ first_name: 'Léa' }],
      [{ first_name: 'Zoé' }],
    ]);
  });

  it.each([
    [422, () => admin.client.get('/players', { limit: 101 })],
    [409, () => admin.client.post(`/accounts/${admin.id}/suspend`)],
    [403, () => family.client.get('/accounts')],
    [404, () => family.client.get(`/players/${randomUUID()}`)],
  ])('answers %i with a code and a message', async (status, sendRequest) => {
    expect(await sendRequest()).toMatchObject({
      status,
      body: { code: expect.any(String), message: expect.any(String) },
    });
  });
});

describe('accounts', () => {
  function createAccount() {
    return postData(admin, '/accounts', {
      email: generateEmail(),
      display_name: 'Sophie',
      role: 'coach',
      locale: 'fr',
    });
  }

  it('signs in', async () => {
    const { token, account } = await getData(signIn(server, family, { org_id: family.org_id }));

    expect(token).toEqual(expect.any(String));
    expectFields('account', [account]);
  });

  it('registers a device', async () => {
    const response = await family.client.post('/devices', { token: 'abc', platform: 'android' });

    expect(response.status).toBe(200);
  });

  it('signs out', async () => {
    const response = await family.client.post('/auth/logout');

    expect(response.status).toBe(200);
  });

  it('activates a new account with the token of its mail', async () => {
    const invitedAccount = await createAccount();
    const [mail] = await listMails(server, invitedAccount.email);

    const { token, account } = await getData(activateAccount(server, getMailToken(mail)));

    expect(mail.text).toContain(`${server.config.PUBLIC_URL}/activate?token=`);
    expect(token).toEqual(expect.any(String));
    expectFields('account', [invitedAccount, account]);
  });

  it('corrects the address of an account', async () => {
    const { id } = await createAccount();
    const email = generateEmail();

    expect(await getData(admin.client.patch(`/accounts/${id}`, { email }))).toMatchObject({ email });
  });

  it('resends an activation link', async () => {
    const { id } = await createAccount();

    expect(await postData(admin, `/accounts/${id}/resend-activation`)).toMatchObject({ status: 'invited' });
  });

  it('suspends an account', async () => {
    const { id } = await createAccount();

    expect(await postData(admin, `/accounts/${id}/suspend`)).toMatchObject({ status: 'suspended' });
  });

  it('reactivates an account', async () => {
    const { id } = await createAccount();
    await postData(admin, `/accounts/${id}/suspend`);

    expect(await postData(admin, `/accounts/${id}/reactivate`)).toMatchObject({ status: 'invited' });
  });
});

describe('players', () => {
  it('returns the fields of a player on creation, in a search and to a linked family', async () => {
    const hugo = await postData(admin, '/players', {
      first_name: 'Hugo',
      last_name: 'Petit',
      birth_date: '2016-01-05',
    });
    await postData(admin, `/players/${hugo.id}/family-links`, { account_id: family.id });

    const [listedPlayer] = await fetchData(admin, '/players', { search: 'hugo' });

    expectFields('player', [hugo, listedPlayer, await fetchData(family, `/players/${hugo.id}`)]);
  });

  it('shares a player', async () => {
    const body = { target_org_id: club.organisation.parent_id };

    expect(await postData(admin, `/players/${player.id}/shares`, body)).toMatchObject(body);
  });

  it('forms a sharing group', async () => {
    const group = await postData(coach, '/groups', { player_id: player.id, name: 'Team Léa' });

    const { members } = await postData(coach, `/groups/${group.id}/members`, {
      account_id: admin.id,
      role_label: 'Mentor',
    });

    expectFields('group', [group]);
    expectFields('groupMember', [members[1]]);
  });

  it('previews an import without saving it', async () => {
    const file = 'Nom;Prénom;Date de naissance\nPetit;Noé;25/03/2014';

    expect(await previewImport(admin, file)).toMatchObject({ row_results: [{}], row_errors: [] });
    expect(await listPlayerNames(admin, { search: 'Petit' })).toEqual([]);
  });

  it('saves an import', async () => {
    await saveImport(admin, 'Nom;Prénom;Date de naissance\nGarnier;Zoé;25/03/2014');

    expect(await listPlayerNames(admin, { search: 'Garnier' })).toEqual(['Zoé']);
  });
});

describe('sessions', () => {
  it('lists a series from its first Sunday to its last, by starts_at', async () => {
    await createSeries(club, { weekday_index: 0, start_date: '2099-01-04', end_date: '2099-01-11' });
    const filters = { from: '2099-01-01T00:00:00Z', to: '2099-02-01T00:00:00Z', player_id: player.id };

    expect(await fetchData(family, '/sessions', filters)).toMatchObject([
      { starts_at: '2099-01-04T16:00:00.000Z' },
      { starts_at: '2099-01-11T16:00:00.000Z' },
    ]);
  });

  it('creates a session without a title', async () => {
    expectFields('session', [await createSession(club, { title: undefined })]);
  });

  it('lists sessions without a filter', async () => {
    await createSession(club);

    const [listedSession] = await fetchData(family, '/sessions');

    expectFields('session', [listedSession]);
  });

  it('answers each attendance update with the attendance or an error', async () => {
    const session = await createSession(club);
    const reasons = ['illness', 'injury', 'school', 'tournament', 'family', 'other'];
    const reports = reasons.map((reason) =>
      buildAttendanceUpdate({ session, player, status: 'excused', reason }),
    );
    const staffMark = buildAttendanceUpdate({ session, player, status: 'present' });

    const [refusal, ...entries] = await postData(family, '/attendance', {
      attendance_updates: [staffMark, ...reports],
    });
    const [row] = await fetchData(coach, '/attendance', { session_id: session.id });

    expect(refusal.error).toEqual({ code: 'FORBIDDEN', message: expect.any(String) });
    expect(entries).toHaveLength(6);
    expectFields('attendance', [...entries, row]);
  });
});
