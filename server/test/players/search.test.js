import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
  createPlayer,
} from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listPages, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const NAMES = [
  ['Éloïse', 'Lefèvre'],
  ['Hugo', 'Lebœuf'],
  ['Iga', 'Świątek'],
  ['Awa', "N'Diaye"],
  ['Sean', 'O’Connor'],
  ['Jean-Baptiste', 'Roy'],
  ['Zoé', '100%_\\'],
];

// These tests only read, so they share one club.
let admin;

beforeAll(async () => {
  admin = await createActiveAccount(server, await createOrganisation(server), { role: 'admin' });
  await Promise.all(NAMES.map(([first_name, last_name]) => createPlayer(admin, { first_name, last_name })));
});

describe('player search', () => {
  it.each([
    ['eloise', 'Éloïse'],
    ['ÉLOÏSE', 'Éloïse'],
    ['E\u0301loi\u0308se', 'Éloïse'],
    [' lefev   élo ', 'Éloïse'],
    ['Lefèvre, Éloïse', 'Éloïse'],
    ['É. Lefèvre.', 'Éloïse'],
    ['leboeuf', 'Hugo'],
    ['LEBŒUF', 'Hugo'],
    ['swiatek', 'Iga'],
    ['świą', 'Iga'],
    ['ndiaye', 'Awa'],
    ['n’diaye', 'Awa'],
    ['n diaye', 'Awa'],
    ["o'connor", 'Sean'],
    ['jean baptiste', 'Jean-Baptiste'],
    ['jean-bap', 'Jean-Baptiste'],
    ['jean\u2011baptiste', 'Jean-Baptiste'],
    ['roy\u00a0jean', 'Jean-Baptiste'],
    ['%', 'Zoé'],
    ['_', 'Zoé'],
    ['\\', 'Zoé'],
  ])('matches %j to %s only', async (search, expectedName) => {
    expect(await listPlayerNames(admin, { search })).toEqual([expectedName]);
  });

  it.each(['hugo roy', 'h_go', 'h%o'])('matches %j to nobody', async (search) => {
    expect(await listPlayerNames(admin, { search })).toEqual([]);
  });

  it('ignores a blank search', async () => {
    expect(await listPlayerNames(admin, { search: '  ' })).toHaveLength(7);
  });

  it("never matches another club's player", async () => {
    const { coach } = await createClubFixture(server);

    expect(await listPlayerNames(coach, { search: 'hugo' })).toEqual([]);
  });
});

describe('player list', () => {
  it('pages by first name, ignoring accents', async () => {
    const pages = await listPages(admin, '/players', { limit: 3 });

    expect(pages.map((page) => page.map((player) => player.first_name))).toEqual([
      ['Awa', 'Éloïse', 'Hugo'],
      ['Iga', 'Jean-Baptiste', 'Sean'],
      ['Zoé'],
    ]);
  });

  it('pages through namesakes once each', async () => {
    const club = await createClubFixture(server);
    const namesake = await createPlayer(club.admin);

    const pages = await listPages(club.admin, '/players', { limit: 1 });

    expect(pages.map(([player]) => player.id)).toEqual([club.player.id, namesake.id].sort());
  });

  it.each([{ limit: 0 }, { limit: 101 }, { cursor: 'invalid' }, { search: 'a\0b' }])(
    'rejects %j',
    async (query) => {
      const response = await admin.client.get('/players', query);

      expect(response.status).toBe(422);
    },
  );

  it('filters by session', async () => {
    const club = await createClubFixture(server);
    await createPlayer(club.admin, { first_name: 'Hugo' });
    const session = await createSession(club);

    expect(await listPlayerNames(club.coach, { session_id: session.id })).toEqual(['Léa']);
  });

  it('filters by series', async () => {
    const club = await createClubFixture(server);
    await createPlayer(club.admin, { first_name: 'Hugo' });
    const series = await createSeries(club);

    expect(await listPlayerNames(club.coach, { series_id: series.id })).toEqual(['Léa']);
  });
});
