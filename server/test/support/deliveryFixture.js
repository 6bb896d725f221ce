import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';

/** Creates a club with a session. `markPlayer` saves a mark and waits for its first delivery attempt. */
export async function createDeliveryFixture(server, sessionFields) {
  const club = await createClubFixture(server);
  const session = await createSession(club, sessionFields);

  async function markPlayer(status) {
    const entry = await sendAttendanceUpdate(club.coach, { session, player: club.player, status });
    await waitForJobs(server);
    return entry;
  }

  return { ...club, session, markPlayer };
}
