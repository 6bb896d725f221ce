import { createAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { canWriteAs, countVisibleRows, MISSING_GRANT, queryAs } from '../support/policies.js';
import { createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const MANAGERS = ['admin', 'sectionHead'];
const READERS = [...MANAGERS, 'coach', 'family', 'otherFamily'];
const CALLERS = [...READERS, 'substitute', 'specialist', 'otherClubAdmin'];

describe('a coach’s announcement to two sessions of one family each', () => {
  let club;
  let announcement;
  let path;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    const otherPlayer = await createPlayer(club.admin, { first_name: 'Tom', guardians: [club.otherFamily] });
    const sessions = [
      await createSession(club),
      await createSession(club, { title: 'U14', player_ids: [otherPlayer.id] }),
    ];
    announcement = await createAnnouncement(club.coach, {
      scope: 'sessions',
      session_ids: sessions.map(({ id }) => id),
    });
    path = `/announcements/${announcement.id}`;
  });

  function filterCallers(sendRequest) {
    return filterAccountNames(
      club,
      CALLERS,
      async ({ client }) => (await sendRequest(client)).status === 200,
    );
  }

  function filterSqlWriters(getStatement) {
    return filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, getStatement(account)));
  }

  it('is read by its author, its recipients and the managers', async () => {
    expect(await filterCallers((client) => client.get(path))).toEqual(READERS);
  });

  it('shows a family only its own child and session', async () => {
    expect(await getData(club.family.client.get(path))).toMatchObject({
      player_ids: [club.player.id],
      sessions: [{ title: 'U12 Competition' }],
    });
  });

  it('shows a family no count', async () => {
    expect(await getData(club.family.client.get(path))).toMatchObject({
      recipient_count: null,
      read_count: null,
    });
  });

  it('shows a family only its own rows in SQL', async () => {
    const tableNames = ['announcement_recipients', 'announcement_players', 'announcement_sessions'];

    expect(Object.values(await countVisibleRows(server, club.family, tableNames))).toEqual([1, 1, 1]);
  });

  it.each([
    'SELECT FROM list_announcement_recipients($1)',
    'SELECT unnest(get_announcement_recipient_ids($1))',
  ])('gives a family nothing for %s', async (statement) => {
    expect((await queryAs(server, club.family, statement, [announcement.id])).rowCount).toBe(0);
  });

  it('lists its recipients to its author alone', async () => {
    expect(await filterCallers((client) => client.get(`${path}/recipients`))).toEqual(['coach']);
  });

  it('is corrected by its author alone', async () => {
    expect(await filterCallers((client) => client.patch(path, { title: 'New title' }))).toEqual(['coach']);
  });

  it('is updated in SQL by its author alone', async () => {
    expect(await filterSqlWriters(() => "UPDATE announcements SET body = 'Changed'")).toEqual(['coach']);
  });

  it('is deleted in SQL by its author and the managers', async () => {
    expect(await filterSqlWriters(() => 'DELETE FROM announcements')).toEqual([...MANAGERS, 'coach']);
  });

  it('is marked read in SQL by its recipients alone', async () => {
    const statement = 'UPDATE announcement_recipients SET read_at = now()';

    expect(await filterSqlWriters(() => statement)).toEqual(['family', 'otherFamily']);
  });

  it('takes a recipient in SQL from its author alone', async () => {
    const statement = `
      INSERT INTO announcement_recipients (announcement_id, account_id, is_staff, created_at)
      VALUES ('${announcement.id}', '${club.substitute.id}', true, now())
    `;

    expect(await filterSqlWriters(() => statement)).toEqual(['coach']);
  });

  it('cannot address a player that the coach does not teach', async () => {
    const player = await createPlayer(club.admin);
    const statement = `
      INSERT INTO announcement_players (announcement_id, player_id, org_id)
      VALUES ('${announcement.id}', '${player.id}', '${player.org_id}')
    `;

    expect(await canWriteAs(server, club.coach, statement)).toBe(false);
  });

  it('could address the organisation in SQL only if a manager wrote it', async () => {
    const getStatement = ({ id, org_id }) => `
      INSERT INTO announcements (org_id, author_id, scope, title, body)
      VALUES ('${org_id}', '${id}', 'organisation', 'Title', 'Body')
    `;

    expect(await filterSqlWriters(getStatement)).toEqual([...MANAGERS, 'otherClubAdmin']);
  });

  it.each(['org_id', 'author_id', 'scope'])('keeps %s immutable', async (column) => {
    const statement = `UPDATE announcements SET ${column} = ${column}`;

    await expect(queryAs(server, club.coach, statement)).rejects.toThrow(MISSING_GRANT);
  });
});

describe('a recipient', () => {
  it('cannot delete the announcement', async () => {
    const { admin, coach } = await createClubFixture(server);
    const { id } = await createAnnouncement(admin);

    expect((await coach.client.delete(`/announcements/${id}`)).status).toBe(403);
  });

  it('loses it with the family link', async () => {
    const { admin, family, player } = await createClubFixture(server);
    await createAnnouncement(admin);

    await getData(admin.client.delete(`/players/${player.id}/family-links/${family.id}`));

    expect(await getData(family.client.get('/announcements'))).toEqual([]);
  });

  it('loses it with the staff role', async () => {
    const { admin, coach } = await createClubFixture(server);
    await createAnnouncement(admin, { scope: 'staff' });

    await getData(admin.client.patch(`/accounts/${coach.id}`, { role: 'family' }));

    expect(await getData(coach.client.get('/announcements'))).toEqual([]);
  });
});
