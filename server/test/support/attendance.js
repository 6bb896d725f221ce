import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';

/** A club fixture with one `session`, by default in two hours. */
export async function createSessionFixture(server, sessionFields) {
  const club = await createClubFixture(server);
  return { ...club, session: await createSession(club, sessionFields) };
}
