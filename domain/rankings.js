import { countDaysBetween } from './calendar.js';

const NATIONAL_NUMBER_COUNT = 100;
const TREND_PERIOD_DAYS = 365;

/** The French scale by series, weakest first: the children's colour levels, then the federation's rankings. */
export const RANKINGS_BY_SERIES = {
  colours: ['blanc', 'violet', 'rouge', 'orange', 'vert'],
  fourth: ['NC', '40/2', '40/1', '40', '30/5', '30/4', '30/3', '30/2', '30/1'],
  third: ['30', '15/5', '15/4', '15/3', '15/2', '15/1'],
  second: ['15', '5/6', '4/6', '3/6', '2/6', '1/6', '0', '-2/6', '-4/6', '-15'],
  national: Array.from({ length: NATIONAL_NUMBER_COUNT }, (_, index) => `N${NATIONAL_NUMBER_COUNT - index}`),
};

export const RANKINGS = Object.values(RANKINGS_BY_SERIES).flat();

/** A ranking is the federation's figure, so any coach of the player corrects it; see `getRecordPermissions`. */
export const RANKING_WRITE_RULE = { isCollaborative: true };

const RANKINGS_BY_SPELLING = new Map([
  ...RANKINGS.map((ranking) => [ranking.toLowerCase(), ranking]),
  ['blanche', 'blanc'],
  ['violette', 'violet'],
  ['verte', 'vert'],
  ['white', 'blanc'],
  ['purple', 'violet'],
  ['red', 'rouge'],
  ['green', 'vert'],
  ['nonclasse', 'NC'],
  ['nonclassee', 'NC'],
  ['unranked', 'NC'],
]);

/** A better ranking has a higher index. */
export function getRankingIndex(ranking) {
  return RANKINGS.indexOf(ranking);
}

/** Returns the member of `RANKINGS` that `text` spells ("30-1", "n.c.", "N° 12", "Balle verte"), or null. */
export function parseRanking(text) {
  const spelling = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s°º()]/g, '')
    .replace(/[–−]/g, '-')
    .replace(/(\d)[-/.,_]0?(\d)$/, '$1/$2')
    .replace(/([a-z])[-./]/g, '$1')
    .replace(/^(balle|niveau)(?=[a-z])|ball$/, '');
  return RANKINGS_BY_SPELLING.get(spelling) ?? null;
}

/**
 * Compares the last of `entries` (`{ date, ranking }`, oldest first) with the first of the year before it, or
 * else with the previous one. Returns `{ stepCount, sinceDate }`, or null with fewer than two entries.
 */
export function getRankingTrend(entries) {
  if (entries.length < 2) {
    return null;
  }
  const lastEntry = entries.at(-1);
  const earlierEntries = entries.slice(0, -1);
  const baseline =
    earlierEntries.find(({ date }) => countDaysBetween(date, lastEntry.date) <= TREND_PERIOD_DAYS) ??
    earlierEntries.at(-1);
  return {
    stepCount: getRankingIndex(lastEntry.ranking) - getRankingIndex(baseline.ranking),
    sinceDate: baseline.date,
  };
}
