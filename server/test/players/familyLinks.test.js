import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { queryAs } from '../support/policies.js';
import {
  listNotifications,
  listNotificationTypes,
  listPlayerNames,
  listSessions,
} from '../support/records.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function unlinkFamily({ admin, family, player }) {
  return getData(admin.client.delete(`/players/${player.id}/family-links/${family.id}`));
}

async function listAuditEntries(admin) {
  const { rows } = await queryAs(
    server,
    admin,
    'SELECT action, actor_id, account_id, player_id FROM audit_entries ORDER BY created_at',
  );
  return rows;
}

describe('linking a guardian', () => {
  it("shows each guardian the other's name", async () => {
    const club = await createClubFixture(server);
    const guardian = await createGuardian(server, club, { display_name: 'Paul Martin' });

    const response = await guardian.client.get(`/players/${club.player.id}`);

    expect(response.body.data.guardians).toEqual([
      { id: club.family.id, display_name: 'Claire Martin' },
      { id: guardian.id, display_name: 'Paul Martin' },
    ]);
  });

  it('notifies only the existing guardians', async () => {
    const club = await createClubFixture(server);

    const guardian = await createGuardian(server, club, { display_name: 'Paul Martin' });

    expect(await listNotifications(club.family)).toMatchObject([
      { type: 'guardian_linked', data: { guardian_name: 'Paul Martin' } },
    ]);
    expect(await listNotifications(guardian)).toEqual([]);
  });

  it('creates one link from simultaneous requests', async () => {
    const { admin, coach, family, player } = await createClubFixture(server);
    const linkCoach = () => admin.client.post(`/players/${player.id}/family-links`, { account_id: coach.id });

    const responses = await Promise.all([linkCoach(), linkCoach(), linkCoach()]);

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(await listNotificationTypes(family)).toEqual(['guardian_linked']);
  });

  it("answers 404 for an account of the player's committee", async () => {
    const { club, committee } = await createSharedPlayerFixture(server);

    const response = await club.admin.client.post(`/players/${club.player.id}/family-links`, {
      account_id: committee.coach.id,
    });

    expect(response.status).toBe(404);
  });
});

describe('unlinking a guardian', () => {
  it('ends access at once', async () => {
    const club = await createClubFixture(server);
    await createSession(club);

    await unlinkFamily(club);

    expect(await listPlayerNames(club.family)).toEqual([]);
    expect(await listSessions(club.family)).toEqual([]);
  });

  it("hides only that child's notifications", async () => {
    const club = await createClubFixture(server);
    const sibling = await createPlayer(club.admin, { first_name: 'Tom', guardians: [club.family] });
    const session = await createSession(club, { player_ids: [club.player.id, sibling.id] });
    await club.admin.client.post(`/sessions/${session.id}/cancel`);

    await unlinkFamily(club);

    expect(await listNotifications(club.family)).toMatchObject([{ player_id: sibling.id }]);
    expect(await getData(club.family.client.get('/notifications/unread-count'))).toEqual({ unread_count: 1 });
  });

  it("hides a coach's family notifications, although the coach still sees the player", async () => {
    const club = await createClubFixture(server);
    const coachParent = await createGuardian(server, club, { role: 'coach' });
    await sendAttendanceUpdate(club.coach, {
      session: await createSession(club),
      player: club.player,
      status: 'absent',
    });

    await unlinkFamily({ ...club, family: coachParent });

    expect(await listNotifications(coachParent)).toEqual([]);
  });

  it('is audited, like the link', async () => {
    const club = await createClubFixture(server);

    await unlinkFamily(club);

    const subjects = { actor_id: club.admin.id, account_id: club.family.id, player_id: club.player.id };
    expect(await listAuditEntries(club.admin)).toEqual([
      { action: 'guardian_linked', ...subjects },
      { action: 'guardian_unlinked', ...subjects },
    ]);
  });

  it('answers 404 without a link', async () => {
    const { admin, coach, player } = await createClubFixture(server);

    const response = await admin.client.delete(`/players/${player.id}/family-links/${coach.id}`);

    expect(response.status).toBe(404);
  });
});
