import { randomUUID } from 'node:crypto';
import { createAnnouncement, postAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listNotifications, listNotificationTypes, listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** The admin has announced to the organisation: the coach, and the family of Léa and Hugo. */
async function createAnnouncementFixture() {
  const club = await createClubFixture(server);
  await createPlayer(club.admin, { first_name: 'Hugo', guardians: [club.family] });
  const announcement = await createAnnouncement(club.admin, { id: randomUUID() });
  return { ...club, announcement, path: `/announcements/${announcement.id}` };
}

describe('sending an announcement', () => {
  it('lists it to a recipient as unread', async () => {
    const { family } = await createAnnouncementFixture();

    expect(await getData(family.client.get('/announcements'))).toMatchObject([
      {
        title: 'Club closed on Monday',
        body: 'The courts are being resurfaced.',
        author_name: 'Marc Girard',
        read_at: null,
      },
    ]);
  });

  it('sends a family with two children one push, without the text', async () => {
    const { family } = await createAnnouncementFixture();
    await waitForJobs(server);

    expect(server.pushSender.listPushesTo(family)).toMatchObject([
      { title: 'Announcement from Marc Girard', body: 'TC des Tilleuls' },
    ]);
  });

  it('applies a retry once', async () => {
    const { admin, family, announcement } = await createAnnouncementFixture();

    await createAnnouncement(admin, { id: announcement.id });

    expect(await listNotificationTypes(family)).toEqual(['announcement_added']);
  });

  it('refuses the id of another account’s announcement', async () => {
    const { announcement } = await createAnnouncementFixture();
    const { admin } = await createClubFixture(server);

    expect((await postAnnouncement(admin, { id: announcement.id })).status).toBe(403);
  });

  it.each([
    ['family', '/announcements'],
    ['admin', '/announcements/sent'],
  ])('pages the %s’s %s, newest first', async (name, path) => {
    const club = await createAnnouncementFixture();
    await createAnnouncement(club.admin, { title: 'Club dinner' });

    const pages = await listPages(club[name], path, { limit: 1 });

    expect(pages).toMatchObject([[{ title: 'Club dinner' }], [{ title: 'Club closed on Monday' }]]);
  });
});

describe('delivery jobs', () => {
  it.each([
    [500, 0],
    [501, 1],
  ])('of a batch of %i have priority %i', async (jobCount, expectedPriority) => {
    const taskName = `batch${jobCount}`;

    await queryAsOwner(server, 'SELECT enqueue_jobs($1, $2)', [
      taskName,
      JSON.stringify(Array(jobCount).fill({})),
    ]);

    const statement = `
      SELECT DISTINCT priority
      FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1))
    `;
    expect(await queryAsOwner(server, statement, [taskName])).toEqual([{ priority: expectedPriority }]);
  });
});

describe('reading an announcement', () => {
  let club;

  beforeAll(async () => {
    club = await createAnnouncementFixture();
    await getData(club.family.client.post(`${club.path}/read`));
  });

  it('is counted for the author', async () => {
    expect(await getData(club.admin.client.get(club.path))).toMatchObject({
      recipient_count: 2,
      read_count: 1,
    });
  });

  it.each([
    [true, { display_name: 'Claire Martin', player_names: ['Hugo', 'Léa'] }],
    [false, { display_name: 'Julien Roche', role: 'coach', player_names: [] }],
  ])('lists the recipients with is_read %s', async (is_read, expected) => {
    expect(await getData(club.admin.client.get(`${club.path}/recipients`, { is_read }))).toMatchObject([
      expected,
    ]);
  });

  it('pages the recipients by name', async () => {
    expect(await listPages(club.admin, `${club.path}/recipients`, { limit: 1 })).toMatchObject([
      [{ display_name: 'Claire Martin' }],
      [{ display_name: 'Julien Roche' }],
    ]);
  });

  it('marks its notification read', async () => {
    expect(await listNotifications(club.family)).toMatchObject([{ read_at: expect.any(String) }]);
  });

  it('keeps the time of the first reading', async () => {
    const { read_at } = await getData(club.family.client.get(club.path));

    expect(await getData(club.family.client.post(`${club.path}/read`))).toMatchObject({ read_at });
  });
});

describe('correcting an announcement', () => {
  const body = 'The courts reopen on Wednesday.';

  it('ignores a late receipt for the previous text', async () => {
    const { admin, family, path } = await createAnnouncementFixture();
    await admin.client.patch(path, { body });

    const announcement = await getData(family.client.post(`${path}/read`, { edited_at: null }));

    expect(announcement.read_at).toBeNull();
  });

  it('accepts a receipt for the corrected text', async () => {
    const { admin, family, path } = await createAnnouncementFixture();
    const { edited_at } = await getData(admin.client.patch(path, { body }));

    const announcement = await getData(family.client.post(`${path}/read`, { edited_at }));

    expect(announcement.read_at).toEqual(expect.any(String));
  });

  it('makes it unread again', async () => {
    const { admin, family, path } = await createAnnouncementFixture();
    await family.client.post(`${path}/read`);

    await admin.client.patch(path, { body });

    expect(await getData(family.client.get(path))).toMatchObject({
      body,
      edited_at: expect.any(String),
      read_at: null,
    });
  });

  it('notifies once, even when retried', async () => {
    const { admin, family, path } = await createAnnouncementFixture();

    await admin.client.patch(path, { body });
    await admin.client.patch(path, { body });

    expect(await listNotificationTypes(family)).toEqual(['announcement_corrected', 'announcement_added']);
  });

  it('keeps the readings without is_resent', async () => {
    const { admin, family, path } = await createAnnouncementFixture();
    await family.client.post(`${path}/read`);

    expect(await getData(admin.client.patch(path, { body, is_resent: false }))).toMatchObject({
      body,
      read_count: 1,
    });
  });

  it('notifies nobody without is_resent', async () => {
    const { admin, family, path } = await createAnnouncementFixture();

    await getData(admin.client.patch(path, { body, is_resent: false }));

    expect(await listNotificationTypes(family)).toEqual(['announcement_added']);
  });
});

describe('deleting an announcement', () => {
  it('removes it and its notifications', async () => {
    const { admin, family, path } = await createAnnouncementFixture();

    await admin.client.delete(path);

    expect((await family.client.get(path)).status).toBe(404);
    expect(await listNotificationTypes(family)).toEqual([]);
  });

  it('sends its recipients an event', async () => {
    const { admin, family, coach, path } = await createAnnouncementFixture();

    const payloads = await collectEvents(server, 'announcement.changed', { family, coach }, () =>
      admin.client.delete(path),
    );

    expect(payloads).toEqual({ family: [{}], coach: [{}] });
  });

  it('sends its author an event at the first reading by a recipient', async () => {
    const { admin, family, coach, path } = await createAnnouncementFixture();

    const payloads = await collectEvents(server, 'announcement.read', { admin, coach }, async () => {
      await getData(family.client.post(`${path}/read`));
      await getData(family.client.post(`${path}/read`));
    });

    expect(payloads).toEqual({ admin: [{}], coach: [] });
  });
});

describe('an invalid announcement', () => {
  let admin;

  beforeAll(async () => {
    ({ admin } = await createClubFixture(server));
  });

  it.each([
    ['title', { title: ' ' }],
    ['body', { body: 'a'.repeat(2001) }],
    ['session_ids', { scope: 'sessions' }],
    ['series_ids', { scope: 'organisation', series_ids: [randomUUID()] }],
  ])('is refused, naming %s', async (field, fields) => {
    const response = await postAnnouncement(admin, fields);

    expect([response.status, response.body.details[0].field]).toEqual([422, field]);
  });
});
