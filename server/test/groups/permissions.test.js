import { getData } from '@tamis/dev/testing/apiClient.js';
import { createGroup, createSharedPlayerFixture, revokeShare } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture, deleteMember, postMember } from '../support/groups.js';
import { canWriteAs } from '../support/policies.js';
import { collectStatuses } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// `coach` and `osteopath` are the members.
const CALLERS = [
  'admin',
  'sectionHead',
  'coach',
  'osteopath',
  'specialist',
  'substitute',
  'family',
  'otherClubAdmin',
];

describe('roles that write groups through the API', () => {
  const MANAGE_STATUSES = {
    admin: 200,
    sectionHead: 403,
    coach: 200,
    osteopath: 200,
    specialist: 404,
    substitute: 404,
    family: 403,
    otherClubAdmin: 404,
  };

  it("lets managers and the player's coaches create one", async () => {
    const club = await createGroupFixture(server);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.post('/groups', { player_id: club.player.id, name: 'Recovery' }),
    );

    expect(statuses).toEqual({
      admin: 201,
      sectionHead: 201,
      coach: 201,
      osteopath: 403,
      specialist: 403,
      substitute: 403,
      family: 403,
      otherClubAdmin: 404,
    });
  });

  it('lets members and admins rename it', async () => {
    const club = await createGroupFixture(server);

    const statuses = await collectStatuses(club, CALLERS, ({ client }) =>
      client.patch(`/groups/${club.group.id}`, { name: 'Recovery' }),
    );

    expect(statuses).toEqual(MANAGE_STATUSES);
  });

  it('lets members and admins add a member', async () => {
    const club = await createGroupFixture(server);

    const statuses = await collectStatuses(club, CALLERS, (caller) =>
      postMember(caller, club.group, club.admin),
    );

    expect(statuses).toEqual({ ...MANAGE_STATUSES, admin: 201, coach: 201, osteopath: 201 });
  });

  it('lets members and admins remove a member', async () => {
    const club = await createGroupFixture(server);

    const statuses = await collectStatuses(club, CALLERS, async (caller) => {
      await getData(postMember(club.coach, club.group, club.admin));
      return deleteMember(caller, club.group, club.admin);
    });

    expect(statuses).toEqual(MANAGE_STATUSES);
  });

  it('lets its coaches and the managers delete it', async () => {
    const club = await createGroupFixture(server);

    const statuses = await collectStatuses(club, CALLERS, async ({ client }) => {
      const group = await createGroup(club.coach, club.player, { members: [club.osteopath] });
      return client.delete(`/groups/${group.id}`);
    });

    expect(statuses).toEqual({ ...MANAGE_STATUSES, sectionHead: 200, osteopath: 403, specialist: 403 });
  });
});

describe('accounts that the policies let write groups', () => {
  let club;

  beforeAll(async () => {
    club = await createGroupFixture(server);
  });

  it.each([
    [
      "INSERT INTO sharing_groups (player_id, org_id, name) VALUES (:player, :organisation, 'Recovery')",
      ['admin', 'sectionHead', 'coach'],
    ],
    ["UPDATE sharing_groups SET name = 'Recovery' WHERE id = :group", ['admin', 'coach', 'osteopath']],
    ['UPDATE sharing_groups SET archived_at = now() WHERE id = :group', ['admin', 'sectionHead', 'coach']],
    ['DELETE FROM sharing_groups WHERE id = :group', ['admin', 'sectionHead', 'coach']],
    [
      "INSERT INTO group_members VALUES (:group, :sectionHead, :organisation, 'Coach')",
      ['admin', 'coach', 'osteopath'],
    ],
    [
      "INSERT INTO group_members VALUES (:group, :substitute, :organisation, 'Coach')",
      ['admin', 'coach', 'osteopath'],
    ],
    ["INSERT INTO group_members VALUES (:group, :family, :organisation, 'Mother')", []],
    [
      "UPDATE group_members SET role_label = 'Physio' WHERE group_id = :group",
      ['admin', 'coach', 'osteopath'],
    ],
    ['DELETE FROM group_members WHERE group_id = :group', ['admin', 'coach', 'osteopath']],
  ])('%s', async (template, expectedWriters) => {
    const statement = template.replace(/:(\w+)/g, (_match, name) => `'${club[name].id}'`);

    const results = await Promise.all(CALLERS.map((caller) => canWriteAs(server, club[caller], statement)));

    expect(CALLERS.filter((_caller, index) => results[index])).toEqual(expectedWriters);
  });
});

describe("a committee's group around a shared player", () => {
  async function createCommitteeFixture() {
    const { club, committee } = await createSharedPlayerFixture(server);
    const group = await createGroup(committee.admin, club.player, { members: [committee.coach] });
    return { club, committee, group };
  }

  it('is shown to the family with its organisation and members', async () => {
    const { club } = await createCommitteeFixture();

    expect(await getData(club.family.client.get('/groups'))).toMatchObject([
      {
        organisation_name: 'Comité du Finistère',
        members: [{ display_name: 'Camille Durand' }, { display_name: 'Nadia Perrin' }],
      },
    ]);
  });

  it("is hidden from the player's club", async () => {
    const { club, group } = await createCommitteeFixture();

    expect(await club.admin.client.get(`/groups/${group.id}`)).toMatchObject({ status: 404 });
  });

  it("does not accept the club's staff", async () => {
    const { club, committee, group } = await createCommitteeFixture();

    expect(await postMember(committee.admin, group, club.coach)).toMatchObject({ status: 404 });
  });

  it.each([
    "UPDATE sharing_groups SET name = 'Recovery'",
    'DELETE FROM sharing_groups',
    'DELETE FROM group_members',
  ])('refuses "%s" after revocation', async (statement) => {
    const { club, committee } = await createCommitteeFixture();
    await revokeShare(club, committee.organisation);

    expect(await canWriteAs(server, committee.admin, statement)).toBe(false);
  });
});
