import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { listNotifications, listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function buildTimes(startOffsetHours) {
  const starts_at = dayjs().add(startOffsetHours, 'hour');
  return { starts_at, ends_at: starts_at.add(1, 'hour') };
}

describe('editing a session', () => {
  it.each([
    ['an end equal to the start', { starts_at: '2027-03-24T17:00:00Z', ends_at: '2027-03-24T17:00:00Z' }],
    ['a duration over 24 hours', { starts_at: '2027-03-24T17:00:00Z', ends_at: '2027-03-25T17:01:00Z' }],
    ['times without an offset', { starts_at: '2027-03-24T17:00:00', ends_at: '2027-03-24T18:00:00' }],
    ['an impossible date', { starts_at: '2027-02-30T17:00:00Z', ends_at: '2027-02-30T18:00:00Z' }],
    ['starts_at without ends_at', { starts_at: '2027-03-24T17:00:00Z' }],
    ['an empty body', {}],
  ])('rejects %s', async (_description, changes) => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    const response = await club.admin.client.patch(`/sessions/${session.id}`, changes);

    expect(response.status).toBe(422);
  });

  it('sets only the fields that it receives', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    const response = await club.admin.client.patch(`/sessions/${session.id}`, { title: null });

    expect(response.body.data).toEqual({ ...session, title: null });
  });

  it("moves the session in the player's schedule", async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { title: 'Moved' });
    await createSession(club, { title: 'Unchanged', ...buildTimes(24) });

    await club.coach.client.patch(`/sessions/${session.id}`, buildTimes(48));

    expect(await listSessions(club.family, { player_id: club.player.id })).toMatchObject([
      { title: 'Unchanged' },
      { title: 'Moved' },
    ]);
  });

  it('refuses to move a past session', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, buildTimes(-3));

    const response = await club.admin.client.patch(`/sessions/${session.id}`, buildTimes(3));

    expect(response).toMatchObject({ status: 409, body: { code: 'SESSION_ENDED' } });
  });

  it('refuses to move a session into the past', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    const response = await club.admin.client.patch(`/sessions/${session.id}`, buildTimes(-3));

    expect(response).toMatchObject({ status: 409, body: { code: 'SESSION_IN_PAST' } });
  });

  it('corrects the court of a past session whose times are resent unchanged', async () => {
    const club = await createClubFixture(server);
    const { id, starts_at, ends_at } = await createSession(club, buildTimes(-3));

    const response = await club.admin.client.patch(`/sessions/${id}`, { starts_at, ends_at, court: '5' });

    expect(response.body.data.court).toBe('5');
  });

  it('replaces the roster', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    const hugo = await createPlayer(club.admin, { first_name: 'Hugo' });

    const response = await club.admin.client.patch(`/sessions/${session.id}`, { player_ids: [hugo.id] });

    expect(response.body.data).toMatchObject({ player_ids: [hugo.id], players: [{ first_name: 'Hugo' }] });
  });

  it('keeps the attendance of a player who leaves the roster', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    await sendAttendanceUpdate(club.coach, { session, player: club.player, status: 'late' });

    const response = await club.admin.client.patch(`/sessions/${session.id}`, { player_ids: [] });

    expect(response.body.data).toMatchObject({ player_ids: [], players: [{ status: 'late' }] });
  });

  it('restores a removed player with the recorded attendance', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    await sendAttendanceUpdate(club.coach, { session, player: club.player, status: 'late' });
    await club.admin.client.patch(`/sessions/${session.id}`, { player_ids: [] });

    const response = await club.admin.client.patch(`/sessions/${session.id}`, {
      player_ids: [club.player.id],
    });

    expect(response.body.data).toMatchObject({ player_ids: [club.player.id], players: [{ status: 'late' }] });
  });
});

describe.each([
  ['session', createSession],
  ['series', createSeries],
])('creating a %s', (_recordName, createRecord) => {
  it('refuses a family account as coach', async () => {
    const club = await createClubFixture(server);

    await expect(createRecord(club, { coach_id: club.family.id })).rejects.toThrow('409 COACH_NOT_ELIGIBLE');
  });

  it('refuses a suspended coach', async () => {
    const club = await createClubFixture(server);
    await club.admin.client.post(`/accounts/${club.coach.id}/suspend`);

    await expect(createRecord(club)).rejects.toThrow('409 COACH_NOT_ELIGIBLE');
  });

  it.each(['coach', 'player'])("answers 404 for another club's %s", async (member) => {
    const [club, otherClub] = await Promise.all([createClubFixture(server), createClubFixture(server)]);

    await expect(createRecord({ ...club, [member]: otherClub[member] })).rejects.toThrow('404 NOT_FOUND');
  });
});

describe('cancelling and deleting a session', () => {
  it("keeps a cancelled session in the family's schedule", async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await club.coach.client.post(`/sessions/${session.id}/cancel`);

    expect(await listSessions(club.family)).toMatchObject([{ cancelled_at: expect.any(String) }]);
  });

  it('restores a cancelled session', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    await getData(club.coach.client.post(`/sessions/${session.id}/cancel`));

    await club.coach.client.post(`/sessions/${session.id}/restore`);

    expect(await listSessions(club.family)).toMatchObject([{ cancelled_at: null }]);
  });

  it('deletes a session without attendance', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await club.admin.client.delete(`/sessions/${session.id}`);

    expect(await listSessions(club.admin)).toEqual([]);
  });

  it('refuses to delete a session with attendance', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    await sendAttendanceUpdate(club.family, { session, player: club.player, status: 'excused' });

    const response = await club.admin.client.delete(`/sessions/${session.id}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'SESSION_HAS_ATTENDANCE' } });
  });

  it('sends no notification for a refused deletion', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    await sendAttendanceUpdate(club.family, { session, player: club.player, status: 'excused' });

    await club.admin.client.delete(`/sessions/${session.id}`);

    expect(await listNotifications(club.family)).toEqual([]);
  });
});
