import { archivePlayer, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';

/** A club fixture whose player is archived. */
export async function createArchivedFixture(server) {
  const club = await createClubFixture(server);
  await archivePlayer(club);
  return club;
}
