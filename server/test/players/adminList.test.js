import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('has_family', () => {
  it('tells an admin which players have a family link', async () => {
    const { admin } = await createClubFixture(server);
    await createPlayer(admin, { first_name: 'Hugo' });

    expect(await getData(admin.client.get('/players'))).toMatchObject([
      { first_name: 'Hugo', has_family: false },
      { first_name: 'Léa', has_family: true },
    ]);
  });

  it('filters the players without a family link', async () => {
    const { admin } = await createClubFixture(server);
    await createPlayer(admin, { first_name: 'Hugo' });

    expect(await listPlayerNames(admin, { has_family: false })).toEqual(['Hugo']);
  });

  it('is a forbidden filter for a coach', async () => {
    const { coach } = await createClubFixture(server);

    const response = await coach.client.get('/players', { has_family: false });

    expect(response.status).toBe(403);
  });
});

describe('a committee with a shared player', () => {
  it('lists only its own players when filtering by org_id', async () => {
    const { committee } = await createSharedPlayerFixture(server);
    await createPlayer(committee.admin, { first_name: 'Hugo' });

    expect(await listPlayerNames(committee.admin, { org_id: committee.organisation.id })).toEqual(['Hugo']);
  });

  it('reports the share in its set-up progress', async () => {
    const { committee } = await createSharedPlayerFixture(server);

    expect(await getData(committee.admin.client.get('/organisation/setup'))).toMatchObject({
      player_count: 0,
      has_shared_players: true,
    });
  });
});
