import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function createMarkedSession(fixture, status, starts_at = dayjs()) {
  const session = await createSession(fixture, { starts_at });
  await sendAttendanceUpdate(fixture.coach, { session, player: fixture.player, status });
  return session;
}

function getPlayer({ family, player }) {
  return getData(family.client.get(`/players/${player.id}`));
}

describe('attendance rate', () => {
  it('covers the marked sessions of the season', async () => {
    const club = await createClubFixture(server);
    await createSession(club, { starts_at: dayjs() });
    for (const status of ['present', 'present', 'late', 'excused']) {
      await createMarkedSession(club, status);
    }

    expect(await getPlayer(club)).toMatchObject({
      attendance_rate: 75,
      attendance_counts: { present: 2, late: 1, absent: 0, excused: 1 },
    });
  });

  it.each([
    ['last season', -13],
    ['the future', 1],
  ])('ignores a session of %s', async (_description, monthOffset) => {
    const club = await createClubFixture(server);
    await createMarkedSession(club, 'present');

    await createMarkedSession(club, 'excused', dayjs().add(monthOffset, 'month'));

    expect(await getPlayer(club)).toMatchObject({ attendance_rate: 100 });
  });

  it('ignores a cancelled session', async () => {
    const club = await createClubFixture(server);
    const session = await createMarkedSession(club, 'excused');

    await queryAsOwner(server, 'UPDATE sessions SET cancelled_at = now() WHERE id = $1', [session.id]);

    expect(await getPlayer(club)).toMatchObject({ attendance_rate: null });
  });

  it("ignores a committee's session", async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    await createMarkedSession(committee, 'absent');

    expect(await getPlayer(club)).toMatchObject({ attendance_rate: null });
  });
});
