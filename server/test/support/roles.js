import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';

/** Creates an account that is linked to the club fixture's player. */
export async function createGuardian(server, { organisation, admin, player }, fields) {
  const guardian = await createActiveAccount(server, organisation, { role: 'family', ...fields });
  await getData(admin.client.post(`/players/${player.id}/family-links`, { account_id: guardian.id }));
  return guardian;
}

/** A club fixture with one account for each way of relating to its player. */
export async function createRolesFixture(server) {
  const club = await createClubFixture(server);
  const createMember = (role) => createActiveAccount(server, club.organisation, { role });
  const [sectionHead, substitute, specialist, otherSpecialist, otherFamily, otherClubAdmin] =
    await Promise.all([
      createMember('section_head'),
      createMember('coach'),
      createMember('specialist'),
      createMember('specialist'),
      createMember('family'),
      createActiveAccount(server, await createOrganisation(server), { role: 'admin' }),
    ]);
  await insertGroup(server, club.player, specialist);
  return { ...club, sectionHead, substitute, specialist, otherSpecialist, otherFamily, otherClubAdmin };
}

/** Returns those of `names` for whose account the async `predicate(account, index)` is truthy. */
export async function filterAccountNames(accountsByName, names, predicate) {
  const matchingNames = [];
  for (const [index, name] of names.entries()) {
    if (await predicate(accountsByName[name], index)) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}

/** Calls `sendRequest(account)` for each of `names` in turn, and returns the response statuses by name. */
export async function collectStatuses(accountsByName, names, sendRequest) {
  const statuses = {};
  for (const name of names) {
    const response = await sendRequest(accountsByName[name]);
    statuses[name] = response.status;
  }
  return statuses;
}
