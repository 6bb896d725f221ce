import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createResult, createResults, postResult } from '@tamis/dev/testing/resultFixtures.js';
import { ROUNDS } from '@tamis/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { toCalendarDate } from '../../utils/timeZones.js';
import { listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let family;
let player;

beforeEach(async () => {
  ({ family, player } = await createClubFixture(server));
});

async function listValues(field, query) {
  const pages = await listPages(family, '/results', { player_id: player.id, ...query });
  return pages.flat().map((result) => result[field]);
}

describe('POST /results', () => {
  it('records a match of an event outside the catalogue', async () => {
    const fields = { event_name: 'Open d’hiver', round: 'semi_final', opponent_ranking: '30' };

    const response = await postResult(family, player, fields);

    expect(response.status).toBe(201);
    expect(response.body.data).toMatchObject({
      ...fields,
      date: '2025-10-12',
      tournament_id: null,
      author_name: 'Claire Martin',
    });
  });

  it.each([
    ['64 76(5)', true, '6-4 7-6(5)'],
    ['6/4 3/6 10/8', false, '4-6 6-3 [8-10]'],
    ['6-4 2-3 ab.', false, '6-4 2-3 RET'],
    ['8-2 1-1', true, '8-2 1-1'],
  ])('stores the score %j with won = %s as %j', async (score, won, expectedScore) => {
    expect(await createResult(family, player, { score, won })).toMatchObject({ score: expectedScore, won });
  });

  it.each([
    ['Quarter-final', 'quarter_final'],
    ['Barrage', 'Barrage'],
  ])('stores the round %j as %j', async (round, expectedRound) => {
    expect(await createResult(family, player, { round })).toMatchObject({ round: expectedRound });
  });

  it('records one match for a repeated id', async () => {
    const id = randomUUID();

    await createResults(family, player, [{ id }, { id }]);

    expect(await listValues('id')).toEqual([id]);
  });

  it('refuses the id of another account’s result', async () => {
    const otherClub = await createClubFixture(server);
    const { id } = await createResult(otherClub.family, otherClub.player);

    expect((await postResult(family, player, { id })).status).toBe(403);
  });

  it('gives an example when the score is unreadable', async () => {
    const response = await postResult(family, player, { score: 'easy win' });

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('"easy win" is not a score such as "6-4 7-6(5)"');
  });

  it.each([
    ['won', undefined],
    ['round', 'x'.repeat(41)],
    ['opponent_ranking', '16'],
    ['date', '2025-02-30'],
    ['date', '2199-01-01'],
  ])('refuses %s %j', async (field, value) => {
    const response = await postResult(family, player, { [field]: value });

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ field }] });
  });

  it('accepts today’s date in a time zone ahead of the server’s', async () => {
    const response = await postResult(family, player, { date: toCalendarDate(new Date(), 'Pacific/Wallis') });

    expect(response.status).toBe(201);
  });
});

describe('PATCH /results/:id', () => {
  it('swaps the score when the winner is corrected', async () => {
    const { id } = await createResult(family, player, { score: '6-4 6-3', won: true });

    const response = await family.client.patch(`/results/${id}`, { won: false });

    expect(response.body.data).toMatchObject({ score: '4-6 3-6', won: false });
  });

  it('refuses a new score without its winner', async () => {
    const { id } = await createResult(family, player);

    expect((await family.client.patch(`/results/${id}`, { score: '4-6 3-6' })).status).toBe(422);
  });

  it('clears one field and keeps the others', async () => {
    const result = await createResult(family, player, { event_name: 'Open', opponent_ranking: '30' });

    const response = await family.client.patch(`/results/${result.id}`, { event_name: null });

    expect(response.body.data).toEqual({ ...result, event_name: null });
  });
});

describe('DELETE /results/:id', () => {
  it('removes the result', async () => {
    const { id } = await createResult(family, player);

    await getData(family.client.delete(`/results/${id}`));

    expect((await family.client.get(`/results/${id}`)).status).toBe(404);
  });
});

describe('GET /results', () => {
  const DATES = ['2025-09-01', '2026-09-01', '2025-08-31', '2026-08-31'];

  it.each([
    [{ limit: 3 }, ['2026-09-01', '2026-08-31', '2025-09-01', '2025-08-31']],
    [{ season: 2025 }, ['2026-08-31', '2025-09-01']],
    [{ from: '2025-08-31', to: '2025-09-01' }, ['2025-09-01', '2025-08-31']],
  ])('with %j lists %j', async (query, expectedDates) => {
    await createResults(
      family,
      player,
      DATES.map((date) => ({ date })),
    );

    expect(await listValues('date', query)).toEqual(expectedDates);
  });

  it('puts the later rounds of one day first, whatever the order of entry', async () => {
    const reversedRounds = ROUNDS.toReversed();
    await createResults(
      family,
      player,
      reversedRounds.map((round) => ({ round })),
    );

    expect(await listValues('round', { limit: 5 })).toEqual(reversedRounds);
  });
});
