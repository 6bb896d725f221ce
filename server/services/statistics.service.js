import { getWinRate } from '@tamis/domain';
import * as resultsRepo from '../repos/results.repo.js';
import { groupBy } from '../utils/collections.js';

function sumCounts(counts) {
  const totals = { wins: 0, losses: 0 };
  for (const { won, match_count } of counts) {
    totals[won ? 'wins' : 'losses'] += match_count;
  }
  return { ...totals, win_rate: getWinRate(totals) };
}

function listSeasonTotals(counts) {
  return [...groupBy(counts, (count) => count.season)]
    .map(([season, seasonCounts]) => ({ season, ...sumCounts(seasonCounts) }))
    .sort((first, second) => second.season - first.season);
}

/** Returns a player's statistics over `season`, or over all results. `seasons` always lists every season. */
export async function getStatistics(context, { player_id, season }) {
  const { counts, recent_form, best_win } = await resultsRepo.getResultSummary(context, {
    player_id,
    season,
  });
  const periodCounts = season ? counts.filter((count) => count.season === season) : counts;
  const sumLevelCounts = (level) => sumCounts(periodCounts.filter((count) => count.opponent_level === level));

  return {
    ...sumCounts(periodCounts),
    recent_form,
    best_win,
    against: {
      higher: sumLevelCounts('higher'),
      equal: sumLevelCounts('equal'),
      lower: sumLevelCounts('lower'),
    },
    seasons: listSeasonTotals(counts),
  };
}
