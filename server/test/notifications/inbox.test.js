import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../support/attendance.js';
import { queryAs } from '../support/policies.js';
import { listNotifications, listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** The family and the coach each have a `session_changed`, then a `session_cancelled` notification. */
async function createInboxFixture() {
  const club = await createSessionFixture(server);
  await club.admin.client.patch(`/sessions/${club.session.id}`, { court: '5' });
  await club.admin.client.post(`/sessions/${club.session.id}/cancel`);
  const [notification] = await listNotifications(club.family);
  return { ...club, notification };
}

function insertNotifications(sender, recipient, notificationCount) {
  const statement = `
    INSERT INTO notifications (account_id, org_id, type, audience, data)
    SELECT $1, $2, 'session_changed', 'family', '{}' FROM generate_series(1, $3)
  `;
  return queryAs(server, sender, statement, [recipient.id, sender.org_id, notificationCount]);
}

async function countUnread(account) {
  const { unread_count } = await getData(account.client.get('/notifications/unread-count'));
  return unread_count;
}

describe('inbox', () => {
  it('identifies the audience, the child and the session', async () => {
    const { notification, player, session } = await createInboxFixture();

    expect(notification).toMatchObject({
      audience: 'family',
      player_id: player.id,
      session_id: session.id,
      read_at: null,
    });
  });

  it('pages newest first', async () => {
    const { family } = await createInboxFixture();

    const pages = await listPages(family, '/notifications', { limit: 1 });

    expect(pages).toMatchObject([[{ type: 'session_cancelled' }], [{ type: 'session_changed' }]]);
  });

  it('marks one notification as read', async () => {
    const { family, notification } = await createInboxFixture();

    await family.client.post(`/notifications/${notification.id}/read`);

    expect(await listNotifications(family)).toMatchObject([
      { read_at: expect.any(String) },
      { read_at: null },
    ]);
  });

  it('keeps the first read_at', async () => {
    const { family, notification } = await createInboxFixture();
    const { read_at } = await getData(family.client.post(`/notifications/${notification.id}/read`));

    const response = await family.client.post(`/notifications/${notification.id}/read`);

    expect(response.body.data.read_at).toBe(read_at);
  });

  it("marks all as read in the caller's inbox only", async () => {
    const { coach, family } = await createInboxFixture();

    await family.client.post('/notifications/read-all');

    expect([await countUnread(family), await countUnread(coach)]).toEqual([0, 2]);
  });

  it("answers 404 to an admin for another account's notification", async () => {
    const { admin, notification } = await createInboxFixture();

    const response = await admin.client.post(`/notifications/${notification.id}/read`);

    expect(response.status).toBe(404);
  });

  it.each(['family', 'specialist'])('hides a coach’s notifications once their role is %s', async (role) => {
    const { admin, coach } = await createInboxFixture();

    await admin.client.patch(`/accounts/${coach.id}`, { role });

    expect(await listNotifications(coach)).toEqual([]);
  });

  it('hides a notification from another organisation that concerns no player', async () => {
    const [{ family }, otherClub] = await Promise.all([createClubFixture(server), createClubFixture(server)]);

    await insertNotifications(otherClub.admin, family, 1);

    expect(await listNotifications(family)).toEqual([]);
  });

  it('caps the unread count at 100', async () => {
    const { admin, family } = await createClubFixture(server);

    await insertNotifications(admin, family, 101);

    expect(await countUnread(family)).toBe(100);
  });
});
