import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import {
  createActiveAccount,
  createClubFixture,
  createPlayer,
  setClubCoach,
} from '@tamis/dev/testing/clubFixtures.js';
import { readAuditLog } from '@tamis/dev/testing/dataRightsFixtures.js';
import {
  createGroup,
  createLeagueFixture,
  revokeShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { createOrganisation } from '../../services/organisations.service.js';
import {
  activateAccount,
  generateEmail,
  inviteAccount,
  NEW_PASSWORD,
  requestResetToken,
  resetPassword,
} from '../support/accounts.js';
import { createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listActions(admin, category) {
  const entries = await readAuditLog(admin, { category });
  return entries.map((entry) => entry.action).reverse();
}

describe('the audit log records', () => {
  it('the operator’s creation of the organisation', async () => {
    const id = await createOrganisation(createOwnerContext(server), {
      organisation: { name: 'TC du Port', type: 'club' },
      admin: { email: generateEmail(), display_name: 'Isabelle Rey', locale: 'fr' },
    });

    expect(await readAuditLog(await createActiveAccount(server, { id }, { role: 'admin' }))).toMatchObject([
      { action: 'organisation_created', actor_id: null, account_name: 'Isabelle Rey' },
    ]);
  });

  it('each action on an account', async () => {
    const { admin } = await createClubFixture(server);
    const { id, linkToken } = await inviteAccount(server, admin);
    const { token } = await getData(activateAccount(server, linkToken));
    const client = createApiClient(server.url, token);
    const email = generateEmail();

    await admin.client.patch(`/accounts/${id}`, { display_name: 'Sophie Durand' });
    await admin.client.patch(`/accounts/${id}`, { role: 'coach' });
    await admin.client.patch(`/accounts/${id}`, { email });
    await client.post('/me/email-confirmation', { email });
    await client.post('/me/password', { current_password: NEW_PASSWORD, new_password: NEW_PASSWORD });
    await resetPassword(server, await requestResetToken(server, email));
    await admin.client.post(`/accounts/${id}/suspend`);
    await admin.client.post(`/accounts/${id}/reactivate`);

    expect(await listActions(admin, 'accounts')).toEqual([
      'account_created',
      'account_activated',
      'account_renamed',
      'account_role_changed',
      'account_email_changed',
      'account_email_confirmed',
      'password_changed',
      'password_reset',
      'account_suspended',
      'account_reactivated',
    ]);
  });

  it('each change of access to a player', async () => {
    const { club, committee } = await createLeagueFixture(server);
    const { admin, coach, family, player } = club;

    await setClubCoach(club, coach);
    await setClubCoach(club, null);
    const group = await createGroup(admin, player, { members: [coach] });
    await admin.client.delete(`/groups/${group.id}/members/${coach.id}`);
    await sharePlayer(club, committee.organisation);
    await revokeShare(club, committee.organisation);
    await admin.client.delete(`/players/${player.id}/family-links/${family.id}`);

    expect(await listActions(admin, 'access')).toEqual([
      'guardian_linked',
      'club_coach_chosen',
      'club_coach_removed',
      'group_created',
      'group_member_added',
      'group_member_removed',
      'share_created',
      'share_revoked',
      'guardian_unlinked',
    ]);
  });
});

describe('GET /audit-entries', () => {
  let club;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    await createPlayer(club.admin, { first_name: 'Noé', last_name: 'Petit', guardians: [club.otherFamily] });
  });

  it('names the actor, the account and the player, newest first', async () => {
    expect(await readAuditLog(club.admin)).toMatchObject([
      { actor_name: 'Marc Girard', account_name: 'Camille Durand', player_name: 'Noé Petit' },
      { actor_name: 'Marc Girard', account_name: 'Claire Martin', player_name: 'Léa Martin' },
    ]);
  });

  it.each([
    ['girard', ['Noé Petit', 'Léa Martin']],
    ['claire', ['Léa Martin']],
    ['petit noe', ['Noé Petit']],
  ])('finds the entries that name "%s"', async (search, expectedPlayerNames) => {
    const entries = await readAuditLog(club.admin, { search });

    expect(entries.map((entry) => entry.player_name)).toEqual(expectedPlayerNames);
  });

  it('continues from a cursor', async () => {
    const { body } = await club.admin.client.get('/audit-entries', { limit: 1 });

    expect(await readAuditLog(club.admin, { cursor: body.meta.next_cursor })).toMatchObject([
      { player_name: 'Léa Martin' },
    ]);
  });

  it.each(['sectionHead', 'coach', 'family'])('is refused to %s', async (caller) => {
    expect(await club[caller].client.get('/audit-entries')).toMatchObject({ status: 403 });
  });

  it('shows another organisation’s admin nothing', async () => {
    expect(await readAuditLog(club.otherClubAdmin)).toEqual([]);
  });
});
