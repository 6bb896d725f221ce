import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { createGuardian } from './roles.js';

/** A club fixture whose `coach` is the club coach, with an `otherGuardian` and an `osteopath` in a group. */
export async function createMedicalFixture(server, organisationFields) {
  const club = await createClubFixture(server, organisationFields);
  const [otherGuardian, osteopath] = await Promise.all([
    createGuardian(server, club, { display_name: 'Thomas Martin' }),
    createActiveAccount(server, club.organisation, { role: 'specialist', display_name: 'Vincent Aubert' }),
    setClubCoach(club, club.coach),
  ]);
  const groupId = await insertGroup(server, club.player, osteopath);
  return { ...club, otherGuardian, osteopath, groupId };
}

export function listMedicalDocuments(account, player) {
  return getData(account.client.get('/medical', { player_id: player.id }));
}

export function getMedicalDocument(account, document) {
  return getData(account.client.get(`/medical/${document.id}`));
}

export function unlinkGuardian({ admin, player }, guardian) {
  return getData(admin.client.delete(`/players/${player.id}/family-links/${guardian.id}`));
}

export function removeFromGroup({ admin, groupId }, member) {
  return getData(admin.client.delete(`/groups/${groupId}/members/${member.id}`));
}

export function suspendAccount({ admin }, account) {
  return getData(admin.client.post(`/accounts/${account.id}/suspend`));
}
