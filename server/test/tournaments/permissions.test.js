import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createCallUp,
  createProgrammeEntry,
  createTournament,
  postAnswer,
  postCallUp,
  postProgrammeEntry,
  postTournament,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { canWriteAs, MISSING_GRANT, queryAs } from '../support/policies.js';
import { createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';
import { patchCallUp, postWithdrawal } from '../support/tournaments.js';

const server = setUpServer();

const MANAGERS = ['admin', 'sectionHead'];
const COACHES = [...MANAGERS, 'coach'];
const MEMBERS = [...COACHES, 'family', 'substitute', 'specialist', 'otherFamily'];

// The club coach has planned the tournament for the player, and has called the player up.
let club;
let tournament;
let entry;
let callUp;

beforeAll(async () => {
  club = await createRolesFixture(server);
  const { admin, coach, player } = club;
  await getData(admin.client.patch(`/players/${player.id}`, { club_coach_id: coach.id }));
  tournament = await createTournament(admin);
  entry = await createProgrammeEntry(coach, { player, tournament });
  callUp = await createCallUp(coach, { player, tournament });
});

function filterCallers(predicate) {
  return filterAccountNames(club, [...MEMBERS, 'otherClubAdmin'], predicate);
}

function filterAcceptedCallers(sendRequest) {
  return filterCallers(async (account) => (await sendRequest(account)).status < 400);
}

function filterSqlWriters(getStatement) {
  return filterCallers((account) => canWriteAs(server, account, getStatement(account)));
}

function getEntryInsert(account, { id, start_date, end_date }) {
  return `
    INSERT INTO programme_entries (player_id, org_id, tournament_id, start_date, end_date, status)
    VALUES ('${club.player.id}', '${account.org_id}', '${id}', '${start_date}', '${end_date}', 'planned')
  `;
}

function getCallUpInsert(account, { id }) {
  return `
    INSERT INTO call_ups (player_id, org_id, author_id, tournament_id, deadline)
    VALUES ('${club.player.id}', '${account.org_id}', '${account.id}', '${id}', now())
  `;
}

function getResultInsert(account, { id, name }) {
  return `
    INSERT INTO match_results (player_id, org_id, author_id, tournament_id, event_name, date, score, won)
    VALUES ('${club.player.id}', '${account.org_id}', '${account.id}', '${id}', '${name}', '2025-03-01', 'WO', true)
  `;
}

describe('through the API', () => {
  it.each(['/programme', '/callups'])('the player’s coaches and family read %s', async (path) => {
    const canRead = async ({ client }) =>
      (await getData(client.get(path, { tournament_id: tournament.id }))).length > 0;

    expect(await filterCallers(canRead)).toEqual([...COACHES, 'family']);
  });

  it('managers add to their own catalogue', async () => {
    expect(await filterAcceptedCallers(postTournament)).toEqual([...MANAGERS, 'otherClubAdmin']);
  });

  it('its organisation’s managers edit a tournament', async () => {
    const sendRequest = ({ client }) => client.patch(`/tournaments/${tournament.id}`, { category: 'U14' });

    expect(await filterAcceptedCallers(sendRequest)).toEqual(MANAGERS);
  });

  it('the player’s coaches add to the programme', async () => {
    const sendRequest = (account) => postProgrammeEntry(account, { player: club.player, tournament });

    expect(await filterAcceptedCallers(sendRequest)).toEqual(COACHES);
  });

  it('the player’s coaches set an entry’s status', async () => {
    const sendRequest = ({ client }) => client.patch(`/programme/${entry.id}`, { status: 'entered' });

    expect(await filterAcceptedCallers(sendRequest)).toEqual(COACHES);
  });

  it('the player’s coaches issue a call-up', async () => {
    const sendRequest = async (account) =>
      postCallUp(account, { player: club.player, tournament: await createTournament(club.admin) });

    expect(await filterAcceptedCallers(sendRequest)).toEqual(COACHES);
  });

  it('its author alone edits a call-up', async () => {
    const sendRequest = (account) => patchCallUp(account, callUp, { note: 'Meet at 8.' });

    expect(await filterAcceptedCallers(sendRequest)).toEqual(['coach']);
  });

  it.each([
    ['family', 200],
    ['coach', 403],
    ['admin', 403],
    ['otherFamily', 404],
  ])('an answer by %s gets %i', async (caller, expectedStatus) => {
    expect((await postAnswer(club[caller], callUp, 'declined')).status).toBe(expectedStatus);
  });

  it.each([
    ['sectionHead', 200],
    ['coach', 403],
    ['substitute', 404],
  ])('withdrawing the admin’s call-up as %s gets %i', async (caller, expectedStatus) => {
    const subject = { player: club.player, tournament: await createTournament(club.admin) };

    const response = await postWithdrawal(club[caller], await createCallUp(club.admin, subject));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('in SQL', () => {
  it.each([
    ['tournaments', 'id', MEMBERS],
    ['programme_entries', 'tournament_id', [...COACHES, 'family']],
    ['call_ups', 'tournament_id', [...COACHES, 'family']],
  ])('%s has the same readers', async (tableName, column, expectedReaders) => {
    const statement = `SELECT FROM ${tableName} WHERE ${column} = '${tournament.id}'`;
    const canRead = async (account) => (await queryAs(server, account, statement)).rowCount > 0;

    expect(await filterCallers(canRead)).toEqual(expectedReaders);
  });

  it.each(['UPDATE tournaments SET name = name', 'DELETE FROM tournaments'])(
    'managers run: %s',
    async (statement) => {
      const { id } = await createTournament(club.admin);

      expect(await filterSqlWriters(() => `${statement} WHERE id = '${id}'`)).toEqual(MANAGERS);
    },
  );

  it.each([
    ['UPDATE programme_entries SET status = status', COACHES],
    ['DELETE FROM programme_entries', COACHES],
    ['UPDATE call_ups SET note = note', ['coach']],
    ['DELETE FROM call_ups', COACHES],
  ])('%s is for %j', async (statement, expectedWriters) => {
    const getStatement = () => `${statement} WHERE tournament_id = '${tournament.id}'`;

    expect(await filterSqlWriters(getStatement)).toEqual(expectedWriters);
  });

  it.each([
    ['an entry', getEntryInsert],
    ['a call-up', getCallUpInsert],
  ])('the player’s coaches insert %s', async (_description, getInsert) => {
    const newTournament = await createTournament(club.admin);

    expect(await filterSqlWriters((account) => getInsert(account, newTournament))).toEqual(COACHES);
  });

  it.each([
    ['entry', getEntryInsert],
    ['call-up', getCallUpInsert],
    ['result', getResultInsert],
  ])('no %s refers to another club’s tournament', async (_description, getInsert) => {
    const otherTournament = await createTournament(club.otherClubAdmin);

    expect(await canWriteAs(server, club.admin, getInsert(club.admin, otherTournament))).toBe(false);
  });

  it.each([
    "UPDATE call_ups SET status = 'accepted'",
    'UPDATE call_ups SET player_id = player_id',
    'UPDATE programme_entries SET tournament_id = tournament_id',
    'UPDATE tournaments SET org_id = org_id',
    "SELECT answer_call_up(id, 'accepted') FROM call_ups",
  ])('an admin is denied: %s', async (statement) => {
    await expect(queryAs(server, club.admin, statement)).rejects.toThrow(MISSING_GRANT);
  });
});
