import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createResult, postResult } from '@tamis/dev/testing/resultFixtures.js';
import { createLeagueFixture, revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import {
  answerCallUp,
  createCallUp,
  createProgrammeEntry,
  createTournament,
  postAnswer,
  postProgrammeEntry,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { sendCallUpReminders } from '../../jobs/tournaments.job.js';
import { setUpServer } from '../support/server.js';
import {
  createCallUpFixture,
  createTournamentFixture,
  listCallUps,
  listProgramme,
  listPushTexts,
  PAST_DATES,
} from '../support/tournaments.js';

const server = setUpServer();

const NEW_DATES = { start_date: '2099-03-07', end_date: '2099-03-08' };

function updateTournament(manager, tournament, changes) {
  return getData(manager.client.patch(`/tournaments/${tournament.id}`, changes));
}

function deleteTournament(manager, tournament) {
  return getData(manager.client.delete(`/tournaments/${tournament.id}`));
}

/** The club has planned the committee's tournament for a player that it does not share. */
async function createUnsharedEntryFixture(tournamentFields) {
  const { club, committee } = await createLeagueFixture(server);
  const tournament = await createTournament(committee.admin, tournamentFields);
  await createProgrammeEntry(club.admin, { player: club.player, tournament });
  return { ...club, organiser: committee.admin, tournament };
}

describe('editing a tournament', () => {
  it('announces new dates to the family of a player whom the organiser cannot see', async () => {
    const { organiser, tournament, family } = await createUnsharedEntryFixture();

    await updateTournament(organiser, tournament, NEW_DATES);

    expect(await listPushTexts(server, family, 'tournament_changed')).toEqual([
      {
        title: 'Tournament changed for Léa',
        body: 'Regional Championship now runs from Saturday 7 March to Sunday 8 March · League centre, Bron',
      },
    ]);
  });

  it('moves the entries of other organisations to the new dates', async () => {
    const { organiser, tournament, family, player } = await createUnsharedEntryFixture();

    await updateTournament(organiser, tournament, NEW_DATES);

    expect(await listProgramme(family, player, { from: '2099-03-08' })).toHaveLength(1);
  });

  it.each([
    [NEW_DATES, 1],
    [{ location: 'Écully' }, 1],
    [{ name: 'Winter Championship' }, 0],
    [{ start_date: '2099-01-31', end_date: '2099-02-01' }, 0],
  ])('with %j sends a called-up family %i pushes', async (changes, expectedCount) => {
    const { admin, tournament, family } = await createCallUpFixture(server);

    await updateTournament(admin, tournament, changes);

    expect(await listPushTexts(server, family, 'tournament_changed')).toHaveLength(expectedCount);
  });

  it('announces nothing to the family of a withdrawn player', async () => {
    const { admin, tournament, family, subject } = await createTournamentFixture(server);
    const entry = await createProgrammeEntry(admin, subject);
    await getData(admin.client.patch(`/programme/${entry.id}`, { status: 'withdrawn' }));

    await updateTournament(admin, tournament, NEW_DATES);

    expect(await listPushTexts(server, family, 'tournament_changed')).toEqual([]);
  });

  it('announces nothing about a call-up that was accepted under a share revoked since', async () => {
    const { club, committee } = await createLeagueFixture(server);
    await sharePlayer(club, committee.organisation);
    const tournament = await createTournament(committee.admin);
    const callUp = await createCallUp(committee.admin, { player: club.player, tournament });
    await answerCallUp(club.family, callUp, 'accepted');
    await revokeShare(club, committee.organisation);

    await updateTournament(committee.admin, tournament, NEW_DATES);

    expect(await listPushTexts(server, club.family, 'tournament_changed')).toEqual([]);
  });

  it('announces no correction of a past tournament', async () => {
    const { organiser, tournament, family } = await createUnsharedEntryFixture(PAST_DATES);

    await updateTournament(organiser, tournament, { location: 'Écully' });

    expect(await listPushTexts(server, family, 'tournament_changed')).toEqual([]);
  });
});

describe('moving a committee’s tournament from 31 January to 17 and 18 January', () => {
  async function createMovedCallUpFixture(deadline) {
    const { admin, organiser, tournament, family, player } = await createUnsharedEntryFixture();
    await createCallUp(admin, { player, tournament, deadline });
    await updateTournament(organiser, tournament, { start_date: '2099-01-17', end_date: '2099-01-18' });
    return { family, player };
  }

  it.each([
    ['2099-01-10T17:00:00.000Z', '2099-01-10T17:00:00.000Z'],
    ['2099-01-29T17:00:00.000Z', '2099-01-16T22:59:00.000Z'],
    ['2099-01-31T17:00:00.000Z', '2099-01-18T22:59:00.000Z'],
  ])('turns a club’s deadline %s into %s', async (deadline, expectedDeadline) => {
    const { family, player } = await createMovedCallUpFixture(deadline);

    expect(await listCallUps(family, player)).toMatchObject([{ deadline: expectedDeadline }]);
  });

  it('sends the reminder 24 hours before the new deadline', async () => {
    const { family } = await createMovedCallUpFixture('2099-01-29T17:00:00.000Z');

    await sendCallUpReminders({ ...createOwnerContext(server), now: new Date('2099-01-15T22:59Z') });

    expect(await listPushTexts(server, family, 'call_up_reminder')).toHaveLength(1);
  });
});

describe('correcting a tournament’s mistyped date back to 31 January', () => {
  const CORRECT_DATES = { start_date: '2099-01-31', end_date: '2099-01-31' };

  async function createMistypedDateFixture(mistypedDate, deadline = '2099-01-29T17:00:00.000Z') {
    const fixture = await createUnsharedEntryFixture();
    const { admin, organiser, tournament, player } = fixture;
    const callUp = await createCallUp(admin, { player, tournament, deadline });
    await updateTournament(organiser, tournament, { start_date: mistypedDate, end_date: mistypedDate });
    return { ...fixture, callUp };
  }

  it.each([
    ['2099-01-13', '2099-01-29T17:00:00.000Z'],
    ['2019-01-31', '2099-01-29T17:00:00.000Z'],
    ['2099-03-31', '2099-01-31T07:00:00.000Z'],
  ])('from %s leaves the chosen deadline %s', async (mistypedDate, deadline) => {
    const { organiser, tournament, family, player } = await createMistypedDateFixture(mistypedDate, deadline);

    await updateTournament(organiser, tournament, CORRECT_DATES);

    expect(await listCallUps(family, player)).toMatchObject([{ deadline, status: 'pending' }]);
  });

  it('keeps a deadline that the author set in between', async () => {
    const { admin, organiser, tournament, family, player, callUp } =
      await createMistypedDateFixture('2099-01-13');
    const deadline = '2099-01-10T17:00:00.000Z';
    await getData(admin.client.patch('/callups', { call_up_ids: [callUp.id], deadline }));

    await updateTournament(organiser, tournament, CORRECT_DATES);

    expect(await listCallUps(family, player)).toMatchObject([{ deadline }]);
  });

  it.each(['2099-01-13', '2019-01-31'])(
    'from %s does not reopen the call-up of a player who was archived in between',
    async (mistypedDate) => {
      const { admin, organiser, tournament, family, player } = await createMistypedDateFixture(mistypedDate);
      await archivePlayer({ admin, player });

      await updateTournament(organiser, tournament, CORRECT_DATES);

      expect(await listCallUps(family, player)).toMatchObject([{ status: 'expired' }]);
    },
  );

  it('restores a reminder that lapsed in between', async () => {
    const { organiser, tournament, family } = await createMistypedDateFixture('2019-01-31');
    await sendCallUpReminders(createOwnerContext(server));

    await updateTournament(organiser, tournament, CORRECT_DATES);
    await sendCallUpReminders({ ...createOwnerContext(server), now: new Date('2099-01-28T17:00Z') });

    expect(await listPushTexts(server, family, 'call_up_reminder')).toHaveLength(1);
  });
});

describe('deleting a tournament', () => {
  it('removes one without records', async () => {
    const { admin, tournament } = await createTournamentFixture(server);

    await deleteTournament(admin, tournament);

    expect((await admin.client.get(`/tournaments/${tournament.id}`)).status).toBe(404);
  });

  it('takes one with records out of the catalogue', async () => {
    const { organiser, tournament, family } = await createUnsharedEntryFixture();

    await deleteTournament(organiser, tournament);

    expect(await getData(family.client.get('/tournaments'))).toEqual([]);
  });

  it.each([
    ['future', {}, true],
    ['past', PAST_DATES, false],
  ])('keeps a %s one in the programmes', async (_description, dates, is_cancelled) => {
    const { organiser, tournament, family, player } = await createUnsharedEntryFixture(dates);

    await deleteTournament(organiser, tournament);

    expect(await listProgramme(family, player)).toMatchObject([
      { tournament: { name: 'Regional Championship', is_cancelled } },
    ]);
  });

  it('announces the cancellation of a future one', async () => {
    const { organiser, tournament, family } = await createUnsharedEntryFixture();

    await deleteTournament(organiser, tournament);

    expect(await listPushTexts(server, family, 'tournament_cancelled')).toEqual([
      {
        title: 'Tournament cancelled for Léa',
        body: 'Regional Championship (Saturday 31 January) will not take place.',
      },
    ]);
  });

  it('closes its call-ups', async () => {
    const { admin, tournament, family, callUp } = await createCallUpFixture(server);
    await deleteTournament(admin, tournament);

    const response = await postAnswer(family, callUp, 'accepted');

    expect(response).toMatchObject({ status: 409, body: { code: 'TOURNAMENT_CANCELLED' } });
  });

  it('stops new programme entries', async () => {
    const { admin, tournament, subject } = await createCallUpFixture(server);
    await deleteTournament(admin, tournament);

    const response = await postProgrammeEntry(admin, subject);

    expect(response).toMatchObject({ status: 409, body: { code: 'TOURNAMENT_NOT_IN_CATALOGUE' } });
  });
});

describe('a result of a catalogue tournament', () => {
  async function createResultFixture() {
    const club = await createTournamentFixture(server, PAST_DATES);
    const result = await createResult(club.family, club.player, { tournament_id: club.tournament.id });
    return { ...club, result, resultPath: `/results/${result.id}` };
  }

  it('follows the tournament’s name', async () => {
    const { admin, tournament, family, resultPath } = await createResultFixture();

    await updateTournament(admin, tournament, { name: 'Winter Open' });

    expect(await getData(family.client.get(resultPath))).toMatchObject({ event_name: 'Winter Open' });
  });

  it('stays editable after the tournament is deleted', async () => {
    const { admin, tournament, family, resultPath } = await createResultFixture();
    await deleteTournament(admin, tournament);

    const result = await getData(family.client.patch(resultPath, { round: 'final' }));

    expect(result).toMatchObject({ event_name: 'Regional Championship', round: 'final' });
  });

  it('takes a typed name once it is detached', async () => {
    const { family, resultPath } = await createResultFixture();
    const changes = { tournament_id: null, event_name: 'Friendly' };

    expect(await getData(family.client.patch(resultPath, changes))).toMatchObject(changes);
  });

  it('is listed by tournament', async () => {
    const { family, player, tournament, result } = await createResultFixture();
    await createResult(family, player);

    const query = { player_id: player.id, tournament_id: tournament.id };

    expect(await getData(family.client.get('/results', query))).toEqual([result]);
  });

  it('cannot refer to another club’s tournament', async () => {
    const [club, otherClub] = await Promise.all([
      createTournamentFixture(server),
      createTournamentFixture(server),
    ]);

    const response = await postResult(club.family, club.player, { tournament_id: otherClub.tournament.id });

    expect(response.status).toBe(404);
  });
});
