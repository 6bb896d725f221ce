import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createCoachedClub, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { postRemark } from '@tamis/dev/testing/reviewFixtures.js';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { createGroupFixture } from '../support/groups.js';
import { listPages } from '../support/records.js';
import { listNotificationsOfType, listPlayerRecords } from '../support/reviews.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listBodies(account, player) {
  const remarks = await listPlayerRecords(account, 'remarks', player);
  return remarks.map((remark) => remark.body);
}

describe('a remark for one player', () => {
  async function createRemarkFixture() {
    const club = await createCoachedClub(server);
    return { ...club, remark: await getData(postRemark(club.coach, club.player)) };
  }

  it('is listed newest first, page by page', async () => {
    const { coach, family, player } = await createRemarkFixture();
    await getData(postRemark(coach, player, { body: 'Serve:\nbetter toss' }));

    const pages = await listPages(family, '/remarks', { player_id: player.id, limit: 1 });

    expect(pages).toMatchObject([[{ body: 'Serve:\nbetter toss' }], [{ body: 'Great footwork today.' }]]);
  });

  it('is pushed to the family without its text', async () => {
    const { family } = await createRemarkFixture();

    await expect
      .poll(() => server.pushSender.listPushesTo(family).filter(({ data }) => data.type === 'remark_added'))
      .toMatchObject([{ title: 'New remark for Léa', body: 'Written by Julien Roche.' }]);
  });

  it('is marked as edited after a correction', async () => {
    const { coach, remark } = await createRemarkFixture();

    const editedRemark = await getData(coach.client.patch(`/remarks/${remark.id}`, { body: 'Great serve.' }));

    expect(editedRemark).toMatchObject({ body: 'Great serve.', edited_at: expect.any(String) });
  });

  it('notifies nobody of a correction', async () => {
    const { coach, family, remark } = await createRemarkFixture();

    await getData(coach.client.patch(`/remarks/${remark.id}`, { body: 'Great serve.' }));

    expect(await listNotificationsOfType(family, 'remark')).toHaveLength(1);
  });

  it('is deleted with its notification', async () => {
    const { coach, family, remark } = await createRemarkFixture();

    await getData(coach.client.delete(`/remarks/${remark.id}`));

    expect(await listNotificationsOfType(family, 'remark')).toEqual([]);
  });

  it.each([
    ['a blank body', { body: ' \n' }],
    ['a body over 2,000 characters', { body: 'a'.repeat(2001) }],
    ['no player', { player_id: undefined, player_ids: [] }],
  ])('is refused with %s', async (_title, fields) => {
    const { coach, player } = await createCoachedClub(server);

    expect((await postRemark(coach, player, fields)).status).toBe(422);
  });
});

describe('a remark for several players', () => {
  async function createBatchFixture() {
    const club = await createCoachedClub(server);
    const otherFamily = await createActiveAccount(server, club.organisation, { role: 'family' });
    const adam = await createPlayer(club.admin, {
      first_name: 'Adam',
      club_coach_id: club.coach.id,
      guardians: [otherFamily],
    });
    const fields = { player_ids: [club.player.id, adam.id], batch_id: randomUUID(), body: 'Good session.' };
    const remarks = await getData(club.coach.client.post('/remarks', fields));
    const remark = remarks.find(({ player_id }) => player_id === club.player.id);
    return { ...club, otherFamily, adam, fields, remark };
  }

  it('tells a family nothing about the other players', async () => {
    const { family, player, adam, fields } = await createBatchFixture();

    const [remark] = await listPlayerRecords(family, 'remarks', player);

    expect(remark.batch_size).toBeNull();
    expect(JSON.stringify(remark)).not.toMatch(new RegExp(`Adam|${adam.id}|${fields.batch_id}`));
  });

  it('tells its author the number of players', async () => {
    const { remark } = await createBatchFixture();

    expect(remark.batch_size).toBe(2);
  });

  it('notifies each family about its own child', async () => {
    const { otherFamily } = await createBatchFixture();

    expect(await listNotificationsOfType(otherFamily, 'remark')).toMatchObject([
      { data: { player_name: 'Adam' } },
    ]);
  });

  it('keeps the last text of a retried request', async () => {
    const { coach, family, player, fields } = await createBatchFixture();

    await getData(coach.client.post('/remarks', { ...fields, body: 'Very good session.' }));

    expect(await listBodies(family, player)).toEqual(['Very good session.']);
  });

  it('notifies once for a retried request', async () => {
    const { coach, family, fields } = await createBatchFixture();

    await getData(coach.client.post('/remarks', { ...fields, body: 'Very good session.' }));

    expect(await listNotificationsOfType(family, 'remark')).toHaveLength(1);
  });

  it.each([
    [false, 'Good session.'],
    [true, 'Corrected.'],
  ])('applies a correction with include_batch %s', async (include_batch, expectedBody) => {
    const { coach, otherFamily, adam, remark } = await createBatchFixture();

    await getData(coach.client.patch(`/remarks/${remark.id}`, { body: 'Corrected.', include_batch }));

    expect(await listBodies(otherFamily, adam)).toEqual([expectedBody]);
  });

  it.each([
    [false, ['Good session.']],
    [true, []],
  ])('applies a deletion with include_batch %s', async (includeBatch, expectedBodies) => {
    const { coach, otherFamily, adam, remark } = await createBatchFixture();

    await getData(coach.client.delete(`/remarks/${remark.id}?include_batch=${includeBatch}`));

    expect(await listBodies(otherFamily, adam)).toEqual(expectedBodies);
  });

  it('is saved for nobody if the coach does not teach one of them', async () => {
    const { admin, coach, player } = await createCoachedClub(server);
    const otherPlayer = await createPlayer(admin);

    const response = await coach.client.post('/remarks', {
      player_ids: [player.id, otherPlayer.id],
      body: 'Hello',
    });

    expect(response.status).toBe(403);
    expect(await listBodies(coach, player)).toEqual([]);
  });
});

describe('the remark.changed event', () => {
  it('reaches every reader of a remark that is written, corrected and deleted', async () => {
    const { admin, coach, substitute, osteopath, family, player } = await createGroupFixture(server);

    const payloads = await collectEvents(
      server,
      'remark.changed',
      { admin, substitute, osteopath, family },
      async () => {
        const remark = await getData(postRemark(coach, player));
        await getData(coach.client.patch(`/remarks/${remark.id}`, { body: 'Corrected.' }));
        await getData(coach.client.delete(`/remarks/${remark.id}`));
      },
    );

    expect(payloads).toEqual({ admin: [{}, {}, {}], substitute: [], osteopath: [], family: [{}, {}, {}] });
  });
});
