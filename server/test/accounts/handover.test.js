import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createActiveAccount, setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { listNotifications, listSessions } from '../support/records.js';
import { createSeriesFixture } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** The coach has a class of four sessions, and is the club coach of its player. */
async function createHandoverFixture() {
  const club = await createSeriesFixture(server);
  await setClubCoach(club, club.coach);
  const successor = await createActiveAccount(server, club.organisation, {
    role: 'coach',
    display_name: 'Karim Haddad',
  });
  return { ...club, successor };
}

function postHandover({ admin, coach, successor }) {
  return admin.client.post(`/accounts/${coach.id}/handover`, { coach_id: successor.id });
}

function countAssignments(admin, account) {
  return getData(admin.client.get(`/accounts/${account.id}/assignments`));
}

describe('a handover', () => {
  it('moves the classes, sessions and players of a suspended coach', async () => {
    const club = await createHandoverFixture();
    const { admin, coach, successor } = club;
    await getData(admin.client.post(`/accounts/${coach.id}/suspend`));

    await getData(postHandover(club));

    expect([await countAssignments(admin, coach), await countAssignments(admin, successor)]).toEqual([
      { series_count: 0, session_count: 0, player_count: 0 },
      { series_count: 1, session_count: 4, player_count: 1 },
    ]);
  });

  it('leaves a past session with its coach', async () => {
    const club = await createHandoverFixture();
    const { id } = await createSession(club, { starts_at: dayjs().subtract(1, 'day') });

    await getData(postHandover(club));

    expect(await listSessions(club.admin, { coach_id: club.coach.id })).toMatchObject([{ id }]);
  });

  it('leaves an archived player with their club coach', async () => {
    const club = await createHandoverFixture();
    await archivePlayer(club);

    await getData(postHandover(club));

    expect(await getData(club.admin.client.get(`/players/${club.player.id}`))).toMatchObject({
      club_coach_id: club.coach.id,
    });
  });

  it('notifies the successor once', async () => {
    const club = await createHandoverFixture();

    await getData(postHandover(club));

    expect(await listNotifications(club.successor)).toMatchObject([
      { type: 'session_assigned', data: { session_count: 4 } },
    ]);
  });

  it('tells the family who the new club coach is', async () => {
    const club = await createHandoverFixture();

    await getData(postHandover(club));

    const [notification] = await listNotifications(club.family);
    expect(notification).toMatchObject({ type: 'club_coach_changed', data: { coach_name: 'Karim Haddad' } });
  });

  it('sends account.changed to both coaches', async () => {
    const club = await createHandoverFixture();
    const { coach, successor } = club;

    const payloads = await collectEvents(server, 'account.changed', { coach, successor }, () =>
      getData(postHandover(club)),
    );

    expect(payloads).toEqual({ coach: [{}], successor: [{}] });
  });

  it.each(['family', 'coach'])(
    'is refused when the successor is the club fixture’s %s',
    async (accountName) => {
      const club = await createHandoverFixture();

      expect(await postHandover({ ...club, successor: club[accountName] })).toMatchObject({
        status: 409,
        body: { code: 'COACH_NOT_ELIGIBLE' },
      });
    },
  );
});
