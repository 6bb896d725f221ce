import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroupFixture } from './groups.js';

/** A group fixture with a `session` of its player and of `teammate`, the child of `teammateFamily`. */
export async function createAttachmentFixture(server) {
  const club = await createGroupFixture(server);
  const teammateFamily = await createActiveAccount(server, club.organisation, { role: 'family' });
  const teammate = await createPlayer(club.admin, { first_name: 'Maël', guardians: [teammateFamily] });
  const session = await createSession(club, { player_ids: [club.player.id, teammate.id] });
  return { ...club, teammate, teammateFamily, session };
}

export function listAttachments(account, session, filters) {
  return getData(account.client.get('/attachments', { session_id: session.id, ...filters }));
}
