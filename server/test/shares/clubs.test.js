import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createLeagueFixture, revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listPages, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('the clubs of a committee', () => {
  let club;
  let committee;

  beforeAll(async () => {
    ({ club, committee } = await createLeagueFixture(server));
    const createSiblingClub = (name) =>
      createClubFixture(server, { name, parent_id: committee.organisation.id });
    const siblingClub = await createSiblingClub('Étoile de Brest');
    const formerClub = await createSiblingClub('AS Morlaix');
    const hugo = await createPlayer(club.admin, { first_name: 'Hugo' });
    await createPlayer(club.admin, { first_name: 'Zoé' });
    for (const sharingClub of [club, { ...club, player: hugo }, siblingClub, formerClub]) {
      await sharePlayer(sharingClub, committee.organisation);
    }
    await revokeShare(formerClub, committee.organisation);
  });

  it('are those with an active share, by name, with their shared players counted', async () => {
    expect(await listPages(committee.coach, '/clubs', { limit: 1 })).toMatchObject([
      [{ name: 'Étoile de Brest', player_count: 1 }],
      [{ name: 'TC des Tilleuls', player_count: 2 }],
    ]);
  });

  it('are searched without accents', async () => {
    const clubs = await getData(committee.coach.client.get('/clubs', { search: 'etoile' }));

    expect(clubs).toMatchObject([{ name: 'Étoile de Brest' }]);
  });

  it('filter the players', async () => {
    expect(await listPlayerNames(committee.coach, { org_id: club.organisation.id })).toEqual(['Hugo', 'Léa']);
  });

  it.each([
    ['session', createSession],
    ['series', createSeries],
  ])('are named on the roster of its %s', async (_description, createRecord) => {
    expect((await createRecord(committee)).players).toMatchObject([{ club_name: 'TC des Tilleuls' }]);
  });

  it('are not named on their own rosters', async () => {
    expect((await createSession(club)).players).toMatchObject([{ club_name: null }]);
  });

  it('are refused to a family', async () => {
    expect((await club.family.client.get('/clubs')).status).toBe(403);
  });
});
