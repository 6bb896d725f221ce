import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { countVisibleRows } from '../support/policies.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function hasFullRecord(account, player) {
  const { has_full_record } = await getData(account.client.get(`/players/${player.id}`));
  return has_full_record;
}

describe('access to the full record', () => {
  it('includes the club coach', async () => {
    const { admin, coach } = await createClubFixture(server);
    const player = await createPlayer(admin, { club_coach_id: coach.id });

    expect(await hasFullRecord(coach, player)).toBe(true);
  });

  it.each([-13, 13])('excludes the coach of a session %i months from now', async (monthCount) => {
    const club = await createClubFixture(server);
    await createSession(club, { starts_at: dayjs().add(monthCount, 'month') });

    expect(await hasFullRecord(club.coach, club.player)).toBe(false);
  });

  it('ends when the session passes to another coach', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: dayjs() });

    await club.admin.client.patch(`/sessions/${session.id}`, { coach_id: club.admin.id });

    expect(await hasFullRecord(club.coach, club.player)).toBe(false);
  });

  it('ends when the only session is deleted', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: dayjs() });

    await club.admin.client.delete(`/sessions/${session.id}`);

    expect(await hasFullRecord(club.coach, club.player)).toBe(false);
  });

  it('continues when the player leaves one of two sessions', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: dayjs() });
    await createSession(club, { starts_at: dayjs() });

    await getData(club.admin.client.patch(`/sessions/${session.id}`, { player_ids: [] }));

    expect(await hasFullRecord(club.coach, club.player)).toBe(true);
  });

  it('ends when the sharing group is archived', async () => {
    const { coach, player } = await createClubFixture(server);
    const groupId = await insertGroup(server, player, coach);

    await server.database.owner.query('UPDATE sharing_groups SET archived_at = now() WHERE id = $1', {
      bind: [groupId],
    });

    expect(await hasFullRecord(coach, player)).toBe(false);
  });

  it('ends when the coach is given the family role', async () => {
    const club = await createClubFixture(server);
    await createSession(club, { starts_at: dayjs() });
    await insertGroup(server, club.player, club.coach);

    await club.admin.client.patch(`/accounts/${club.coach.id}`, { role: 'family' });

    expect(
      await countVisibleRows(server, { ...club.coach, role: 'family' }, ['player_profiles', 'sessions']),
    ).toEqual({ player_profiles: 0, sessions: 0 });
  });
});
