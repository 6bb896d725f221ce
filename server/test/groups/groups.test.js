import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture, deleteMember, postMember } from '../support/groups.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { queryAs } from '../support/policies.js';
import { listNotifications, listPages, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listGroupNames(account, query) {
  const groups = await getData(account.client.get('/groups', query));
  return groups.map((group) => group.name);
}

describe('creating a group', () => {
  it('makes its creator the first member', async () => {
    const { admin, player } = await createClubFixture(server);

    const response = await admin.client.post('/groups', {
      player_id: player.id,
      name: ' Team Léa ',
      role_label: 'Head coach',
    });

    expect(response.status).toBe(201);
    expect(response.body.data).toMatchObject({
      name: 'Team Léa',
      organisation_name: 'TC des Tilleuls',
      player: { id: player.id, first_name: 'Léa' },
      members: [{ account_id: admin.id, display_name: 'Marc Girard', role_label: 'Head coach' }],
    });
  });

  it("labels the creator in the creator's language by default", async () => {
    const { organisation, player } = await createClubFixture(server);
    const creator = await createActiveAccount(server, organisation, { role: 'section_head', locale: 'fr' });

    expect(await createGroup(creator, player)).toMatchObject({ members: [{ role_label: 'Entraîneur' }] });
  });

  it('notifies the guardians', async () => {
    const { admin, family, player } = await createClubFixture(server);

    const group = await createGroup(admin, player);

    expect(await listNotifications(family)).toMatchObject([
      { type: 'group_created', subject_id: group.id, data: { member_name: 'Marc Girard' } },
    ]);
  });

  it.each(['  ', 'a'.repeat(81), 'Team\nLéa'])('rejects the name %j', async (name) => {
    const { admin, player } = await createClubFixture(server);

    const response = await admin.client.post('/groups', { player_id: player.id, name });

    expect(response).toMatchObject({ status: 422, body: { details: [{ field: 'name' }] } });
  });
});

describe('listing groups', () => {
  let club;
  let hugo;

  beforeAll(async () => {
    club = await createGroupFixture(server);
    hugo = await createPlayer(club.admin, { first_name: 'Hugo' });
    await createGroup(club.admin, hugo, { name: 'Équipe Hugo' });
  });

  it.each([
    ['sectionHead', ['Care team', 'Équipe Hugo', 'Team Léa']],
    ['coach', ['Care team', 'Team Léa']],
    ['family', ['Care team', 'Team Léa']],
    ['osteopath', ['Team Léa']],
    ['substitute', []],
    ['otherFamily', []],
    ['otherClubAdmin', []],
  ])('gives %s the groups %j', async (caller, expectedNames) => {
    expect(await listGroupNames(club[caller])).toEqual(expectedNames);
  });

  it('filters by player', async () => {
    expect(await listGroupNames(club.admin, { player_id: hugo.id })).toEqual(['Équipe Hugo']);
  });

  it('filters by member', async () => {
    expect(await listGroupNames(club.admin, { member_id: club.osteopath.id })).toEqual(['Team Léa']);
  });

  it("filters by a session's roster", async () => {
    const session = await createSession(club, { coach_id: club.admin.id, player_ids: [hugo.id] });

    expect(await listGroupNames(club.admin, { session_id: session.id })).toEqual(['Équipe Hugo']);
  });

  it('pages by name', async () => {
    const pages = await listPages(club.admin, '/groups', { limit: 2 });

    expect(pages.map((groups) => groups.map((group) => group.name))).toEqual([
      ['Care team', 'Équipe Hugo'],
      ['Team Léa'],
    ]);
  });

  it('filters players by one group', async () => {
    expect(await listPlayerNames(club.admin, { group_id: club.group.id })).toEqual(['Léa']);
  });

  it('filters players by having a group that the caller sees', async () => {
    expect(await listPlayerNames(club.coach, { has_group: true })).toEqual(['Léa']);
  });
});

describe('closing a group', () => {
  // Stands for any table that references a group. The request role cannot read it, and it would cascade.
  beforeAll(() =>
    queryAsOwner(
      server,
      `CREATE TABLE group_notes (
        org_id uuid, audience_id uuid,
        FOREIGN KEY (org_id, audience_id) REFERENCES sharing_groups (org_id, id) ON DELETE CASCADE
      )`,
    ),
  );

  async function createFixtureWithContent() {
    const club = await createGroupFixture(server);
    await queryAsOwner(server, 'INSERT INTO group_notes VALUES ($1, $2)', [club.group.org_id, club.group.id]);
    return club;
  }

  async function createArchivedFixture() {
    const club = await createFixtureWithContent();
    await getData(club.coach.client.delete(`/groups/${club.group.id}`));
    return club;
  }

  it('deletes a group without content', async () => {
    const { coach, family, group } = await createGroupFixture(server);

    expect(await getData(coach.client.delete(`/groups/${group.id}`))).toBeNull();
    expect(await listGroupNames(family, { include_archived: true })).toEqual(['Care team']);
  });

  it('archives a group that any table references', async () => {
    const { family, group } = await createArchivedFixture();

    expect(await getData(family.client.get(`/groups/${group.id}`))).toMatchObject({
      archived_at: expect.any(String),
      has_content: true,
    });
  });

  it('lists an archived group only on request', async () => {
    const { family } = await createArchivedFixture();

    expect(await listGroupNames(family)).toEqual(['Care team']);
    expect(await listGroupNames(family, { include_archived: true })).toEqual(['Care team', 'Team Léa']);
  });

  it("ends the access of an archived group's members", async () => {
    const { osteopath } = await createArchivedFixture();

    expect(await listPlayerNames(osteopath)).toEqual([]);
  });

  it('lets a coach archive the group that their access depends on', async () => {
    const { coach, substitute, group } = await createFixtureWithContent();
    await getData(postMember(coach, group, substitute));

    const response = await substitute.client.delete(`/groups/${group.id}`);

    expect(response).toMatchObject({ status: 200, body: { data: { archived_at: expect.any(String) } } });
  });

  it('refuses a new member in an archived group', async () => {
    const { admin, substitute, group } = await createArchivedFixture();

    const response = await postMember(admin, group, substitute);

    expect(response).toMatchObject({ status: 409, body: { code: 'GROUP_ARCHIVED' } });
  });

  it('does not let SQL delete a group with content', async () => {
    const { admin, group } = await createFixtureWithContent();

    const { rowCount } = await queryAs(server, admin, 'DELETE FROM sharing_groups WHERE id = $1', [group.id]);

    expect(rowCount).toBe(0);
  });

  it('does not let SQL restore an archived group', async () => {
    const { admin, group } = await createArchivedFixture();
    const statement = 'UPDATE sharing_groups SET archived_at = NULL WHERE id = $1';

    expect(await queryAs(server, admin, statement, [group.id])).toMatchObject({ rowCount: 0 });
  });

  it('deletes a group with content when its player is erased', async () => {
    const { player, group } = await createFixtureWithContent();

    await queryAsOwner(server, 'DELETE FROM players WHERE id = $1', [player.id]);

    expect(await queryAsOwner(server, 'SELECT id FROM sharing_groups WHERE id = $1', [group.id])).toEqual([]);
  });

  it('deletes a group without content when its last member leaves', async () => {
    const { coach, osteopath, family, group } = await createGroupFixture(server);

    await getData(deleteMember(coach, group, coach));
    await getData(deleteMember(osteopath, group, osteopath));

    expect(await family.client.get(`/groups/${group.id}`)).toMatchObject({ status: 404 });
  });

  it('archives a group with content when its last member leaves', async () => {
    const { coach, osteopath, family, group } = await createFixtureWithContent();

    await getData(deleteMember(coach, group, coach));
    await getData(deleteMember(osteopath, group, osteopath));

    expect(await getData(family.client.get(`/groups/${group.id}`))).toMatchObject({
      archived_at: expect.any(String),
    });
  });
});
