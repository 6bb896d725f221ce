import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createLeagueFixture } from '@tamis/dev/testing/sharingFixtures.js';
import {
  createCallUp,
  createProgrammeEntry,
  createTournament,
  postProgrammeEntry,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { listNotificationTypes, listPages, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';
import {
  createTournamentFixture,
  listProgramme,
  listProgrammeStatuses,
  listPushTexts,
  PAST_DATES,
} from '../support/tournaments.js';

const server = setUpServer();

function setStatus(coach, entry, status) {
  return getData(coach.client.patch(`/programme/${entry.id}`, { status }));
}

describe('adding a tournament to programmes', () => {
  it('lets a club’s coach plan the committee’s tournament', async () => {
    const { club, committee } = await createLeagueFixture(server);
    const player = await createPlayer(club.admin, { club_coach_id: club.coach.id });
    const tournament = await createTournament(committee.admin);

    expect(await createProgrammeEntry(club.coach, { player, tournament })).toMatchObject({
      status: 'planned',
      organisation_name: 'TC des Tilleuls',
      tournament: { organisation_name: 'Comité du Finistère' },
    });
  });

  it('takes several players at once', async () => {
    const { admin, player, subject } = await createTournamentFixture(server);
    const hugo = await createPlayer(admin, { first_name: 'Hugo' });

    const entries = await getData(
      postProgrammeEntry(admin, { ...subject, player_ids: [hugo.id, player.id] }),
    );

    expect(entries.map((entry) => entry.player.first_name)).toEqual(['Hugo', 'Léa']);
  });

  it('saves nothing if the coach does not teach one of the players', async () => {
    const { admin, coach, player, subject } = await createTournamentFixture(server);
    const hugo = await createPlayer(admin, { club_coach_id: coach.id });

    const response = await postProgrammeEntry(coach, { ...subject, player_ids: [hugo.id, player.id] });

    expect(response.status).toBe(403);
    expect(await listProgramme(admin, hugo)).toEqual([]);
  });

  it.each([
    ['coach', ['Hugo']],
    ['admin', ['Hugo', 'Léa']],
  ])('offers the %s the players %j', async (caller, expectedNames) => {
    const club = await createTournamentFixture(server);
    await createPlayer(club.admin, { first_name: 'Hugo', club_coach_id: club.coach.id });

    expect(await listPlayerNames(club[caller], { is_coached: true })).toEqual(expectedNames);
  });

  it.each`
    currentStatus  | addedStatus  | expectedStatus
    ${'planned'}   | ${'entered'} | ${'entered'}
    ${'entered'}   | ${'planned'} | ${'entered'}
    ${'withdrawn'} | ${'planned'} | ${'planned'}
  `(
    'as $addedStatus makes a $currentStatus entry $expectedStatus',
    async ({ currentStatus, addedStatus, expectedStatus }) => {
      const { admin, player, subject } = await createTournamentFixture(server);
      await setStatus(admin, await createProgrammeEntry(admin, subject), currentStatus);

      await createProgrammeEntry(admin, { ...subject, status: addedStatus });

      expect(await listProgrammeStatuses(admin, player)).toEqual([expectedStatus]);
    },
  );
});

describe('the family', () => {
  it('is notified of each new status once', async () => {
    const { admin, family, subject } = await createTournamentFixture(server);
    const entry = await createProgrammeEntry(admin, subject);
    await createProgrammeEntry(admin, subject);

    await setStatus(admin, entry, 'entered');
    await setStatus(admin, entry, 'entered');

    const pushes = await listPushTexts(server, family, 'programme_entry_changed');
    expect(pushes.map((push) => push.title).sort()).toEqual([
      'Léa is entered for a tournament',
      'Tournament planned for Léa',
    ]);
  });

  it('is not notified about a past tournament', async () => {
    const { admin, family, subject } = await createTournamentFixture(server, PAST_DATES);

    await createProgrammeEntry(admin, subject);

    expect(await listNotificationTypes(family)).toEqual([]);
  });

  it('loses a removed entry with its notification', async () => {
    const { admin, family, player, subject } = await createTournamentFixture(server);
    const entry = await createProgrammeEntry(admin, subject);

    await getData(admin.client.delete(`/programme/${entry.id}`));

    expect(await listProgramme(family, player)).toEqual([]);
    expect(await listNotificationTypes(family)).toEqual([]);
  });

  it('receives programme.changed', async () => {
    const { admin, family, subject } = await createTournamentFixture(server);

    const payloads = await collectEvents(server, 'programme.changed', { family }, () =>
      createProgrammeEntry(admin, subject),
    );

    expect(payloads).toEqual({ family: [{}] });
  });
});

describe('overlaps', () => {
  /** Plans "Winter Open" beside the fixture's tournament, which runs from 31 January to 1 February. */
  async function createOverlapFixture(start_date = '2099-02-01') {
    const club = await createTournamentFixture(server);
    const { admin, player } = club;
    const winterOpen = await createTournament(admin, {
      name: 'Winter Open',
      start_date,
      end_date: '2099-02-03',
    });
    const winterEntry = await createProgrammeEntry(admin, { player, tournament: winterOpen });
    return { ...club, winterOpen, winterEntry };
  }

  it('are flagged on both entries that share a day', async () => {
    const { admin, family, player, subject } = await createOverlapFixture();

    await createProgrammeEntry(admin, subject);

    expect(await listProgramme(family, player)).toMatchObject([
      { overlapping_tournaments: [{ name: 'Winter Open' }] },
      { overlapping_tournaments: [{ name: 'Regional Championship' }] },
    ]);
  });

  it('are flagged on a call-up', async () => {
    const { admin, subject } = await createOverlapFixture();

    const callUp = await createCallUp(admin, subject);

    expect(callUp.overlapping_tournaments).toMatchObject([{ name: 'Winter Open' }]);
  });

  it('leave out a tournament that starts the next day', async () => {
    const { admin, subject } = await createOverlapFixture('2099-02-02');

    expect((await createProgrammeEntry(admin, subject)).overlapping_tournaments).toEqual([]);
  });

  it('leave out a withdrawn entry', async () => {
    const { admin, subject, winterEntry } = await createOverlapFixture();
    await setStatus(admin, winterEntry, 'withdrawn');

    expect((await createProgrammeEntry(admin, subject)).overlapping_tournaments).toEqual([]);
  });

  it('leave out a cancelled tournament', async () => {
    const { admin, subject, winterOpen } = await createOverlapFixture();
    await getData(admin.client.delete(`/tournaments/${winterOpen.id}`));

    expect((await createProgrammeEntry(admin, subject)).overlapping_tournaments).toEqual([]);
  });
});

describe('the entries of a tournament', () => {
  it('are paged', async () => {
    const { admin, player, tournament, subject } = await createTournamentFixture(server);
    const hugo = await createPlayer(admin);
    await getData(postProgrammeEntry(admin, { ...subject, player_ids: [hugo.id, player.id] }));
    await createProgrammeEntry(admin, { player, tournament: await createTournament(admin) });

    const pages = await listPages(admin, '/programme', { tournament_id: tournament.id, limit: 1 });

    expect(pages.map((page) => page.length)).toEqual([1, 1]);
  });
});
