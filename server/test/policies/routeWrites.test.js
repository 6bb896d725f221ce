import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { collectStatuses, createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// From the least to the most privileged, so that a deletion succeeds only after every refusal.
const CALLERS = ['otherClubAdmin', 'family', 'specialist', 'substitute', 'coach', 'sectionHead', 'admin'];

const ADMIN_ONLY = {
  otherClubAdmin: 404,
  family: 403,
  specialist: 403,
  substitute: 403,
  coach: 403,
  sectionHead: 403,
  admin: 200,
};

describe('roles that write through the API', () => {
  it('lets admins create a player', async () => {
    const club = await createRolesFixture(server);
    const body = {
      first_name: 'Hugo',
      last_name: 'Bernard',
      birth_date: '2014-02-03',
      club_coach_id: club.coach.id,
    };

    const statuses = await collectStatuses(club, CALLERS, ({ client }) => client.post('/players', body));

    expect(statuses).toEqual({ ...ADMIN_ONLY, admin: 201 });
  });

  it('lets admins rename a player', async () => {
    const club = await createRolesFixture(server);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.patch(`/players/${club.player.id}`, { first_name: 'Léna' }),
    );

    expect(statuses).toEqual(ADMIN_ONLY);
  });

  it('lets admins link a guardian', async () => {
    const club = await createRolesFixture(server);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.post(`/players/${club.player.id}/family-links`, { account_id: club.otherFamily.id }),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, admin: 201 });
  });

  it('lets admins unlink a guardian', async () => {
    const club = await createRolesFixture(server);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.delete(`/players/${club.player.id}/family-links/${club.family.id}`),
    );

    expect(statuses).toEqual(ADMIN_ONLY);
  });

  it('lets managers create a session', async () => {
    const club = await createRolesFixture(server);
    const { starts_at, ends_at, court, coach_id, player_ids } = await createSession(club);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.post('/sessions', { starts_at, ends_at, court, coach_id, player_ids }),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, sectionHead: 201, admin: 201 });
  });

  it("lets managers and a session's coach change its time and court", async () => {
    const club = await createRolesFixture(server);
    const session = await createSession(club);
    const changes = { starts_at: dayjs().add(5, 'hour'), ends_at: dayjs().add(6, 'hour'), court: '5' };

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.patch(`/sessions/${session.id}`, changes),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, coach: 200, sectionHead: 200 });
  });

  it.each(['title', 'coach_id', 'player_ids'])("lets managers set a session's %s", async (field) => {
    const club = await createRolesFixture(server);
    const session = await createSession(club);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.patch(`/sessions/${session.id}`, { [field]: session[field] }),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, sectionHead: 200 });
  });

  it.each(['cancel', 'restore'])("lets managers and a session's coach %s it", async (action) => {
    const club = await createRolesFixture(server);
    const session = await createSession(club);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.post(`/sessions/${session.id}/${action}`),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, coach: 200, sectionHead: 200 });
  });

  it('lets managers delete a session', async () => {
    const club = await createRolesFixture(server);

    const statuses = await collectStatuses(club, CALLERS, async ({ client }) => {
      const session = await createSession(club);
      return client.delete(`/sessions/${session.id}`);
    });

    expect(statuses).toEqual({ ...ADMIN_ONLY, sectionHead: 200 });
  });

  it('lets managers create a series', async () => {
    const club = await createRolesFixture(server);
    const body = {
      title: 'U10',
      weekday_index: 3,
      start_time: '17:00',
      end_time: '18:00',
      start_date: '2027-03-24',
      end_date: '2027-03-31',
      court: '3',
      coach_id: club.coach.id,
      player_ids: [],
    };

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.post('/session-series', body),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, sectionHead: 201, admin: 201 });
  });

  it('lets managers edit a series', async () => {
    const club = await createRolesFixture(server);
    const series = await createSeries(club);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.patch(`/session-series/${series.id}`, { court: '5' }),
    );

    expect(statuses).toEqual({ ...ADMIN_ONLY, sectionHead: 200 });
  });

  it('lets managers end a series', async () => {
    const club = await createRolesFixture(server);

    const statuses = await collectStatuses(club, CALLERS, async ({ client }) => {
      const series = await createSeries(club);
      return client.delete(`/session-series/${series.id}`);
    });

    expect(statuses).toEqual({ ...ADMIN_ONLY, sectionHead: 200 });
  });
});
