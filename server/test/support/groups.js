import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { createRolesFixture } from './roles.js';

/**
 * A roles fixture whose coach teaches the player and has formed `group` with `osteopath`. Its `specialist`
 * belongs to another group of the same player.
 */
export async function createGroupFixture(server) {
  const { otherSpecialist: osteopath, ...club } = await createRolesFixture(server);
  await createSession(club, { starts_at: dayjs() });
  const group = await createGroup(club.coach, club.player, { members: [osteopath] });
  return { ...club, osteopath, group };
}

export function postMember(caller, group, account, role_label = 'Fitness trainer') {
  return caller.client.post(`/groups/${group.id}/members`, { account_id: account.id, role_label });
}

export function deleteMember(caller, group, account) {
  return caller.client.delete(`/groups/${group.id}/members/${account.id}`);
}
