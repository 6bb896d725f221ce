import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { listNotifications, listNotificationTypes, listSessions } from '../support/records.js';
import { createSeriesFixture, getSeriesDate } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** A series fixture titled U12, with an empty U14 `targetSeries` and `transferPlayer(account, fields)`. */
async function createTransferFixture(seriesFields) {
  const club = await createSeriesFixture(server, { title: 'U12', ...seriesFields });
  const targetSeries = await createSeries(club, {
    title: 'U14',
    start_date: getSeriesDate(0),
    end_date: getSeriesDate(3),
    player_ids: [],
  });
  const transferPlayer = (account, fields) =>
    account.client.post(`/session-series/${club.series.id}/transfers`, {
      player_id: club.player.id,
      target_series_id: targetSeries.id,
      ...fields,
    });
  return { ...club, targetSeries, transferPlayer };
}

describe('player transfers', () => {
  it('moves the player from from_date', async () => {
    const { admin, family, transferPlayer } = await createTransferFixture();

    await transferPlayer(admin, { from_date: getSeriesDate(2) });

    const sessions = await listSessions(family);
    expect(sessions.map((session) => session.title)).toEqual(['U12', 'U12', 'U14', 'U14']);
  });

  it('keeps past attendance', async () => {
    const club = await createTransferFixture({ start_date: getSeriesDate(-5) });
    await sendAttendanceUpdate(club.coach, {
      session: club.sessions[0],
      player: club.player,
      status: 'late',
    });

    await getData(club.transferPlayer(club.admin));

    const [firstSession] = await listSessions(club.family);
    expect(firstSession).toMatchObject({ title: 'U12', players: [{ status: 'late' }] });
  });

  it('notifies the family once', async () => {
    const { admin, family, transferPlayer } = await createTransferFixture();

    await transferPlayer(admin);

    expect(await listNotifications(family)).toMatchObject([
      { type: 'session_changed', data: { player_name: 'Léa', session_count: 4 } },
    ]);
  });

  it('does not notify the other families of the target series', async () => {
    const { admin, organisation, targetSeries, transferPlayer } = await createTransferFixture();
    const otherFamily = await createActiveAccount(server, organisation, { role: 'family' });
    const classmate = await createPlayer(admin, { guardians: [otherFamily] });
    await getData(
      admin.client.patch(`/session-series/${targetSeries.id}`, { added_player_ids: [classmate.id] }),
    );

    await getData(transferPlayer(admin));

    expect(await listNotificationTypes(otherFamily)).toEqual([]);
  });

  it('refuses a target series without following sessions', async () => {
    const { admin, transferPlayer } = await createTransferFixture();

    const response = await transferPlayer(admin, { from_date: getSeriesDate(4) });

    expect(response).toMatchObject({ status: 409, body: { code: 'SERIES_ENDED' } });
  });

  it('refuses a player who is not in the series', async () => {
    const { admin, transferPlayer } = await createTransferFixture({ player_ids: [] });

    expect((await transferPlayer(admin)).status).toBe(404);
  });

  it('refuses the source series as the target', async () => {
    const { admin, series, transferPlayer } = await createTransferFixture();

    const response = await transferPlayer(admin, { target_series_id: series.id });

    expect(response).toMatchObject({ status: 422, body: { details: [{ field: 'target_series_id' }] } });
  });

  it('refuses a target series of another organisation', async () => {
    const { admin, transferPlayer } = await createTransferFixture();
    const otherClub = await createSeriesFixture(server);

    expect((await transferPlayer(admin, { target_series_id: otherClub.series.id })).status).toBe(404);
  });

  it('refuses a coach', async () => {
    const { coach, transferPlayer } = await createTransferFixture();

    expect((await transferPlayer(coach)).status).toBe(403);
  });
});
