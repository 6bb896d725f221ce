import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { listNotifications, listNotificationTypes } from '../support/records.js';
import { buildSkippedWeeks, createSeriesFixture, getSeriesDate } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listTypesByRecipient({ admin, coach, family }) {
  return {
    admin: await listNotificationTypes(admin),
    coach: await listNotificationTypes(coach),
    family: await listNotificationTypes(family),
  };
}

describe('session notifications', () => {
  it.each([
    ['court', { court: '5' }],
    ['time', { starts_at: dayjs().add(5, 'hour'), ends_at: dayjs().add(6, 'hour') }],
  ])('notifies the family and the coach of a new %s', async (_field, changes) => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await club.admin.client.patch(`/sessions/${session.id}`, changes);

    expect(await listTypesByRecipient(club)).toEqual({
      admin: [],
      coach: ['session_changed'],
      family: ['session_changed'],
    });
  });

  it('notifies both coaches of a substitution', async () => {
    const club = await createClubFixture(server);
    const substitute = await createActiveAccount(server, club.organisation, { role: 'coach' });
    const session = await createSession(club);

    await getData(club.admin.client.patch(`/sessions/${session.id}`, { coach_id: substitute.id }));

    expect(await listNotificationTypes(substitute)).toEqual(['session_assigned']);
    expect(await listTypesByRecipient(club)).toEqual({
      admin: [],
      coach: ['session_unassigned'],
      family: [],
    });
  });

  it('notifies nobody of a new title', async () => {
    const club = await createClubFixture(server);
    const { id, starts_at, ends_at, court } = await createSession(club);

    await getData(club.admin.client.patch(`/sessions/${id}`, { title: 'U14', starts_at, ends_at, court }));

    expect(await listTypesByRecipient(club)).toEqual({ admin: [], coach: [], family: [] });
  });

  it('does not notify the coach who cancels', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await club.coach.client.post(`/sessions/${session.id}/cancel`);

    expect(await listTypesByRecipient(club)).toEqual({ admin: [], coach: [], family: ['session_cancelled'] });
  });

  it('notifies once of a session that is cancelled twice, edited and deleted', async () => {
    const club = await createClubFixture(server);
    const path = `/sessions/${(await createSession(club)).id}`;

    await Promise.all([club.admin.client.post(`${path}/cancel`), club.coach.client.post(`${path}/cancel`)]);
    await getData(club.admin.client.patch(path, { court: '5' }));
    await getData(club.admin.client.delete(path));

    expect(await listNotificationTypes(club.family)).toEqual(['session_cancelled']);
  });

  it('notifies of a restored session', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    await club.admin.client.post(`/sessions/${session.id}/cancel`);

    await club.admin.client.post(`/sessions/${session.id}/restore`);

    expect(await listNotificationTypes(club.family)).toEqual(['session_restored', 'session_cancelled']);
  });

  it('notifies of a deletion as a cancellation, without a link to the session', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await club.admin.client.delete(`/sessions/${session.id}`);

    expect(await listNotifications(club.family)).toMatchObject([
      { type: 'session_cancelled', session_id: null, data: { starts_at: session.starts_at } },
    ]);
  });

  it('notifies nobody about a session that has ended', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: dayjs().subtract(3, 'hour') });

    await getData(club.admin.client.post(`/sessions/${session.id}/cancel`));

    expect(await listTypesByRecipient(club)).toEqual({ admin: [], coach: [], family: [] });
  });
});

describe('series notifications', () => {
  it.each(['family', 'coach'])('notifies the %s once of an edit to several sessions', async (recipient) => {
    const club = await createSeriesFixture(server);

    await club.editSeries({ from_date: getSeriesDate(1), court: '5' });

    expect(await listNotifications(club[recipient])).toMatchObject([
      { type: 'session_changed', session_id: club.sessions[1].id, data: { session_count: 3, court: '5' } },
    ]);
  });

  it('notifies a new coach once', async () => {
    const club = await createSeriesFixture(server);
    const newCoach = await createActiveAccount(server, club.organisation, { role: 'coach' });

    await club.editSeries({ from_date: getSeriesDate(1), coach_id: newCoach.id });

    expect(await listNotifications(newCoach)).toMatchObject([
      { type: 'session_assigned', session_id: club.sessions[1].id, data: { session_count: 3 } },
    ]);
  });

  it('notifies a guardian once per child', async () => {
    const { admin, family, editSeries } = await createSeriesFixture(server);
    const twin = await createPlayer(admin, { first_name: 'Tom', guardians: [family] });
    await editSeries({ added_player_ids: [twin.id] });

    await editSeries({ court: '5' });

    const notifications = await listNotifications(family);
    expect(notifications.map(({ data }) => data.player_name).sort()).toEqual(['Léa', 'Tom']);
  });

  it('does not notify the family of a player whom the edit removes', async () => {
    const { family, player, editSeries } = await createSeriesFixture(server);

    await editSeries({ court: '5', removed_player_ids: [player.id] });

    expect(await listNotifications(family)).toEqual([]);
  });

  it('notifies once of each effect of an edit', async () => {
    const { family, editSeries } = await createSeriesFixture(server, {
      skipped_ranges: buildSkippedWeeks(0),
    });

    await editSeries({ court: '5', skipped_ranges: buildSkippedWeeks(1, 2) });

    const notifications = await listNotifications(family);
    expect(notifications.map(({ type, data }) => [type, data.session_count]).sort()).toEqual([
      ['session_cancelled', 2],
      ['session_changed', 1],
      ['session_restored', 1],
    ]);
  });

  it('notifies once of the end of a series', async () => {
    const { admin, family, series } = await createSeriesFixture(server);

    await admin.client.delete(`/session-series/${series.id}`);

    expect(await listNotifications(family)).toMatchObject([
      { type: 'session_cancelled', data: { session_count: 4 } },
    ]);
  });
});
