import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createRankingEntry, createResult, createResults } from '@tamis/dev/testing/resultFixtures.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let admin;
let family;
let player;

beforeEach(async () => {
  ({ admin, family, player } = await createClubFixture(server));
});

function getStatistics(query) {
  return getData(family.client.get('/results/statistics', { player_id: player.id, ...query }));
}

describe('GET /results/statistics', () => {
  it('has no win rate without matches', async () => {
    expect(await getStatistics()).toMatchObject({
      wins: 0,
      losses: 0,
      win_rate: null,
      recent_form: [],
      best_win: null,
      seasons: [],
    });
  });

  it('counts every result, retirements and walkovers included', async () => {
    await createResults(family, player, [{}, { score: 'WO' }, { score: '2-6 ab.' }, { won: false }]);

    expect(await getStatistics()).toMatchObject({ wins: 3, losses: 1, win_rate: 75 });
  });

  it('gives the outcomes of the last five matches, latest first', async () => {
    const outcomes = [false, true, true, false, true, false];
    await createResults(
      family,
      player,
      outcomes.map((won, index) => ({ won, date: `2025-10-1${index}` })),
    );

    expect((await getStatistics()).recent_form).toEqual([false, true, false, true, true]);
  });

  it('takes the best win by the ranking scale', async () => {
    await createResults(
      family,
      player,
      ['30/1', '15/5', 'NC', null].map((opponent_ranking) => ({ opponent_ranking })),
    );

    expect((await getStatistics()).best_win).toMatchObject({ opponent_ranking: '15/5', date: '2025-10-12' });
  });

  it('names the organisation that recorded the best win', async () => {
    await createResult(family, player, { opponent_ranking: '15' });

    expect((await getStatistics()).best_win).toMatchObject({
      org_id: player.org_id,
      organisation_name: 'TC des Tilleuls',
    });
  });

  it.each([
    ['a loss', { won: false }],
    ['a walkover', { score: 'forfait' }],
  ])('does not take %s as the best win', async (_description, fields) => {
    await createResult(family, player, { opponent_ranking: '15', ...fields });

    expect((await getStatistics()).best_win).toBeNull();
  });
});

describe('statistics of one season', () => {
  beforeEach(() =>
    createResults(family, player, [
      { date: '2025-08-31', opponent_ranking: '15' },
      { date: '2025-09-01', opponent_ranking: '40' },
      { date: '2026-08-31', won: false },
    ]),
  );

  it('cover 1 September to 31 August', async () => {
    expect(await getStatistics({ season: 2025 })).toMatchObject({
      wins: 1,
      losses: 1,
      recent_form: [false, true],
      best_win: { opponent_ranking: '40' },
    });
  });

  it('still list every season, latest first', async () => {
    expect((await getStatistics({ season: 2024 })).seasons).toEqual([
      { season: 2025, wins: 1, losses: 1, win_rate: 50 },
      { season: 2024, wins: 1, losses: 0, win_rate: 100 },
    ]);
  });
});

describe('the record by opponent’s level', () => {
  let latestEntry;

  beforeEach(async () => {
    latestEntry = await createRankingEntry(admin, player, { date: '2025-11-04', ranking: '30' });
    await createRankingEntry(admin, player, { date: '2025-09-02', ranking: '30/2' });
    await createRankingEntry(admin, player, { date: '2025-10-07', ranking: '30/1' });
  });

  async function listLevelsWithWins() {
    const { against } = await getStatistics();
    return Object.keys(against).filter((level) => against[level].wins > 0);
  }

  it.each([
    ['2025-09-01', '30/1', []],
    ['2025-10-06', '30/1', ['higher']],
    ['2025-10-07', '30/1', ['equal']],
    ['2025-12-25', '30/1', ['lower']],
    ['2025-12-25', null, []],
  ])('counts a win on %s over %s as %j', async (date, opponent_ranking, expectedLevels) => {
    await createResult(family, player, { date, opponent_ranking });

    expect(await listLevelsWithWins()).toEqual(expectedLevels);
  });

  it('follows a corrected ranking', async () => {
    await createResult(family, player, { date: '2025-12-25', opponent_ranking: '30/1' });

    await getData(admin.client.patch(`/rankings/${latestEntry.id}`, { ranking: '30/3' }));

    expect(await listLevelsWithWins()).toEqual(['higher']);
  });
});
