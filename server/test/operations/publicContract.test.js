import { randomUUID } from 'node:crypto';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import {
  createClubFixture,
  createOrganisation,
  createPlayer,
  setClubCoach,
} from '@tamis/dev/testing/clubFixtures.js';
import {
  downloadFile,
  postUpload,
  putChunk,
  uploadFile,
  uploadPdf,
} from '@tamis/dev/testing/fileFixtures.js';
import { previewImport, saveImport } from '@tamis/dev/testing/importFixtures.js';
import { readSample } from '@tamis/dev/testing/sampleFiles.js';
import { buildAttendanceUpdate, createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createCallUp, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { activateAccount, generateEmail, getMailToken, listMails, signIn } from '../support/accounts.js';
import { createRandomPdf } from '../support/chunks.js';
import { listPages, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

// Operators' scripts and outside clients rely on these routes, inputs and field names. Each request holds
// only the fields of the contract, so that a new required field fails here. Responses may gain fields.

const FIELDS = {
  account: 'id org_id auth_subject email display_name role status locale invited_at activated_at',
  attendance: 'session_id player_id status reported_by reason updated_at client_version',
  callUp: 'id player_id tournament_id deadline status',
  group: 'id player_id name',
  groupMember: 'group_id account_id role_label',
  medicalDocument: 'id player_id kind file_key valid_until reader_ids is_restricted',
  message: 'id thread_id sender_id body attachment_key sent_at read_by',
  player:
    'id org_id first_name last_name birth_date photo_key club_coach_id typical_week emergency_name emergency_phone',
  post: 'id player_id author_id kind file_key duration_s caption group_id created_at url',
  result: 'id player_id tournament_id date round opponent_ranking score won',
  session: 'id org_id starts_at ends_at court coach_id player_ids',
  thread: 'id org_id player_id group_id participant_ids',
  tournament: 'id org_id name start_date end_date category level location',
};

const server = setUpServer();
let club, admin, coach, family, player;

beforeEach(async () => {
  const committee = await createOrganisation(server, { type: 'committee' });
  club = await createClubFixture(server, { parent_id: committee.id });
  await setClubCoach(club, club.coach);
  ({ admin, coach, family, player } = club);
});

function expectFields(recordName, records) {
  const missingFields = FIELDS[recordName]
    .split(' ')
    .filter((field) => records.some((record) => !(field in record)));
  expect.soft(missingFields, `Missing fields of ${recordName}`).toEqual([]);
}

function postData(account, path, body) {
  return getData(account.client.post(path, body));
}

function fetchData(account, path, query) {
  return getData(account.client.get(path, query));
}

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

  it('signs in, registers a device and signs out', async () => {
    const { token, account } = await getData(signIn(server, family, { org_id: family.org_id }));
    const client = createApiClient(server.url, token);

    expectFields('account', [account]);
    expect(await client.post('/devices', { token: 'abc', platform: 'android' })).toMatchObject({
      status: 200,
    });
    expect(await client.post('/auth/logout')).toMatchObject({ status: 200 });
  });

  it('activates a new account with the token of its mail', async () => {
    const invitedAccount = await createAccount();
    const [mail] = await listMails(server, invitedAccount.email);

    const { token, account } = await getData(activateAccount(server, getMailToken(mail)));

    expect(mail.text).toContain(`${server.config.PUBLIC_URL}/activate?token=`);
    expect(token).toEqual(expect.any(String));
    expectFields('account', [invitedAccount, account]);
  });

  it('corrects, invites again, suspends and reactivates an account', async () => {
    const path = `/accounts/${(await createAccount()).id}`;
    const email = generateEmail();

    expect(await getData(admin.client.patch(path, { email }))).toMatchObject({ email });
    expect(await postData(admin, `${path}/resend-activation`)).toMatchObject({ status: 'invited' });
    expect(await postData(admin, `${path}/suspend`)).toMatchObject({ status: 'suspended' });
    expect(await postData(admin, `${path}/reactivate`)).toMatchObject({ status: 'invited' });
  });
});

describe('players', () => {
  it('creates, links, finds and reads a player', async () => {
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

  it('previews an import, then saves it', async () => {
    const file = 'Nom;Prénom;Date de naissance\nPetit;Noé;25/03/2014';

    expect(await previewImport(admin, file)).toMatchObject({ row_results: [{}], row_errors: [] });
    expect(await listPlayerNames(admin, { search: 'Petit' })).toEqual([]);
    await saveImport(admin, file);
    expect(await listPlayerNames(admin, { search: 'Petit' })).toEqual(['Noé']);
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

  it('creates a session without a title, and lists it without a filter', async () => {
    const session = await createSession(club, { title: undefined });

    const [listedSession] = await fetchData(family, '/sessions');

    expectFields('session', [session, listedSession]);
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

describe('files', () => {
  it('uploads in chunks', async () => {
    const pdf = createRandomPdf(100);
    const { id } = await getData(postUpload(coach, pdf));
    const completeUpload = { received_bytes: 100, file_key: expect.any(String) };

    expect(await getData(putChunk(coach, id, pdf.content, 0, 60))).toMatchObject({ received_bytes: 60 });
    expect(await getData(putChunk(coach, id, pdf.content, 60))).toMatchObject(completeUpload);
    expect(await fetchData(coach, `/media/uploads/${id}`)).toMatchObject(completeUpload);
  });

  it('posts a video and lists its frame times', async () => {
    const file_key = await uploadFile(coach, readSample('landscape.mp4'));

    const post = await postData(coach, '/media/posts', { player_id: player.id, kind: 'video', file_key });
    const [listedPost] = await fetchData(family, '/media/posts', { player_id: player.id });
    const frameTimes = await fetchData(family, `/media/posts/${post.id}/frames`);

    expectFields('post', [post, listedPost]);
    expect(await downloadFile(listedPost.url)).toMatchObject({ status: 200 });
    expect([frameTimes[0], frameTimes[3], frameTimes[36]]).toEqual([0, 100, 1200]);
  });

  it('stores a medical document for its readers', async () => {
    const body = {
      player_id: player.id,
      kind: 'certificate',
      file_key: await uploadPdf(family),
      reader_ids: [coach.id],
    };

    const document = await postData(family, '/medical', body);
    const [listedDocument] = await fetchData(coach, '/medical', { player_id: player.id });
    const { url } = await fetchData(coach, `/medical/${document.id}/url`);

    expectFields('medicalDocument', [document, listedDocument]);
    expect(await downloadFile(url)).toMatchObject({ status: 200 });
  });
});

describe('results', () => {
  function recordResult(fields) {
    return postData(coach, '/results', {
      player_id: player.id,
      date: '2025-10-12',
      score: '6/4 6/3',
      won: true,
      ...fields,
    });
  }

  it('has a null win_rate before the first result', async () => {
    expect(await fetchData(family, '/results/statistics', { player_id: player.id })).toMatchObject({
      wins: 0,
      losses: 0,
      win_rate: null,
    });
  });

  it('counts the results of every season', async () => {
    expectFields('result', [await recordResult()]);
    await recordResult({ date: '2022-05-01', round: 'final', opponent_ranking: '30/1' });
    await recordResult({ won: false, tournament_id: (await createTournament(admin)).id });

    expect(await fetchData(family, '/results/statistics', { player_id: player.id })).toMatchObject({
      wins: 2,
      losses: 1,
      win_rate: 67,
    });
  });

  it('reads a round whatever its case and separator', async () => {
    expect(await recordResult({ round: 'Quarter-final' })).toMatchObject({ round: 'quarter_final' });
  });
});

it('opens a thread and sends a message', async () => {
  const thread = await postData(family, '/threads', { player_id: player.id, participant_ids: [coach.id] });

  const message = await postData(family, `/threads/${thread.id}/messages`, {
    id: randomUUID(),
    body: 'Hello',
  });
  const [listedMessage] = await fetchData(coach, `/threads/${thread.id}/messages`);

  expectFields('thread', [thread]);
  expectFields('message', [message, listedMessage]);
});

it('calls a player up for a tournament, and takes the answer', async () => {
  const tournament = await createTournament(admin);

  const callUp = await createCallUp(admin, { player, tournament });
  const [listedCallUp] = await fetchData(family, '/callups', { player_id: player.id });
  const answeredCallUp = await postData(family, `/callups/${callUp.id}/answer`, { status: 'accepted' });

  expectFields('tournament', [tournament]);
  expectFields('callUp', [callUp, listedCallUp, answeredCallUp]);
});
