import { getData } from './apiClient.js';
import { createActiveAccount, createClubFixture, createOrganisation } from './clubFixtures.js';

export function postShare(manager, player, organisation) {
  return manager.client.post(`/players/${player.id}/shares`, { target_org_id: organisation.id });
}

/** Shares the club fixture's player with `organisation`. */
export function sharePlayer({ admin, player }, organisation) {
  return getData(postShare(admin, player, organisation));
}

export function deleteShare(manager, player, organisation) {
  return manager.client.delete(`/players/${player.id}/shares/${organisation.id}`);
}

/** Revokes the share of the club fixture's player with `organisation`. */
export function revokeShare({ admin, player }, organisation) {
  return getData(deleteShare(admin, player, organisation));
}

/** Inserts a sharing group around `player`, in the organisation of its only member. Returns its id. */
export async function insertGroup(server, player, member) {
  const { group_id } = await server.database.owner.query(
    `
      WITH sharing_group AS (
        INSERT INTO sharing_groups (player_id, org_id, name) VALUES ($1, $2, 'Care team') RETURNING id, org_id
      )
      INSERT INTO group_members (group_id, org_id, account_id, role_label)
      SELECT id, org_id, $3, 'Osteopath' FROM sharing_group
      RETURNING group_id
    `,
    { bind: [player.id, member.org_id, member.id], plain: true },
  );
  return group_id;
}

/** Creates a sharing group through the API, as `coach`, and adds each account of `members`. */
export async function createGroup(coach, player, { members = [], ...fields } = {}) {
  let group = await getData(
    coach.client.post('/groups', { player_id: player.id, name: 'Team Léa', ...fields }),
  );
  for (const member of members) {
    const body = { account_id: member.id, role_label: 'Osteopath' };
    group = await getData(coach.client.post(`/groups/${group.id}/members`, body));
  }
  return group;
}

async function createStaffedOrganisation(server, fields) {
  const organisation = await createOrganisation(server, fields);
  const [admin, coach] = await Promise.all([
    createActiveAccount(server, organisation, { role: 'admin' }),
    createActiveAccount(server, organisation, { role: 'coach', display_name: 'Nadia Perrin' }),
  ]);
  return { organisation, admin, coach };
}

/**
 * Creates a club fixture under a committee and a league. Each has an `organisation`, an `admin`, a `coach`
 * and the club's `player`, who is not shared yet.
 */
export async function createLeagueFixture(server) {
  const league = await createStaffedOrganisation(server, { name: 'Ligue de Bretagne', type: 'league' });
  const committee = await createStaffedOrganisation(server, {
    name: 'Comité du Finistère',
    type: 'committee',
    parent_id: league.organisation.id,
  });
  const club = await createClubFixture(server, { parent_id: committee.organisation.id });
  const { player } = club;
  return { club, committee: { ...committee, player }, league: { ...league, player } };
}

/** A league fixture whose player is shared with the committee. */
export async function createSharedPlayerFixture(server) {
  const fixture = await createLeagueFixture(server);
  await sharePlayer(fixture.club, fixture.committee.organisation);
  return fixture;
}
