import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** Returns the `family_key` of each of `players`, as a coach who does not teach them reads it. */
async function listFamilyKeys(club, players = [club.player]) {
  const player_ids = players.map((player) => player.id);
  const { id } = await createSession(club, { coach_id: club.admin.id, player_ids });
  const session = await getData(club.coach.client.get(`/sessions/${id}`));
  return session.players.map((player) => player.family_key);
}

describe('family_key', () => {
  it('is the same for siblings', async () => {
    const club = await createClubFixture(server);
    const sibling = await createPlayer(club.admin, { guardians: [club.family] });

    const [firstKey, secondKey] = await listFamilyKeys(club, [club.player, sibling]);

    expect(firstKey).toHaveLength(12);
    expect(secondKey).toBe(firstKey);
  });

  it('differs between families', async () => {
    const club = await createClubFixture(server);
    const otherFamily = await createActiveAccount(server, club.organisation, { role: 'family' });
    const otherPlayer = await createPlayer(club.admin, { guardians: [otherFamily] });

    const [firstKey, secondKey] = await listFamilyKeys(club, [club.player, otherPlayer]);

    expect(secondKey).not.toBe(firstKey);
  });

  it('is null once the only guardian is unlinked', async () => {
    const club = await createClubFixture(server);

    await getData(club.admin.client.delete(`/players/${club.player.id}/family-links/${club.family.id}`));

    expect(await listFamilyKeys(club)).toEqual([null]);
  });

  it('is null only while the only guardian is not active', async () => {
    const club = await createClubFixture(server);

    await getData(club.admin.client.post(`/accounts/${club.family.id}/suspend`));
    expect(await listFamilyKeys(club)).toEqual([null]);

    await getData(club.admin.client.post(`/accounts/${club.family.id}/reactivate`));
    expect(await listFamilyKeys(club)).toEqual([expect.any(String)]);
  });
});
