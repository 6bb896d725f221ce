import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('attendance notifications', () => {
  it('notifies the family of an absent mark', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);

    await sendAttendanceUpdate(club.coach, { session, player: club.player, status: 'absent' });

    await waitForJobs(server);
    expect(server.pushSender.listPushesTo(club.family)).toMatchObject([{ title: 'Léa was marked absent' }]);
  });

  it('notifies the family of a mark by a substitute coach', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    const substitute = await createActiveAccount(server, club.organisation, { role: 'coach' });

    await sendAttendanceUpdate(substitute, { session, player: club.player, status: 'late' });

    await waitForJobs(server);
    expect(server.pushSender.listPushesTo(club.family)).toMatchObject([{ title: 'Léa was marked late' }]);
  });
});
