import { randomUUID } from 'expo-crypto';
import { ORGANISATION } from './organisations';

export function buildRankingEntry(overrides) {
  return {
    id: randomUUID(),
    player_id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    author_id: randomUUID(),
    date: '2027-01-05',
    ranking: '30/1',
    points: null,
    ...overrides,
  };
}

export function buildResult(overrides) {
  return {
    id: randomUUID(),
    player_id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    author_id: randomUUID(),
    author_name: 'Julien Roche',
    tournament_id: null,
    event_name: 'Winter Open',
    date: '2027-01-10',
    round: 'semi_final',
    opponent_ranking: '30',
    score: '6-4 7-6(5)',
    won: true,
    ...overrides,
  };
}

/** By default the player has no results. */
export function buildStatistics(overrides) {
  const totals = { wins: 0, losses: 0, win_rate: null };
  const against = { higher: totals, equal: totals, lower: totals };
  return { ...totals, recent_form: [], best_win: null, against, seasons: [], ...overrides };
}
