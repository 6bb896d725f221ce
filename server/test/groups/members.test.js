import { getData } from '@tamis/dev/testing/apiClient.js';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { createGroupFixture, deleteMember, postMember } from '../support/groups.js';
import { listAuditEntries, queryAsOwner } from '../support/ownerQueries.js';
import { countVisibleRows } from '../support/policies.js';
import { listNotifications, listNotificationTypes, listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listRoleLabels(account, group) {
  const { members } = await getData(account.client.get(`/groups/${group.id}`));
  return members.map((member) => member.role_label);
}

describe('adding a member', () => {
  it('gives the member access to the player', async () => {
    const { osteopath } = await createGroupFixture(server);

    expect(await listPlayerNames(osteopath)).toEqual(['Léa']);
  });

  it('shows the members to the family in the order of their addition', async () => {
    const { coach, substitute, family, group } = await createGroupFixture(server);

    await getData(postMember(coach, group, substitute));

    expect(await listRoleLabels(family, group)).toEqual(['Coach', 'Osteopath', 'Fitness trainer']);
  });

  it('is audited', async () => {
    const { coach, osteopath, player } = await createGroupFixture(server);

    expect(await listAuditEntries(server, player, 'group_')).toEqual([
      { action: 'group_created', actor_id: coach.id, account_id: coach.id },
      { action: 'group_member_added', actor_id: coach.id, account_id: osteopath.id },
    ]);
  });

  it.each([
    ['family', 'family'],
    ['osteopath', 'staff'],
  ])('notifies the %s', async (recipient, audience) => {
    const club = await createGroupFixture(server);

    const [notification] = await listNotifications(club[recipient]);

    expect(notification).toMatchObject({
      type: 'group_member_added',
      audience,
      subject_id: club.group.id,
      data: { player_name: 'Léa', member_name: 'Camille Durand' },
    });
  });

  it('notifies nobody again when the request is repeated', async () => {
    const { coach, osteopath, family, group } = await createGroupFixture(server);

    await getData(postMember(coach, group, osteopath));

    expect(await listNotificationTypes(family)).toEqual(['group_member_added', 'group_created']);
  });

  it('accepts two simultaneous additions of one account', async () => {
    const { admin, coach, substitute, group } = await createGroupFixture(server);

    const responses = await Promise.all([
      postMember(coach, group, substitute),
      postMember(admin, group, substitute),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  });

  it.each([
    ['otherFamily', 409, 'MEMBER_NOT_ELIGIBLE'],
    ['otherClubAdmin', 404, 'NOT_FOUND'],
  ])('refuses %s with %i', async (candidate, status, code) => {
    const club = await createGroupFixture(server);

    expect(await postMember(club.admin, club.group, club[candidate])).toMatchObject({
      status,
      body: { code },
    });
  });

  it('refuses a suspended account', async () => {
    const { admin, coach, substitute, group } = await createGroupFixture(server);
    await getData(admin.client.post(`/accounts/${substitute.id}/suspend`));

    expect(await postMember(coach, group, substitute)).toMatchObject({
      body: { code: 'MEMBER_NOT_ELIGIBLE' },
    });
  });

  it('refuses a 21st member', async () => {
    const { coach, substitute, group } = await createGroupFixture(server);
    await queryAsOwner(
      server,
      `WITH staff AS (
        INSERT INTO accounts (org_id, display_name, role, locale)
        SELECT $2, 'Sam', 'specialist', 'en' FROM generate_series(1, 18) RETURNING id
      )
      INSERT INTO group_members (group_id, org_id, account_id, role_label) SELECT $1, $2, id, 'Physio' FROM staff`,
      [group.id, group.org_id],
    );

    expect(await postMember(coach, group, substitute)).toMatchObject({
      status: 409,
      body: { code: 'GROUP_FULL' },
    });
  });

  it("offers the organisation's staff, without families", async () => {
    const { osteopath } = await createGroupFixture(server);

    const staff = await getData(osteopath.client.get('/staff'));

    expect(staff.map(({ role }) => role).sort()).toEqual([
      'admin',
      'coach',
      'coach',
      'section_head',
      'specialist',
      'specialist',
    ]);
  });
});

describe('changing a role label', () => {
  it('changes only that member', async () => {
    const { coach, osteopath, group } = await createGroupFixture(server);

    await getData(
      coach.client.patch(`/groups/${group.id}/members/${osteopath.id}`, { role_label: 'Physio' }),
    );

    expect(await listRoleLabels(coach, group)).toEqual(['Coach', 'Physio']);
  });

  it('answers 404 for an account that is not a member', async () => {
    const { coach, substitute, group } = await createGroupFixture(server);

    const response = await coach.client.patch(`/groups/${group.id}/members/${substitute.id}`, {
      role_label: 'Physio',
    });

    expect(response.status).toBe(404);
  });
});

describe('removing a member', () => {
  it("ends a specialist's access at once", async () => {
    const { coach, osteopath, group } = await createGroupFixture(server);
    const expectedCounts = { players: 0, sharing_groups: 0, group_members: 0, sessions: 0, notifications: 0 };

    await getData(deleteMember(coach, group, osteopath));

    expect(await countVisibleRows(server, osteopath, Object.keys(expectedCounts))).toEqual(expectedCounts);
  });

  it("hides the group's notifications from a member who still follows the player", async () => {
    const { coach, specialist, group } = await createGroupFixture(server);
    await getData(postMember(coach, group, specialist));

    await getData(deleteMember(coach, group, specialist));

    expect(await listNotifications(specialist)).toEqual([]);
  });

  it("hides the notifications about the player's record from a coach who loses it", async () => {
    const { coach, substitute, group } = await createGroupFixture(server);
    await getData(postMember(coach, group, substitute));
    await queryAsOwner(server, 'UPDATE notifications SET group_id = NULL WHERE account_id = $1', [
      substitute.id,
    ]);

    await getData(deleteMember(coach, group, substitute));

    expect(await listNotifications(substitute)).toEqual([]);
  });

  it('is audited when a member leaves', async () => {
    const { osteopath, player, group } = await createGroupFixture(server);

    await getData(deleteMember(osteopath, group, osteopath));

    expect(await listAuditEntries(server, player, 'group_member_removed')).toEqual([
      { action: 'group_member_removed', actor_id: osteopath.id, account_id: osteopath.id },
    ]);
  });

  it('follows a change to the family role, permanently', async () => {
    const { admin, osteopath } = await createGroupFixture(server);

    await getData(admin.client.patch(`/accounts/${osteopath.id}`, { role: 'family' }));
    await getData(admin.client.patch(`/accounts/${osteopath.id}`, { role: 'specialist' }));

    expect(await listPlayerNames(osteopath)).toEqual([]);
  });

  it('shows in GET /me/access', async () => {
    const { coach, osteopath, player, group } = await createGroupFixture(server);
    const previousAccess = await getData(osteopath.client.get('/me/access'));

    await getData(deleteMember(coach, group, osteopath));

    expect([previousAccess, await getData(osteopath.client.get('/me/access'))]).toMatchObject([
      { assigned_player_ids: [player.id], group_ids: [group.id] },
      { assigned_player_ids: [], group_ids: [] },
    ]);
  });

  it.each([
    ['account.changed', ['osteopath']],
    ['group.changed', ['admin', 'coach', 'osteopath', 'family']],
  ])('sends %s to %j', async (eventName, expectedRecipients) => {
    const { admin, coach, osteopath, specialist, family, otherFamily, group } =
      await createGroupFixture(server);

    const events = await collectEvents(
      server,
      eventName,
      { admin, coach, osteopath, specialist, family, otherFamily },
      () => deleteMember(coach, group, osteopath),
    );

    expect(Object.keys(events).filter((name) => events[name].length > 0)).toEqual(expectedRecipients);
  });
});
