import { getData } from '@tamis/dev/testing/apiClient.js';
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
import { setUpServer } from '../support/server.js';
import {
  createCallUpFixture,
  createTournamentFixture,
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
  it('notifies the family of new dates, even if the organiser cannot see its player', async () => {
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

  it('does not notify the family of a withdrawn player', async () => {
    const { admin, tournament, family, subject } = await createTournamentFixture(server);
    const entry = await createProgrammeEntry(admin, subject);
    await getData(admin.client.patch(`/programme/${entry.id}`, { status: 'withdrawn' }));

    await updateTournament(admin, tournament, NEW_DATES);

    expect(await listPushTexts(server, family, 'tournament_changed')).toEqual([]);
  });

  it('does not notify about a call-up that was accepted under a share revoked since', async () => {
    const { club, committee } = await createLeagueFixture(server);
    await sharePlayer(club, committee.organisation);
    const tournament = await createTournament(committee.admin);
    const callUp = await createCallUp(committee.admin, { player: club.player, tournament });
    await answerCallUp(club.family, callUp, 'accepted');
    await revokeShare(club, committee.organisation);

    await updateTournament(committee.admin, tournament, NEW_DATES);

    expect(await listPushTexts(server, club.family, 'tournament_changed')).toEqual([]);
  });

  it('does not notify of a correction to a past tournament', async () => {
    const { organiser, tournament, family } = await createUnsharedEntryFixture(PAST_DATES);

    await updateTournament(organiser, tournament, { location: 'Écully' });

    expect(await listPushTexts(server, family, 'tournament_changed')).toEqual([]);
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

  it('notifies of the cancellation of a future one', async () => {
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
