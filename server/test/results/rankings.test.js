import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createRankingEntry, postRankingEntry } from '@tamis/dev/testing/resultFixtures.js';
import { RANKINGS } from '@tamis/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let admin;
let family;
let player;

beforeEach(async () => {
  ({ admin, family, player } = await createClubFixture(server));
});

describe('ranking entries', () => {
  it('use the scale of the domain, in its order', async () => {
    const [{ rankings }] = await queryAsOwner(
      server,
      'SELECT to_json(enum_range(NULL::ranking)) AS rankings',
    );

    expect(rankings).toEqual(RANKINGS);
  });

  it('store a ranking in its standard spelling, with its points', async () => {
    const response = await postRankingEntry(admin, player, { ranking: '30-1', points: 240 });

    expect(response.status).toBe(201);
    expect(response.body.data).toMatchObject({ date: '2025-09-02', ranking: '30/1', points: 240 });
  });

  it.each([
    ['ranking', '30/6'],
    ['points', -1],
    ['points', 100_000],
    ['date', '2199-01-01'],
  ])('refuse %s %j', async (field, value) => {
    const response = await postRankingEntry(admin, player, { [field]: value });

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ field }] });
  });

  it('refuse a second entry on one date', async () => {
    await createRankingEntry(admin, player);

    const response = await postRankingEntry(admin, player, { ranking: '30' });

    expect(response).toMatchObject({ status: 409, body: { code: 'RANKING_DATE_TAKEN' } });
  });

  it('refuse a correction to the date of another entry', async () => {
    await createRankingEntry(admin, player, { date: '2025-09-02' });
    const entry = await createRankingEntry(admin, player, { date: '2025-10-07' });

    const response = await admin.client.patch(`/rankings/${entry.id}`, { date: '2025-09-02' });

    expect(response).toMatchObject({ status: 409, body: { code: 'RANKING_DATE_TAKEN' } });
  });

  it('can be corrected', async () => {
    const entry = await createRankingEntry(admin, player, { points: 240 });

    const response = await admin.client.patch(`/rankings/${entry.id}`, { ranking: '15/5', points: null });

    expect(response.body.data).toMatchObject({ date: '2025-09-02', ranking: '15/5', points: null });
  });

  it('are listed latest first, page by page', async () => {
    for (const date of ['2025-10-07', '2025-11-04', '2025-09-02']) {
      await createRankingEntry(admin, player, { date });
    }

    const pages = await listPages(family, '/rankings', { player_id: player.id, limit: 2 });

    expect(pages.map((page) => page.map((entry) => entry.date))).toEqual([
      ['2025-11-04', '2025-10-07'],
      ['2025-09-02'],
    ]);
  });
});

describe('a player’s current ranking', () => {
  it('is null without an entry', async () => {
    expect(await getData(family.client.get(`/players/${player.id}`))).toMatchObject({ ranking: null });
  });

  it('has the latest date, whatever the order of entry', async () => {
    await createRankingEntry(admin, player, { date: '2025-10-07', ranking: '30/2' });
    await createRankingEntry(admin, player, { date: '2025-09-02', ranking: '30/1' });

    expect(await getData(admin.client.get('/players'))).toMatchObject([{ ranking: '30/2' }]);
  });

  it('is the previous one after the latest entry is deleted', async () => {
    await createRankingEntry(admin, player, { date: '2025-09-02', ranking: '30/2' });
    const entry = await createRankingEntry(admin, player, { date: '2025-10-07', ranking: '30/1' });

    await getData(admin.client.delete(`/rankings/${entry.id}`));

    expect(await getData(family.client.get(`/players/${player.id}`))).toMatchObject({ ranking: '30/2' });
  });
});
