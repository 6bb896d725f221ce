import { TENNIS_TERMS } from './locales/tennis.js';
import { toMatchKey } from './matching.js';

/** In playing order. */
export const ROUNDS = [
  'pool',
  'qualifying',
  'round_1',
  'round_2',
  'round_3',
  'round_4',
  'last_32',
  'last_16',
  'quarter_final',
  'semi_final',
  'final',
  'consolation',
  'placement_match',
  'team_match',
];

const ROUNDS_BY_SPELLING = new Map([
  ...ROUNDS.map((round) => [toRoundSpelling(round), round]),
  ...Object.values(TENNIS_TERMS).flatMap((terms) =>
    ROUNDS.map((round) => [toRoundSpelling(terms.rounds[round]), round]),
  ),
]);

function toRoundSpelling(text) {
  return toMatchKey(text.replace(/_/g, ' '));
}

/** Returns the member of `ROUNDS` that `text` names in either language ("Semi final", "1er tour"), or null. */
export function parseRound(text) {
  return ROUNDS_BY_SPELLING.get(toRoundSpelling(text)) ?? null;
}

/** Who records a result; see `getRecordPermissions`. */
export const RESULT_WRITE_RULE = { writers: ['coach', 'guardian'] };

/** Returns the whole percentage of matches won, or null without matches. */
export function getWinRate({ wins, losses }) {
  const matchCount = wins + losses;
  return matchCount === 0 ? null : Math.round((100 * wins) / matchCount);
}
