import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { inviteAccount, NEW_PASSWORD, postAccount } from '../support/accounts.js';
import { createSessionFixture } from '../support/attendance.js';
import { collectEvents } from '../support/events.js';
import { createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('attendance.changed', () => {
  it("reaches only the coaching staff and the player's family", async () => {
    const club = await createRolesFixture(server);
    const { admin, substitute, family, otherFamily, otherSpecialist, otherClubAdmin, player } = club;
    const hugo = await createPlayer(admin, { first_name: 'Hugo', guardians: [otherFamily] });
    const session = await createSession(club, { player_ids: [player.id, hugo.id] });

    const events = await collectEvents(
      server,
      'attendance.changed',
      { admin, substitute, family, otherFamily, otherSpecialist, otherClubAdmin },
      () => sendAttendanceUpdate(club.coach, { session, player, status: 'present' }),
    );

    const payloads = [{ session_id: session.id }];
    expect(events).toEqual({
      admin: payloads,
      substitute: payloads,
      family: payloads,
      otherFamily: [],
      otherSpecialist: [],
      otherClubAdmin: [],
    });
  });

  it("reaches the coach after a family's report", async () => {
    const { coach, family, session, player } = await createSessionFixture(server);

    const events = await collectEvents(server, 'attendance.changed', { coach }, () =>
      sendAttendanceUpdate(family, { session, player, status: 'excused' }),
    );

    expect(events).toEqual({ coach: [{ session_id: session.id }] });
  });

  it('is not sent for a replay', async () => {
    const { coach, family, session, player } = await createSessionFixture(server);
    const { id } = await sendAttendanceUpdate(coach, { session, player, status: 'absent' });

    const events = await collectEvents(server, 'attendance.changed', { family }, () =>
      sendAttendanceUpdate(coach, { id, session, player, status: 'absent' }),
    );

    expect(events).toEqual({ family: [] });
  });
});

describe('session.changed', () => {
  it('reaches the family of a player who leaves the roster', async () => {
    const { admin, coach, family, session } = await createSessionFixture(server);

    const events = await collectEvents(server, 'session.changed', { coach, family }, () =>
      admin.client.patch(`/sessions/${session.id}`, { player_ids: [] }),
    );

    expect(events).toEqual({ coach: [{}], family: [{}] });
  });

  it('reaches a specialist', async () => {
    const club = await createRolesFixture(server);

    const events = await collectEvents(server, 'session.changed', { specialist: club.specialist }, () =>
      createSession(club),
    );

    expect(events).toEqual({ specialist: [{}] });
  });

  it('is sent when a cancelled session is deleted', async () => {
    const { admin, family, session } = await createSessionFixture(server);
    await admin.client.post(`/sessions/${session.id}/cancel`);

    const events = await collectEvents(server, 'session.changed', { family }, () =>
      admin.client.delete(`/sessions/${session.id}`),
    );

    expect(events).toEqual({ family: [{}] });
  });

  it('is not sent for a refused deletion', async () => {
    const { admin, family, session, player } = await createSessionFixture(server);
    await sendAttendanceUpdate(family, { session, player, status: 'excused' });

    const events = await collectEvents(server, 'session.changed', { family }, () =>
      admin.client.delete(`/sessions/${session.id}`),
    );

    expect(events).toEqual({ family: [] });
  });
});

describe('notification.new', () => {
  it('reaches only the recipients', async () => {
    const { admin, coach, family, session, player } = await createSessionFixture(server);

    const events = await collectEvents(server, 'notification.new', { admin, coach, family }, () =>
      sendAttendanceUpdate(coach, { session, player, status: 'absent' }),
    );

    expect(events).toEqual({ admin: [], coach: [], family: [{}] });
  });
});

describe('account.changed', () => {
  it('reaches an unlinked guardian', async () => {
    const { admin, family, player } = await createClubFixture(server);

    const events = await collectEvents(server, 'account.changed', { family }, () =>
      admin.client.delete(`/players/${player.id}/family-links/${family.id}`),
    );

    expect(events).toEqual({ family: [{}] });
  });
});

describe('member.changed', () => {
  it.each([
    ['is added', ({ admin }) => postAccount(admin)],
    [
      'is renamed',
      ({ admin, family }) => admin.client.patch(`/accounts/${family.id}`, { display_name: 'Claire Roy' }),
    ],
    ['is suspended', ({ admin, family }) => admin.client.post(`/accounts/${family.id}/suspend`)],
    [
      'is linked',
      ({ admin, player }) =>
        admin.client.post(`/players/${player.id}/family-links`, { account_id: admin.id }),
    ],
    [
      'is unlinked',
      ({ admin, family, player }) => admin.client.delete(`/players/${player.id}/family-links/${family.id}`),
    ],
  ])('reaches the staff when an account %s', async (_description, sendRequest) => {
    const club = await createClubFixture(server);

    const events = await collectEvents(server, 'member.changed', { coach: club.coach }, () =>
      sendRequest(club),
    );

    expect(events).toEqual({ coach: [{}] });
  });

  it('reaches only the staff when an account is activated', async () => {
    const { admin, family } = await createClubFixture(server);
    const { linkToken } = await inviteAccount(server, admin);

    const events = await collectEvents(server, 'member.changed', { admin, family }, () =>
      createApiClient(server.url).post('/auth/activate', {
        token: linkToken,
        password: NEW_PASSWORD,
        accepts_data_notice: true,
      }),
    );

    expect(events).toEqual({ admin: [{}], family: [] });
  });
});

describe('player.changed', () => {
  it('reaches the coaching staff when a player is added', async () => {
    const { admin, coach } = await createClubFixture(server);

    const events = await collectEvents(server, 'player.changed', { coach }, () => createPlayer(admin));

    expect(events.coach).toHaveLength(1);
  });

  it('reaches only the specialists who follow the player', async () => {
    const { admin, specialist, otherSpecialist, player } = await createRolesFixture(server);

    const events = await collectEvents(server, 'player.changed', { specialist, otherSpecialist }, () =>
      admin.client.patch(`/players/${player.id}`, { first_name: 'Léna' }),
    );

    expect(events).toEqual({ specialist: [{ player_id: player.id }], otherSpecialist: [] });
  });
});
