import { createActiveAccount, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';

/** Returns a request whose path holds the id of `record`. */
export function buildRecordRequest(caller, record, body) {
  return { caller, params: { id: record.id }, body };
}

/** Returns a request for a list of the records of `player`. */
export function buildListRequest(caller, player) {
  return { caller, query: { player_id: player.id } };
}

/** Returns the request that the signed `url` of `route` stands for. */
export function buildSignedRequest(route, url) {
  const { pathname, searchParams } = new URL(url);
  const { groups } = pathname.match(route.path.replaceAll(/{(\w+)}/g, '(?<$1>[^/]+)'));
  return { params: groups, query: Object.fromEntries(searchParams), refusalStatus: 403 };
}

export function createFamilyAccount({ server, organisation }) {
  return createActiveAccount(server, organisation, { role: 'family' });
}

/** Creates a player without records, to whom the party's coach and specialist are assigned. */
export async function createAssignedPlayer({ server, admin, coach, specialist }, fields) {
  const player = await createPlayer(admin, { club_coach_id: coach.id, ...fields });
  await insertGroup(server, player, specialist);
  return player;
}
