import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createLeagueFixture } from '@tamis/dev/testing/sharingFixtures.js';
import { createTournament, postTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// These tests change nothing, so they share one league.
let accounts;

beforeAll(async () => {
  const { club, committee, league } = await createLeagueFixture(server);
  const siblingClub = await createClubFixture(server, { parent_id: committee.organisation.id });
  accounts = { family: club.family, clubAdmin: club.admin, committee: committee.admin, league: league.admin };
  await createTournament(club.admin, {
    name: 'Trophée d’Écully',
    start_date: '2099-01-10',
    end_date: '2099-01-12',
    category: 'U10',
    level: 'club',
    location: 'Écully',
  });
  await createTournament(committee.admin, {
    name: 'County Cup',
    start_date: '2099-01-20',
    end_date: '2099-01-20',
    level: 'departmental',
    location: 'Villefranche',
  });
  await createTournament(league.admin);
  await createTournament(siblingClub.admin, { name: 'Sibling Open', category: 'U18' });
});

async function listNames(account, query) {
  const tournaments = await getData(account.client.get('/tournaments', query));
  return tournaments.map((tournament) => tournament.name);
}

describe('the catalogue', () => {
  it.each([
    ['family', ['Trophée d’Écully', 'County Cup', 'Regional Championship']],
    ['committee', ['County Cup', 'Regional Championship']],
    ['league', ['Regional Championship']],
  ])('of the %s has its own tournaments and those above it, by date', async (caller, expectedNames) => {
    expect(await listNames(accounts[caller])).toEqual(expectedNames);
  });

  it('names the organisation of each tournament', async () => {
    const tournaments = await getData(accounts.family.client.get('/tournaments'));

    expect(tournaments.map((tournament) => tournament.organisation_name)).toEqual([
      'TC des Tilleuls',
      'Comité du Finistère',
      'Ligue de Bretagne',
    ]);
  });

  it.each([
    [{ search: 'ECULLY trophee' }, ['Trophée d’Écully']],
    [{ search: 'bron' }, ['Regional Championship']],
    [{ search: '%' }, []],
    [{ from: '2099-01-12', to: '2099-01-20' }, ['Trophée d’Écully', 'County Cup']],
    [{ from: '2099-01-13', to: '2099-01-19' }, []],
    [{ category: 'u12' }, ['County Cup', 'Regional Championship']],
    [{ category: 'U12', level: 'departmental' }, ['County Cup']],
    [{ order: 'desc', limit: 1 }, ['Regional Championship']],
  ])('is filtered by %j', async (query, expectedNames) => {
    expect(await listNames(accounts.family, query)).toEqual(expectedNames);
  });

  it('is paged across organisations', async () => {
    const pages = await listPages(accounts.family, '/tournaments', { limit: 2 });

    expect(pages.map((page) => page.map((tournament) => tournament.name))).toEqual([
      ['Trophée d’Écully', 'County Cup'],
      ['Regional Championship'],
    ]);
  });

  it('lists the categories and levels that occur in it', async () => {
    expect(await getData(accounts.family.client.get('/tournaments/classifications'))).toEqual({
      categories: ['U12', 'U10'],
      levels: ['club', 'departmental', 'regional'],
    });
  });

  it.each([
    { end_date: '2099-01-30' },
    { end_date: '2100-03-01' },
    { start_date: '2099-02-30' },
    { name: ' ' },
    { location: 'x'.repeat(121) },
  ])('refuses a tournament with %j', async (fields) => {
    expect((await postTournament(accounts.clubAdmin, fields)).status).toBe(422);
  });
});
