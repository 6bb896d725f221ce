import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createLeagueFixture, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import {
  answerCallUp,
  backdateDeadline,
  createTournament,
  postCallUp,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { describe, expect, it } from 'vitest';
import { listNotifications, listNotificationTypes } from '../support/records.js';
import { setUpServer } from '../support/server.js';
import {
  createCallUpFixture,
  createTournamentFixture,
  listCallUps,
  listProgrammeStatuses,
  listPushTexts,
  PAST_DATES,
  patchCallUp,
  postWithdrawal,
} from '../support/tournaments.js';

const server = setUpServer();

const DEADLINE = '2099-01-23T17:00:00.000Z';

/** Creates a club that shares `playerCount` children of one family with `committee`. */
async function createSharingClub(committee, playerCount) {
  const { admin, family, player } = await createClubFixture(server, { parent_id: committee.id });
  const players = [player];
  while (players.length < playerCount) {
    players.push(await createPlayer(admin, { first_name: 'Hugo', guardians: [family] }));
  }
  await Promise.all(players.map((sharedPlayer) => sharePlayer({ admin, player: sharedPlayer }, committee)));
  return { family, players };
}

describe('issuing call-ups', () => {
  it('lets a committee’s section head call up 12 players from 7 clubs in one request', async () => {
    const { organisation } = (await createLeagueFixture(server)).committee;
    const sectionHead = await createActiveAccount(server, organisation, { role: 'section_head' });
    const clubs = await Promise.all(
      [2, 2, 2, 2, 2, 1, 1].map((playerCount) => createSharingClub(organisation, playerCount)),
    );
    const tournament = await createTournament(sectionHead);

    await getData(
      sectionHead.client.post('/callups', {
        player_ids: clubs.flatMap((club) => club.players.map((player) => player.id)),
        tournament_id: tournament.id,
        deadline: DEADLINE,
      }),
    );

    const lists = await Promise.all(clubs.map(({ family }) => getData(family.client.get('/callups'))));
    expect(lists.map((callUps) => callUps.length)).toEqual([2, 2, 2, 2, 2, 1, 1]);
  });

  it('shows the family who calls up, for what and until when', async () => {
    const { family, player } = await createCallUpFixture(server, {
      deadline: DEADLINE,
      note: 'Bring lunch.',
    });

    expect(await listCallUps(family, player)).toMatchObject([
      {
        status: 'pending',
        deadline: DEADLINE,
        note: 'Bring lunch.',
        author_name: 'Marc Girard',
        tournament: { name: 'Regional Championship' },
      },
    ]);
  });

  it('has its tournament as the subject of its notification', async () => {
    const { family, callUp } = await createCallUpFixture(server);

    expect(await listNotifications(family)).toMatchObject([
      { type: 'call_up_issued', subject_id: callUp.tournament_id },
    ]);
  });

  it('pushes the deadline, without the note', async () => {
    const { family } = await createCallUpFixture(server, { deadline: DEADLINE, note: 'Bring lunch.' });

    expect(await listPushTexts(server, family, 'call_up_issued')).toEqual([
      {
        title: 'Call-up for Léa',
        body: 'Regional Championship. Please answer by Friday 23 January at 18:00.',
      },
    ]);
  });

  it.each([
    ['2020-01-01T12:00Z', 409, 'DEADLINE_IN_PAST'],
    ['2099-02-01T23:59+01:00', 201, undefined],
    ['2099-02-02T00:00+01:00', 409, 'DEADLINE_AFTER_TOURNAMENT'],
  ])('answers the deadline %s with %i', async (deadline, expectedStatus, expectedCode) => {
    const { admin, subject } = await createTournamentFixture(server);

    const { status, body } = await postCallUp(admin, { ...subject, deadline });

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });

  it('names the players who are already called up', async () => {
    const { admin, player, subject } = await createCallUpFixture(server);
    const hugo = await createPlayer(admin);

    const response = await postCallUp(admin, { ...subject, player_ids: [hugo.id, player.id] });

    expect(response.body).toMatchObject({ code: 'CALL_UP_EXISTS', details: { player_ids: [player.id] } });
  });

  it('saves nothing if one player is already called up', async () => {
    const { admin, player, subject } = await createCallUpFixture(server);
    const hugo = await createPlayer(admin);

    await postCallUp(admin, { ...subject, player_ids: [hugo.id, player.id] });

    expect(await listCallUps(admin, hugo)).toEqual([]);
  });
});

describe('editing call-ups', () => {
  it('keeps the answer', async () => {
    const { admin, family, callUp } = await createCallUpFixture(server);
    await answerCallUp(family, callUp, 'accepted');

    const callUps = await getData(patchCallUp(admin, callUp, { deadline: DEADLINE, note: 'Meet at 8.' }));

    expect(callUps).toMatchObject([{ status: 'accepted', deadline: DEADLINE, note: 'Meet at 8.' }]);
  });

  it('reopens an expired one with a later deadline', async () => {
    const { admin, callUp } = await createCallUpFixture(server);
    await backdateDeadline(server, callUp);

    const callUps = await getData(patchCallUp(admin, callUp, { deadline: DEADLINE }));

    expect(callUps).toMatchObject([{ status: 'pending' }]);
  });

  it('refuses a past deadline', async () => {
    const { admin, callUp } = await createCallUpFixture(server);

    const response = await patchCallUp(admin, callUp, { deadline: '2020-01-01T12:00Z' });

    expect(response.body.code).toBe('DEADLINE_IN_PAST');
  });

  it.each([
    [{ note: 'Meet at 8.' }, 1],
    [{ deadline: '2099-01-24T17:00Z' }, 1],
    [{ deadline: DEADLINE, note: null }, 0],
  ])('with %j sends the family %i pushes', async (changes, expectedCount) => {
    const { admin, family, callUp } = await createCallUpFixture(server, { deadline: DEADLINE });

    await getData(patchCallUp(admin, callUp, changes));

    expect(await listPushTexts(server, family, 'call_up_changed')).toHaveLength(expectedCount);
  });
});

describe('withdrawing call-ups', () => {
  it('replaces the family’s notification', async () => {
    const { admin, family, callUp } = await createCallUpFixture(server);

    await getData(postWithdrawal(admin, callUp));

    expect(await listNotificationTypes(family)).toEqual(['call_up_withdrawn']);
  });

  it('sends no notification for an expired one', async () => {
    const { admin, family, callUp } = await createCallUpFixture(server);
    await backdateDeadline(server, callUp);

    await getData(postWithdrawal(admin, callUp));

    expect(await listNotifications(family)).toEqual([]);
  });

  it('takes an accepted tournament out of the programme', async () => {
    const { admin, family, player, callUp } = await createCallUpFixture(server);
    await answerCallUp(family, callUp, 'accepted');

    await getData(postWithdrawal(admin, callUp));

    expect(await listProgrammeStatuses(family, player)).toEqual([]);
  });

  it('leaves a past tournament in the programme', async () => {
    const { admin, family, player, tournament, callUp } = await createCallUpFixture(server);
    await answerCallUp(family, callUp, 'accepted');
    await getData(admin.client.patch(`/tournaments/${tournament.id}`, PAST_DATES));

    await getData(postWithdrawal(admin, callUp));

    expect(await listProgrammeStatuses(family, player)).toEqual(['planned']);
  });
});

describe('call-up summaries', () => {
  it('count the answers by tournament', async () => {
    const { admin, family, callUp, subject } = await createCallUpFixture(server);
    const hugo = await createPlayer(admin);
    await getData(postCallUp(admin, { ...subject, player: hugo, deadline: DEADLINE }));
    await createTournament(admin, { name: 'Winter Open' });

    await answerCallUp(family, callUp, 'declined');

    expect(await getData(admin.client.get('/callups/summaries'))).toMatchObject([
      {
        tournament: { name: 'Regional Championship' },
        accepted_count: 0,
        declined_count: 1,
        unanswered_count: 1,
        deadline: DEADLINE,
      },
    ]);
  });

  it('leave out the players whom a coach does not teach', async () => {
    const { coach } = await createCallUpFixture(server);

    expect(await getData(coach.client.get('/callups/summaries'))).toEqual([]);
  });
});
